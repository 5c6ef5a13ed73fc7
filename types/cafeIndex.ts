import type { Address, Coordinates } from './geo';

/** The document `cafeIndex/{cafeId}`: a café's lookup keys. The tile trigger writes it. */
export interface CafeIndexEntry extends Address, Coordinates {
  id: string;
  name: string;
  /** `toSearchKey(name)` and its distinct words. */
  nameKey: string;
  nameWords: string[];
  /** `toStreetKey(street)`. */
  streetKey: string;
  cityId: string;
  /** The tile that holds the café's card; null while the café is not listed. */
  tileId: string | null;
  createdAt: number;
}
