/** After a tap changes the screen, further taps are ignored for this long, as part of a double tap. */
export const TAP_LOCK_MS = 300;
