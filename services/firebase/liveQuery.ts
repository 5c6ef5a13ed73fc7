import { type DocumentReference, onSnapshot, type Query } from 'firebase/firestore';

import type { RequestError } from '@/lib/api/requestError';

import { toRequestError } from './firestoreError';

/** A Firestore listener that `useLiveQuery` can run. Equal keys must mean equal queries. */
export interface LiveQuery<Data> {
  key: string;
  /** Returns a function that stops the listener. */
  subscribe: (onData: (data: Data) => void, onError: (error: RequestError) => void) => () => void;
}

// Offline, a new listener yields an empty cached snapshot. Both listeners below deliver nothing
// until the server has answered once; metadata changes are included to observe that answer.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Delivers null while the document does not exist. */
export function watchDocument<Data>(reference: DocumentReference<Data>): LiveQuery<Data | null> {
  return {
    key: reference.path,
    subscribe: (onData, onError) => {
      let hasServerAnswer = false;
      return onSnapshot(reference, LISTEN_OPTIONS, {
        next: (snapshot) => {
          hasServerAnswer ||= !snapshot.metadata.fromCache;
          if (hasServerAnswer) onData(snapshot.data() ?? null);
        },
        error: (error) => onError(toRequestError(error)),
      });
    },
  };
}

export function watchDocuments<Data>(key: string, source: Query<Data>): LiveQuery<Data[]> {
  return {
    key,
    subscribe: (onData, onError) => {
      let hasServerAnswer = false;
      return onSnapshot(source, LISTEN_OPTIONS, {
        next: (snapshot) => {
          hasServerAnswer ||= !snapshot.metadata.fromCache;
          if (hasServerAnswer) onData(snapshot.docs.map((document) => document.data()));
        },
        error: (error) => onError(toRequestError(error)),
      });
    },
  };
}

export function mapLiveQuery<Input, Output>(
  source: LiveQuery<Input>,
  transform: (data: Input) => Output,
): LiveQuery<Output> {
  return {
    key: source.key,
    subscribe: (onData, onError) => source.subscribe((data) => onData(transform(data)), onError),
  };
}
