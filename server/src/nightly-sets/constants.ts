export const SET_FILM_COUNT = 4;
export const MAX_ALTERNATE_COUNT = 8;
export const BRACKET_ROUND_COUNT = 3;
export const SPOTLIGHT_ROUND_COUNT = 3;
export const MAX_REPLAY_COUNT = 1;

/** A film is not offered again within this many days, unless nothing else fits the theme. */
export const REPEAT_WINDOW_DAYS = 60;
