import { describe, expect, it } from 'vitest';

import { mergeProgress } from '../../src/nightly-sets/merge-progress.js';
import { buildPicks, buildProgress, buildSpotlightGame } from '../support/nightly-sets.js';

const OLDER = '2027-01-08T20:00:00.000Z';
const NEWER = '2027-01-08T21:00:00.000Z';
const ONE_PICK = buildPicks([2]);
const THREE_PICKS = buildPicks([1, 3, 1]);

describe('takes the submitted version', () => {
  it.each([
    {
      condition: 'it has a higher replayCount than a newer decided set',
      stored: { picks: THREE_PICKS, updatedAt: NEWER },
      submitted: { replayCount: 1, updatedAt: OLDER },
    },
    {
      condition: 'it is decided and the newer stored set is not',
      stored: { picks: ONE_PICK, updatedAt: NEWER },
      submitted: { picks: THREE_PICKS, updatedAt: OLDER },
    },
    {
      condition: 'it is a newer undo',
      stored: { picks: ONE_PICK, updatedAt: OLDER },
      submitted: { updatedAt: NEWER },
    },
    {
      condition: 'updatedAt is equal',
      stored: { updatedAt: OLDER },
      submitted: { picks: ONE_PICK, updatedAt: OLDER },
    },
    {
      condition: 'no user has changed the stored set',
      stored: { themeId: 'other', filmIds: [5, 6, 7, 8], updatedAt: null },
      submitted: { picks: ONE_PICK, updatedAt: OLDER },
    },
  ])('if $condition', ({ stored, submitted }) => {
    expect(mergeProgress(buildProgress(stored), buildProgress(submitted))).toEqual(
      buildProgress(submitted),
    );
  });
});

describe('keeps the stored version', () => {
  it.each([
    {
      condition: 'it has a higher replayCount than a newer decided set',
      stored: { replayCount: 1, updatedAt: OLDER },
      submitted: { picks: THREE_PICKS, updatedAt: NEWER },
    },
    {
      condition: 'both are decided',
      stored: { picks: THREE_PICKS, updatedAt: OLDER },
      submitted: { picks: buildPicks([2, 4, 4]), updatedAt: NEWER },
    },
    {
      condition: 'it is newer and neither is decided',
      stored: { updatedAt: NEWER },
      submitted: { picks: ONE_PICK, updatedAt: OLDER },
    },
    {
      condition: 'no user has changed either set',
      stored: { updatedAt: null },
      submitted: { filmIds: [5, 6, 7, 8], updatedAt: null },
    },
  ])('if $condition', ({ stored, submitted }) => {
    expect(mergeProgress(buildProgress(stored), buildProgress(submitted))).toEqual(
      buildProgress(stored),
    );
  });
});

describe('Spotlight', () => {
  it('takes the better game from the losing version', () => {
    const stored = buildProgress({ replayCount: 1, spotlightRounds: buildSpotlightGame(1) });
    const submitted = buildProgress({ spotlightRounds: buildSpotlightGame(2) });

    expect(mergeProgress(stored, submitted).spotlightRounds).toEqual(submitted.spotlightRounds);
  });

  it('keeps the better game when the other version wins', () => {
    const stored = buildProgress({ spotlightRounds: buildSpotlightGame(3) });
    const submitted = buildProgress({ replayCount: 1, spotlightRounds: buildSpotlightGame(2) });

    expect(mergeProgress(stored, submitted).spotlightRounds).toEqual(stored.spotlightRounds);
  });

  it('prefers a game without points to no game', () => {
    const submitted = buildProgress({ spotlightRounds: buildSpotlightGame(0) });

    expect(mergeProgress(buildProgress(), submitted).spotlightRounds).toHaveLength(3);
  });
});
