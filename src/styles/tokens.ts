/** Lengths are in dp, on a 4 dp grid. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { field: 12, button: 16, card: 20, sheet: 28, pill: 999 };

export const MIN_TOUCH_TARGET = 44;

export const ICON_SIZES = { sm: 16, md: 20, lg: 24 };

/** The width of one readable column. */
export const MAX_CONTENT_WIDTH = 640;

/** A window whose shorter side is at least this long gets the side rail and split panes. */
export const LARGE_SCREEN_MIN_SIDE = 600;

export const TRANSITION_MS = 200;

/** The text scale limit inside a control whose size is fixed, such as a tab or a badge. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
