import type { ReactNode } from 'react';
import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { colors } from '@/theme/colors';

interface QrCodeProps {
  value: string;
  label: string;
  size: number;
}

/** Draw it on `colors.paper`: scanners need the light margin. */
export function QrCode({ value, label, size }: QrCodeProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      <QrCodeSvg value={value} size={size} color={colors.page} backgroundColor={colors.paper} />
    </View>
  );
}
