export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = {
  input: 14,
  tile: 16,
  button: 18,
  card: 20,
  sheet: 28,
  tabBar: 32,
  round: 999,
} as const;

export const layout = {
  gutter: 16,
  touchTarget: 44,
  tabBarHeight: 68,
  /** The centred column of a wide window. */
  columnWidth: 600,
  /** From this window width on, screens use their side-by-side layouts. */
  wideBreakpoint: 760,
} as const;

export const shadows = {
  glow: '0 8px 24px rgba(233, 131, 42, 0.28)',
  floating: '0 8px 28px rgba(0, 0, 0, 0.55)',
} as const;
