import { MAX_REPLAY_COUNT } from '@/constants/limits';
import { getCurrentMatchup } from '@/utils/bracket';
import { getSpotlightScore, type SpotlightAnswer } from '@/utils/spotlight';

import { refreshClockIfDue } from '../clock/thunks';
import { createUpdatedAt } from '../sync/updatedAt';
import type { AppThunk } from '../types';
import type { NightlySetRecord } from './record';
import { type NightlySetView, selectCurrentSet, selectNightlySet } from './selectors';
import { selectSetRecord, storeSetChange } from './slice';

type SetUpdate = (record: NightlySetRecord, updatedAt: string) => Partial<NightlySetRecord>;

export const updateSet =
  (dateKey: string, getChanges: SetUpdate): AppThunk =>
  (dispatch, getState) => {
    const record = selectSetRecord(getState(), dateKey);
    if (record) {
      const updatedAt = createUpdatedAt(getState(), record.updatedAt);
      dispatch(storeSetChange({ ...record, ...getChanges(record, updatedAt), updatedAt }));
    }
  };

/** Returns undefined once 17:00 has made the set of `dateKey` read-only. */
export const getPlayableSet =
  (dateKey: string): AppThunk<NightlySetView | undefined> =>
  (dispatch, getState) => {
    dispatch(refreshClockIfDue());
    const currentSet = selectCurrentSet(getState());
    return currentSet?.dateKey === dateKey ? currentSet : undefined;
  };

export const pickFilm =
  (dateKey: string, chosenFilmId: number): AppThunk =>
  dispatch => {
    const nightlySet = dispatch(getPlayableSet(dateKey));
    const matchup = nightlySet && getCurrentMatchup(nightlySet.films, nightlySet.chosenFilmIds);
    if (matchup?.left.tmdbId === chosenFilmId || matchup?.right.tmdbId === chosenFilmId) {
      dispatch(
        updateSet(dateKey, ({ picks }, chosenAt) => ({
          picks: [...picks, { chosenFilmId, chosenAt }],
        })),
      );
    }
  };

export const undoLastPick =
  (dateKey: string): AppThunk =>
  dispatch => {
    if (dispatch(getPlayableSet(dateKey))?.state === 'inProgress') {
      dispatch(updateSet(dateKey, ({ picks }) => ({ picks: picks.slice(0, -1) })));
    }
  };

export const replaySet =
  (dateKey: string): AppThunk =>
  dispatch => {
    const nightlySet = dispatch(getPlayableSet(dateKey));
    if (nightlySet?.state === 'decided' && nightlySet.replayCount < MAX_REPLAY_COUNT) {
      dispatch(updateSet(dateKey, record => ({ picks: [], replayCount: record.replayCount + 1 })));
    }
  };

/** Keeps `spotlightRounds` only if the game is the set's first or best. */
export const recordSpotlightGame =
  (dateKey: string, spotlightRounds: SpotlightAnswer[]): AppThunk =>
  (dispatch, getState) => {
    const bestScore = selectNightlySet(getState(), dateKey)?.spotlightScore ?? null;
    if (bestScore === null || getSpotlightScore(spotlightRounds) > bestScore) {
      dispatch(updateSet(dateKey, () => ({ spotlightRounds })));
    }
  };
