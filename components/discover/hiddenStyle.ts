import type { ViewStyle } from 'react-native';

/** Hides a view but keeps its layout, which the map and the sheet measure. */
export const HIDDEN_STYLE: ViewStyle = { opacity: 0, pointerEvents: 'none' };
