export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 20 } as const;
export const RADIUS = { xs: 6, sm: 10, md: 14, card: 18, sheet: 24, pill: 999 } as const;

/** The smallest thing that a gloved thumb can hit. */
export const TOUCH_SIZE = 48;
/** A finger that wanders less than this many points has tapped. */
export const TAP_SLOP = 10;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
