export const MAX_ACTIVE_ITEMS = 1000;
export const MAX_NAME_LENGTH = 40;
export const MAX_UNIT_LENGTH = 10;
export const MAX_MEMO_LENGTH = 200;
export const MAX_PLACE_NAME_LENGTH = 20;
/** 9999.99, in hundredths. */
export const MAX_QUANTITY = 999_999;

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_ITEMS_PER_MESSAGE = 50;
export const MESSAGE_PAGE_SIZE = 30;

export const UNDO_WINDOW_MS = 10_000;
export const HISTORY_DAYS = 30;
export const URGENT_DAYS = 7;

export const MAX_LEAD_DAYS = 7;
export const REMINDER_WINDOW_DAYS = 60;
export const LIVE_STATUS_DAYS = 3;
export const LIVE_STATUS_ITEMS = 3;
