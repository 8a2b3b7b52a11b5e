export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 8, control: 12, row: 16, card: 20, sheet: 28, full: 999 };

export const TOUCH_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 52;

/** Keeps lines readable on tablets and unfolded phones. */
export const MAX_CONTENT_WIDTH = 640;
