import { Linking, Platform } from 'react-native';

import { formatAddress } from '@/lib/geo';
import type { Address } from '@/types/geo';

/** Passes the address, not the coordinates: a café's pin may only mark its postcode. */
export async function openDirections(address: Address): Promise<void> {
  const destination = encodeURIComponent(formatAddress(address));
  await Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${destination}`,
      android: `geo:0,0?q=${destination}`,
      default: `https://www.openstreetmap.org/search?query=${destination}`,
    }),
  );
}
