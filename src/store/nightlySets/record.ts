import pick from 'lodash/pick';

import type { NightlySet, StoreProgressApiArg, Theme } from '@/api/generated';
import type { SpotlightAnswer } from '@/utils/spotlight';

/** A set as the phone stores it. Its matchups and state are derived from `filmIds` and `picks`. */
export interface NightlySetRecord {
  dateKey: string;
  theme: Pick<Theme, 'id' | 'title' | 'blurb'>;
  filmIds: number[];
  alternateFilmIds: number[];
  picks: { chosenFilmId: number; chosenAt: string }[];
  replayCount: number;
  /** The best game so far. */
  spotlightRounds: SpotlightAnswer[];
  /** Null until the user changes the set. */
  updatedAt: string | null;
  isDirty: boolean;
}

export function createSetRecord(nightlySet: NightlySet): NightlySetRecord {
  return {
    ...pick(nightlySet, 'dateKey', 'filmIds', 'alternateFilmIds', 'replayCount', 'updatedAt'),
    theme: pick(nightlySet.theme, 'id', 'title', 'blurb'),
    picks: nightlySet.matchups.flatMap(({ chosenFilmId, chosenAt }) =>
      chosenFilmId === null || chosenAt === null ? [] : { chosenFilmId, chosenAt },
    ),
    spotlightRounds: nightlySet.spotlightRounds.map(round =>
      pick(round, 'targetFilmId', 'widened', 'answerFilmId'),
    ),
    isDirty: false,
  };
}

export function createProgressRequest(record: NightlySetRecord): StoreProgressApiArg {
  const { filmIds, alternateFilmIds, picks, replayCount, spotlightRounds, updatedAt } = record;
  const themeId = record.theme.id;
  return {
    dateKey: record.dateKey,
    body: { themeId, filmIds, alternateFilmIds, picks, replayCount, spotlightRounds, updatedAt },
  };
}

export function getChosenFilmIds(record: NightlySetRecord): number[] {
  return record.picks.map(({ chosenFilmId }) => chosenFilmId);
}
