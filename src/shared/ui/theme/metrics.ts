export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 40 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { tile: 8, input: 12, iconTile: 14, card: 16, panel: 20, button: 26 } as const;

export const shadows = {
  low: '0px 4px 20px rgba(15, 23, 42, 0.06)',
  high: '0px 10px 32px rgba(15, 23, 42, 0.1)',
} as const;

export const sizes = { touchTarget: 44, input: 50, button: 52, contentWidth: 640 } as const;
