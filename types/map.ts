import { z } from 'zod/v3';

import { type Coordinates, coordinatesSchema } from './geo';

const cameraSchema = coordinatesSchema.extend({ zoom: z.number() });
export type Camera = z.infer<typeof cameraSchema>;

/** The size, in points, of the part of the map that no control covers. */
export interface Viewport {
  width: number;
  height: number;
}

/** What Discover is centred on. The list measures its distances from here. */
export const focusSchema = coordinatesSchema.extend({
  /** `map` after the user has moved the map. */
  kind: z.enum(['device', 'place', 'map']),
  /** Null fits the nearest cafés into the viewport. */
  zoom: z.number().nullable(),
  /** Set for the kind `place`. */
  name: z.string().optional(),
});
export type Focus = z.infer<typeof focusSchema>;

export interface MapPin extends Coordinates {
  id: string;
  kind: 'cafe' | 'cluster' | 'device' | 'place';
  /** For screen readers. */
  label: string;
  /** A cluster's number of cafés. */
  count?: number;
  /** Shown beneath the pin on the plain ground, which has no place names. */
  caption?: string;
}

/** A message from the app to the map page. */
export type MapCommand =
  | { type: 'setCamera'; camera: Camera; topInset: number; isAnimated: boolean }
  | { type: 'setPins'; pins: MapPin[] };

/** A message from the map page to the app. */
export const mapEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('error') }),
  z.object({ type: z.literal('cameraMoved'), camera: cameraSchema }),
  z.object({ type: z.literal('pinPressed'), pinId: z.string() }),
]);
export type MapEvent = z.infer<typeof mapEventSchema>;

/** `unavailable`: location services are switched off or did not answer in time. */
export type LocationStatus = 'located' | 'undetermined' | 'denied' | 'unavailable';

/** Where the Yandex map comes from, and how far it has loaded. */
export interface MapSource {
  /** The map page exists, and Yandex is contacted, only while `loading` and `ready`. */
  status: 'needs_consent' | 'loading' | 'ready' | 'failed';
  scriptUrl: string;
  baseUrl: string;
  /** Increases with each reload. */
  attempt: number;
  grantConsent: () => void;
  markReady: () => void;
  markFailed: () => void;
  reloadMap: () => void;
}
