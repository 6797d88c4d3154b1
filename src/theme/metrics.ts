export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const SCREEN_GUTTER = SPACE.lg;

/** From the edge of the screen to the content of a card, including the card's border. */
export const CARD_CONTENT_INSET = SCREEN_GUTTER + SPACE.lg + 1;

export const HEADER_HEIGHT = 60;

export const RADIUS = { input: 12, card: 16, button: 20, sheet: 24, pill: 999 } as const;

/** Minimum touch target sizes in points; `large` is for controls that are operated in gloves. */
export const TOUCH_TARGET = { regular: 44, large: 56 } as const;

export const ANIMATION_DURATION_MS = 220;
