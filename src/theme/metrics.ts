export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;

export const radii = { badge: 6, tile: 12, card: 20, sheet: 24, round: 999 } as const;

export const sizes = { touchTarget: 44, control: 56 } as const;

export const shadows = {
  card: '0 4px 12px rgba(18, 18, 18, 0.05)',
  glow: '0 6px 14px rgba(0, 200, 150, 0.3)',
  tabBar: '0 -4px 12px rgba(18, 18, 18, 0.05)',
} as const;

export const durationsMs = { short: 180, medium: 320 } as const;
