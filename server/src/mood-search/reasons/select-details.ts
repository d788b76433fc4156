import { sortBy } from 'lodash-es';

import type { IndexedFilm } from '../indexing/indexed-film.js';
import type { MoodIndex } from '../indexing/mood-index.js';
import { contradictsGenres, isRepetition, type Detail, type DetailRole } from './details.js';
import {
  findCentralDetails,
  findCreditDetails,
  findFacetDetails,
  type FacetEvidence,
} from './evidence.js';

/** Apart from a subject, details beyond one per facet are added only up to this count. */
const PREFERRED_DETAIL_COUNT = 3;

const MAX_COUNT_BY_ROLE: Record<DetailRole, number> = {
  adjective: 2,
  form: 1,
  subject: 2,
  setting: 1,
  trait: 1,
};

/** Rules out "love and first love", and "grief and a father and son". */
function canCombineDetails(first: Detail, second: Detail): boolean {
  const isAmbiguousList =
    first.role === second.role && `${first.text} ${second.text}`.includes(' and ');
  return !isAmbiguousList && !isRepetition(first.text, second.text);
}

/**
 * Returns what to say about `film`, most important first: the requested person, its best evidence
 * for each facet, what it is about, and then details for the unused roles. Among equally good
 * evidence it prefers an unused role, and then what earlier reasons (`usedDetails`) said least.
 */
export function selectDetails(
  film: IndexedFilm,
  { facets, personNames }: { facets: FacetEvidence[]; personNames: string[] },
  usedDetails: Detail[],
  index: MoodIndex,
): Detail[] {
  const details = findCreditDetails(film, personNames);
  const countRole = (role: DetailRole) => details.filter(detail => detail.role === role).length;
  const countUses = (detail: Detail) =>
    usedDetails.filter(({ text }) => text === detail.text).length;
  const addFirstSuitable = (candidates: Detail[]) => {
    const suitableDetail = candidates.find(
      candidate =>
        countRole(candidate.role) < MAX_COUNT_BY_ROLE[candidate.role] &&
        !contradictsGenres(candidate, film) &&
        details.every(detail => canCombineDetails(detail, candidate)),
    );
    if (suitableDetail) {
      details.push(suitableDetail);
    }
  };

  const tiersByFacet = facets.map(facet => findFacetDetails(film, facet));
  for (const tiers of tiersByFacet) {
    addFirstSuitable(
      tiers.flatMap(tier => sortBy(tier, detail => countRole(detail.role), countUses)),
    );
  }

  const otherDetails = [...tiersByFacet.flat(2), ...findCentralDetails(film, index)];
  for (const role of ['subject', 'adjective', 'form', 'setting'] as const) {
    if (countRole(role) === 0 && (role === 'subject' || details.length < PREFERRED_DETAIL_COUNT)) {
      addFirstSuitable(otherDetails.filter(detail => detail.role === role));
    }
  }
  if (details.length === 1) {
    addFirstSuitable(otherDetails);
  }
  return details;
}
