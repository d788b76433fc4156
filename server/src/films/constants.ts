/** Films with fewer TMDB votes are neither loaded nor offered. */
export const MIN_VOTE_COUNT = 200;
