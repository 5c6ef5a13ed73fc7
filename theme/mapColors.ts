export const mapColors = {
  ground: '#1B1815',
  land: '#262019',
  grid: 'rgba(255, 255, 255, 0.11)',
  positionHalo: 'rgba(96, 165, 250, 0.22)',
  placeHalo: 'rgba(255, 255, 255, 0.12)',
} as const;

export const pinShadow = '0 4px 12px rgba(0, 0, 0, 0.55)';
