export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { small: 8, tile: 16, card: 24, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, field: 52, button: 54, header: 56 } as const;

export const iconSizes = { small: 16, medium: 20, large: 24, hero: 40 } as const;

export const artworkSizes = { small: 20, medium: 32, large: 44, hero: 64, poster: 88 } as const;

export const durationsMs = { press: 120, transition: 300, fill: 450 } as const;
