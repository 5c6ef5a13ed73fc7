import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '@/theme/layout';
import type { Viewport } from '@/types/map';

import { useBottomInset } from '../ui/useBottomInset';
import { useIsWide } from '../ui/useIsWide';
import { SEARCH_FIELD_HEIGHT } from './SearchField';

export const SHEET_POSITIONS = ['low', 'half', 'full'] as const;
export type SheetPosition = (typeof SHEET_POSITIONS)[number];

const SIDE_PANEL_WIDTH = 400;
const LOW_SHEET_CONTENT_HEIGHT = 96;
const HALF_SHEET_SHARE = 0.56;
const OFFLINE_BANNER_HEIGHT = 52;

export interface DiscoverLayout {
  isWide: boolean;
  /** The width of the search and the list. */
  panelWidth: number;
  /** Where the area beneath the search field and the offline banner starts. */
  contentTop: number;
  mapSize: Viewport;
  mapTopInset: number;
  viewport: Viewport;
  sheetHeights: Record<SheetPosition, number>;
  sheetPosition: SheetPosition;
  setSheetPosition: (position: SheetPosition) => void;
}

/** The map ends above the sheet and the tab bar, because Yandex's logo must stay uncovered. */
export function useDiscoverLayout(mapBottomInset: number, isOnline: boolean): DiscoverLayout {
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isWide = useIsWide() || width > height;
  const [sheetPosition, setSheetPosition] = useState<SheetPosition>('half');

  return useMemo(() => {
    const panelWidth = isWide ? Math.min(SIDE_PANEL_WIDTH, width / 2) : width;
    const contentTop =
      top + SEARCH_FIELD_HEIGHT + 2 * spacing.md + (isOnline ? 0 : OFFLINE_BANNER_HEIGHT);
    const sheetHeights = {
      low: bottomInset + LOW_SHEET_CONTENT_HEIGHT,
      half: Math.round(height * HALF_SHEET_SHARE),
      full: height - contentTop,
    };
    const mapSize = isWide
      ? {
          width: width - panelWidth - layout.gutter,
          height: height - top - spacing.md - bottomInset,
        }
      : { width, height: height - sheetHeights[sheetPosition === 'low' ? 'low' : 'half'] };
    const mapTopInset = isWide ? 0 : contentTop - spacing.md;
    const viewport = {
      width: mapSize.width - 2 * layout.touchTarget,
      height: mapSize.height - mapTopInset - mapBottomInset,
    };
    return {
      isWide,
      panelWidth,
      contentTop,
      mapSize,
      mapTopInset,
      viewport,
      sheetHeights,
      sheetPosition,
      setSheetPosition,
    };
  }, [width, height, top, bottomInset, isWide, isOnline, mapBottomInset, sheetPosition]);
}
