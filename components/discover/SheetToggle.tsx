import { createContext, type ReactNode, use, useRef } from 'react';
import { Pressable } from 'react-native';

import { useLocale } from '@/locales/useLocale';

import { SheetHandle } from '../ui/sheet/SheetParts';
import type { SheetPosition } from './useDiscoverLayout';

const MAX_PRESS_MOVEMENT = 8;

// The sheet library takes its handle as a component type, so the handle cannot receive props.
export const SheetToggleContext = createContext<{
  position: SheetPosition;
  moveSheet: (position: SheetPosition) => void;
} | null>(null);

/** The sheet's handle as a button, for people who cannot drag. */
export function SheetToggle(): ReactNode {
  const { t } = useLocale();
  const sheet = use(SheetToggleContext);
  const pressStartYRef = useRef<number>(null);

  return (
    <Pressable
      role="button"
      aria-label={t(sheet?.position === 'full' ? 'discover.collapseList' : 'discover.expandList')}
      hitSlop={10}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        pressStartYRef.current = nativeEvent.pageY;
        return false;
      }}
      onPress={({ nativeEvent }) => {
        // The handle follows the pointer, so a drag can end as a press.
        const startY = pressStartYRef.current;
        pressStartYRef.current = null;
        const isDrag = startY !== null && Math.abs(nativeEvent.pageY - startY) > MAX_PRESS_MOVEMENT;
        if (!isDrag) sheet?.moveSheet(sheet.position === 'half' ? 'full' : 'half');
      }}
    >
      <SheetHandle />
    </Pressable>
  );
}
