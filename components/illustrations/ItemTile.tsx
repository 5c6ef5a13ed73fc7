import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients } from '@/theme/colors';
import { radii } from '@/theme/layout';
import type { IllustrationName } from '@/types/menu';

import { Gradient } from '../ui/Gradient';
import { Illustration } from './Illustration';

interface ItemTileProps {
  illustration: IllustrationName;
  /** Covers the illustration once it has loaded. */
  imageUrl?: string | null;
  size?: number;
}

export const ItemTile = memo(function ItemTile({
  illustration,
  imageUrl,
  size = 56,
}: ItemTileProps): ReactNode {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Gradient colors={gradients.tile} />
      <Illustration name={illustration} size={size * 0.8} />
      {!!imageUrl && (
        <Image source={imageUrl} recyclingKey={imageUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
});
