import type {
  DocumentReference,
  OrderByDirection,
  Query,
  QueryFilterConstraint,
  WhereFilterOp,
} from 'firebase/firestore';

import type { FirestoreClient } from './clients';

export type Filter = [field: string, operator: WhereFilterOp, value: unknown] | { anyOf: Filter[] };

/** A query as plain data, so that a service can describe one before the SDK has loaded. */
export interface QuerySpec {
  /** The collection's path. */
  path: string;
  /** All of them must match. */
  where?: Filter[];
  /** In order of precedence. */
  orderBy?: Record<string, OrderByDirection>;
  /** One value for each `orderBy` field. */
  startAfter?: unknown[];
  limit?: number;
}

function toConstraint(sdk: FirestoreClient['sdk'], filter: Filter): QueryFilterConstraint {
  if (Array.isArray(filter)) return sdk.where(...filter);
  return sdk.or(...filter.anyOf.map((alternative) => toConstraint(sdk, alternative)));
}

export function toQuery<Data>({ sdk, db }: FirestoreClient, spec: QuerySpec): Query<Data> {
  const { path, where = [], orderBy = {}, startAfter, limit } = spec;
  let query = sdk.query(
    sdk.collection(db, path),
    sdk.and(...where.map((filter) => toConstraint(sdk, filter))),
    ...Object.entries(orderBy).map(([field, direction]) => sdk.orderBy(field, direction)),
  );
  if (startAfter) query = sdk.query(query, sdk.startAfter(...startAfter));
  if (limit !== undefined) query = sdk.query(query, sdk.limit(limit));
  return query as Query<Data>;
}

export function toDocumentReference<Data>(
  { sdk, db }: FirestoreClient,
  path: string,
  id: string,
): DocumentReference<Data> {
  return sdk.doc(db, path, id) as DocumentReference<Data>;
}
