import { FUNCTIONS_REGION } from '@/lib/api/callables';

/** The `demo-` prefix makes the Firebase CLI and SDKs refuse every real service. */
export const PROJECT_ID = 'demo-vorbohne';
export const API_KEY = 'demo-api-key';
export const LOOPBACK_HOST = '127.0.0.1';

export type Stack = ReturnType<typeof describeStack>;

/**
 * A stack is one set of local servers on consecutive ports, starting at the app's. The dev app
 * imports this module, so it must not use Node's APIs.
 */
export function describeStack(appUrl: string) {
  const { hostname: host, port } = new URL(appUrl);
  const base = Number(port);
  const ports = {
    app: base,
    standIns: base + 1,
    auth: base + 2,
    firestore: base + 3,
    firestoreWebSocket: base + 4,
    functions: base + 5,
    inspector: base + 6,
    hub: base + 7,
    logging: base + 8,
    eventarc: base + 9,
    tasks: base + 10,
    metadata: base + 11,
  };
  return {
    host,
    bindHost: host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0',
    ports,
    appUrl,
    standInsUrl: `http://${host}:${ports.standIns}`,
    authUrl: `http://${host}:${ports.auth}`,
    firestoreUrl: `http://${host}:${ports.firestore}`,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}
