import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import type { PublicReview, Review } from '@/types/review';

import { getCollection } from '../core/collections';

export function getReviews(db: Firestore): CollectionReference<Review> {
  return getCollection(db, collectionPaths.reviews);
}

export function getPublicReviews(db: Firestore, cafeId: string): CollectionReference<PublicReview> {
  return getCollection(db, collectionPaths.publicReviews(cafeId));
}
