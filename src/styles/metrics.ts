export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { badge: 6, tile: 12, control: 14, card: 16, sheet: 28, round: 999 } as const;

export const sizes = { touchTarget: 44, button: 52 } as const;

/** Animation durations in milliseconds. */
export const durations = { short: 150, medium: 220, long: 300 } as const;
