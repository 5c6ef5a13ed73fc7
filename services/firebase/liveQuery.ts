import type { DocumentSnapshot, QuerySnapshot } from 'firebase/firestore';

import type { RequestError } from '@/lib/api/requestError';

import { type FirestoreClient, loadFirestore } from './clients';
import { toRequestError } from './firestoreError';
import { type QuerySpec, toDocumentReference, toQuery } from './querySpec';

type Unsubscribe = () => void;
type ErrorHandler = (error: RequestError) => void;

/** A Firestore listener that `useLiveQuery` can run. Equal keys must mean equal data. */
export interface LiveQuery<Data> {
  key: string;
  subscribe: (onData: (data: Data) => void, onError: ErrorHandler) => Unsubscribe;
}

// Without metadata changes, a server answer that equals the cache would not be delivered.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function listenWhenLoaded(
  listen: (client: FirestoreClient) => Unsubscribe,
  onError: ErrorHandler,
): Unsubscribe {
  let isStopped = false;
  let unsubscribe: Unsubscribe | undefined;
  void loadFirestore().then((client) => {
    if (!isStopped) unsubscribe = listen(client);
  }, onError);
  return () => {
    isStopped = true;
    unsubscribe?.();
  };
}

/** Offline, a new listener yields an empty cached snapshot, which must not read as "no data". */
function skipUntilServerAnswer<Snapshot extends Pick<QuerySnapshot, 'metadata'>>(
  source: LiveQuery<Snapshot>,
): LiveQuery<Snapshot> {
  return {
    key: source.key,
    subscribe: (onData, onError) => {
      let hasServerAnswer = false;
      return source.subscribe((snapshot) => {
        hasServerAnswer ||= !snapshot.metadata.fromCache;
        if (hasServerAnswer) onData(snapshot);
      }, onError);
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

/** Delivers every snapshot, including those that come only from the cache. */
export function watchDocumentSnapshots<Data>(
  path: string,
  id: string,
): LiveQuery<DocumentSnapshot<Data>> {
  return {
    key: `${path}/${id}`,
    subscribe: (next, onError) =>
      listenWhenLoaded((client) => {
        const reference = toDocumentReference<Data>(client, path, id);
        return client.sdk.onSnapshot(reference, LISTEN_OPTIONS, {
          next,
          error: (error) => onError(toRequestError(error)),
        });
      }, onError),
  };
}

/** Delivers nothing until the server has answered. */
export function watchQuerySnapshots<Data>(spec: QuerySpec): LiveQuery<QuerySnapshot<Data>> {
  return skipUntilServerAnswer({
    key: JSON.stringify(spec),
    subscribe: (next, onError) =>
      listenWhenLoaded((client) => {
        const query = toQuery<Data>(client, spec);
        return client.sdk.onSnapshot(query, LISTEN_OPTIONS, {
          next,
          error: (error) => onError(toRequestError(error)),
        });
      }, onError),
  });
}

/** Delivers null while the document does not exist. */
export function watchDocument<Data>(path: string, id: string): LiveQuery<Data | null> {
  const snapshots = skipUntilServerAnswer(watchDocumentSnapshots<Data>(path, id));
  return mapLiveQuery(snapshots, (snapshot) => snapshot.data() ?? null);
}

export function watchDocuments<Data>(spec: QuerySpec): LiveQuery<Data[]> {
  return mapLiveQuery(watchQuerySnapshots<Data>(spec), ({ docs }) =>
    docs.map((document) => document.data()),
  );
}
