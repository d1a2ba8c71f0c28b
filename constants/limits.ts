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
