export const REQUEST_TIMEOUT_MS = 10_000;
export const SNACKBAR_DURATION_MS = 5_000;

// The server enforces the same values.
export const MAX_SAVED_FILM_COUNT = 5_000;
export const MAX_CHANGES_PER_SYNC_REQUEST = 200;
export const MAX_PAST_SEARCH_COUNT = 20;
export const MAX_REPLAY_COUNT = 1;

// Android cannot read an AsyncStorage value above 2 MB, so every cache is bounded.
export const MAX_CACHED_FILM_COUNT = 1_000;
export const MAX_CACHED_PROVIDER_LIST_COUNT = 200;
export const MAX_CACHED_NIGHTLY_SET_COUNT = 7;
export const MAX_CACHED_HISTORY_ENTRY_COUNT = 2_000;

/** TMDB's terms forbid caching its data for longer than 6 months. */
export const TMDB_RETENTION_DAYS = 180;
