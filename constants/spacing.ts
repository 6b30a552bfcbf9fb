export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { input: 8, row: 10, button: 12, sheet: 20, round: 999 } as const;

export const SECTION_GAP = 6;
export const SECTION_STRIPE_WIDTH = 4;
export const MIN_TOUCH_TARGET = 44;
