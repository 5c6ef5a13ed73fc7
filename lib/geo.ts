import { getDistance } from 'geolib';

import type { Address, Coordinates } from '@/types/geo';
import type { Language } from '@/types/user';

import { formatDecimal } from './money';

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistance({ lat: from.lat, lng: from.lng }, { lat: to.lat, lng: to.lng });
}

/** "240 m", "1.2 km" or "35 km". */
export function formatDistance(meters: number, language: Language): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) return `${roundedMeters}\u00a0m`;
  return `${formatDecimal(meters / 1000, meters < 9950 ? 1 : 0, language)}\u00a0km`;
}

export function formatAddress({ street, postcode, city }: Address): string {
  return `${street}, ${postcode} ${city}`;
}
