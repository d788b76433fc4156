import { sortBy } from 'lodash-es';

import type { Film } from '../films/schemas.js';
import type { User } from '../users/schemas.js';

type Filters = Pick<User, 'maxRuntimeMinutes' | 'maxCertification'>;
type Preferences = Filters & Pick<User, 'country' | 'subscribedProviderIds'>;

const ALLOWED_CERTIFICATIONS = { PG: ['G', 'PG'] };

export function hasFilters({ maxRuntimeMinutes, maxCertification }: Filters): boolean {
  return maxRuntimeMinutes !== null || maxCertification !== null;
}

/** An unknown runtime or certification fails its filter. */
export function matchesFilters(
  { runtime, certification }: Pick<Film, 'runtime' | 'certification'>,
  { maxRuntimeMinutes, maxCertification }: Filters,
): boolean {
  const matchesRuntime =
    maxRuntimeMinutes === null || (runtime !== null && runtime <= maxRuntimeMinutes);
  const matchesCertification =
    maxCertification === null ||
    (certification !== null && ALLOWED_CERTIFICATIONS[maxCertification].includes(certification));
  return matchesRuntime && matchesCertification;
}

/** Equal keys select equal films. The country matters only together with services. */
export function buildPreferencesKey(preferences: Preferences): string {
  const { country, subscribedProviderIds, maxRuntimeMinutes, maxCertification } = preferences;
  return JSON.stringify([
    subscribedProviderIds.length > 0 ? country : null,
    sortBy(subscribedProviderIds),
    maxRuntimeMinutes,
    maxCertification,
  ]);
}
