export const colors = {
  page: '#120B07',
  card: '#1E140E',
  raised: '#2A1D15',
  /** Floating controls over pictures and the map. */
  floating: 'rgba(24, 15, 10, 0.96)',
  scrim: 'rgba(6, 3, 2, 0.72)',
  /** Darkens a gradient behind a control. */
  shade: 'rgba(18, 11, 7, 0.45)',
  pageTransparent: 'rgba(18, 11, 7, 0)',

  text: '#FFFFFF',
  secondary: '#DCCDBF',
  muted: '#B3A294',
  /** Secondary text on the hero gradient. */
  cream: '#FDE3C2',

  accent: '#F5A04A',
  accentDimmed: 'rgba(245, 160, 74, 0.5)',
  onAccent: '#1F1006',
  success: '#4ADE80',
  pending: '#FACC15',
  danger: '#F87171',
  position: '#60A5FA',

  paper: '#FFFFFF',
  paperDivider: '#DDD6CF',

  border: 'rgba(245, 160, 74, 0.16)',
  borderStrong: 'rgba(245, 160, 74, 0.24)',
  divider: 'rgba(255, 255, 255, 0.07)',
  track: 'rgba(255, 255, 255, 0.14)',
} as const;

export type ColorName = keyof typeof colors;

/** Each tone is a text color on a 15% fill of itself. */
export const toneFills = {
  accent: 'rgba(245, 160, 74, 0.15)',
  success: 'rgba(74, 222, 128, 0.15)',
  pending: 'rgba(250, 204, 21, 0.15)',
  danger: 'rgba(248, 113, 113, 0.15)',
  muted: 'rgba(179, 162, 148, 0.15)',
} as const;

export type Tone = keyof typeof toneFills;

export type GradientColors = readonly [string, string];

export const gradients = {
  accent: ['#E9832A', '#F8B25F'],
  hero: ['#8A430E', '#2E170A'],
  highlight: ['#4A2610', '#1E140E'],
  tile: ['#3A281C', '#22160F'],
} as const satisfies Record<string, GradientColors>;

export const monogramGradients: readonly GradientColors[] = [
  ['#B45309', '#5C2A08'],
  ['#0F766E', '#0B3B38'],
  ['#9D174D', '#4C0D27'],
  ['#4D7C0F', '#243B08'],
  ['#1D5FA8', '#102C52'],
  ['#7E3BB5', '#381A54'],
  ['#B4391F', '#54180C'],
];
