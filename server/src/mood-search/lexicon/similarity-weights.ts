import type { Concept } from './concept.js';
import { HUMOR } from './concepts/humor.js';
import { OCCASIONS } from './concepts/occasions.js';
import { PACE_AND_STYLE } from './concepts/pace-and-style.js';
import { TONE } from './concepts/tone.js';

const STYLE_CONCEPTS = [...HUMOR, ...PACE_AND_STYLE, ...TONE];

/**
 * How much `concept` counts when two films are compared. "Like Amélie" asks for its whimsy more
 * than for its genres, and an occasion such as `date-night` only repeats other concepts.
 */
export function getSimilarityWeight(concept: Concept): number {
  if (OCCASIONS.includes(concept)) {
    return 0;
  }
  return STYLE_CONCEPTS.includes(concept) ? 2 : 1;
}
