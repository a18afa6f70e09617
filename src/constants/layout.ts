export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20};

export const RADIUS = {tight: 4, field: 8, card: 10, bubble: 12, pill: 20};

export const ICON_SIZE = {small: 16, medium: 20, large: 24, hero: 40};

export type IconSize = keyof typeof ICON_SIZE;

export const TOUCH_TARGET = 44;
export const CHIP_HEIGHT = 36;
export const BAR_HEIGHT = 56;
export const DIALOG_WIDTH = 340;
export const SHEET_WIDTH = 430;
export const ADD_BUTTON_SIZE = 56;
export const SWIPE_BUTTON_WIDTH = 88;

export const MOTION_MS = 220;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
