import { selectLocalTime } from '../clock/slice';
import type { RootState } from '../types';
import { selectProviderList } from './slice';

const PROVIDER_LIST_MAX_AGE_MS = 24 * 60 * 60 * 1000;

export function selectIsProviderListFresh(
  state: RootState,
  filmId: number,
  country: string | null,
): boolean {
  const list = selectProviderList(state, filmId, country);
  const nowMs = selectLocalTime(state).toMillis();
  return list !== undefined && nowMs - Date.parse(list.fetchedAt) < PROVIDER_LIST_MAX_AGE_MS;
}
