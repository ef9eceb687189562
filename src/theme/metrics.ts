export const GUTTER = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const RADIUS = { field: 14, card: 20, sheet: 28, pill: 26 } as const;
export const CARD_SHADOW = '0 2px 8px rgba(9, 40, 25, 0.07)';
export const FLOATING_SHADOW = '0 2px 12px rgba(0, 0, 0, 0.28)';

/** The share of the window's height that a dialog or sheet fills before it scrolls. */
export const MODAL_MAX_HEIGHT_RATIO = 0.82;

/** How far the tab bar's ball extends over the screen above it. */
export const TAB_BAR_OVERLAP = 32;

/** The font scale limit for text in a grid cell, which cannot wrap. */
export const GRID_MAX_FONT_SCALE = 1.15;
