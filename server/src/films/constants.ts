/** Films with fewer TMDB votes are neither loaded nor offered. */
export const MIN_VOTE_COUNT = 200;

/** TMDB lists shorts and television specials as films. */
export const MIN_FEATURE_RUNTIME_MINUTES = 60;
