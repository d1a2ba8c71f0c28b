export const SEARCH_DEBOUNCE_MS = 200;
export const MAX_QUERY_LENGTH = 120;
/** Below this, a code or a leaflet search would match most of the catalogue. */
export const MIN_QUERY_LENGTH = 3;
export const PAGE_SIZE = 50;

export const EXPIRING_SOON_DAYS = 30;
export const MAX_LOT_LENGTH = 20;

/** Of a label, a smart folder or a cabinet. */
export const MAX_NAME_LENGTH = 40;
export const MAX_LABELS = 100;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_HISTORY = 200;
export const STALE_DATA_MONTHS = 6;

export const MAX_CABINET_ITEMS = 500;
export const MAX_PRODUCT_NAME_LENGTH = 80;
/** Of an item's quantity, and of the days that it lasts once opened. */
export const MAX_COUNT = 999;
/** Anything later is a slip of the finger. */
export const MAX_YEARS_TO_EXPIRY = 10;
export const REMINDER_HOUR = 9;
/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_REMINDERS = 60;

/** Of a sync file or a backup. */
export const MAX_FILE_MB = 25;
