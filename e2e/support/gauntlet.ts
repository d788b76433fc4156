import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, tapButton } from './controls';
import { getFilmCards } from './films';

export const ROUNDS = [1, 2, 3];

type Side = 'left' | 'right';

export function getRoundIndicator(page: Page, round: number): Locator {
  return page.getByRole('img', { name: `Round ${round} of 3` });
}

export async function pickFilm(page: Page, round: number, side: Side): Promise<void> {
  // The previous matchup stays on screen, and ignores taps, until the indicator changes.
  await expect(getRoundIndicator(page, round)).toBeVisible();
  const cards = getFilmCards(page);
  await (side === 'left' ? cards.first() : cards.last()).tap();
}

export async function pickEveryRound(page: Page, side: Side): Promise<void> {
  for (const round of ROUNDS) {
    await pickFilm(page, round, side);
  }
}

/** Goes from Tonight to Result. The set's first film wins. */
export async function completeGauntlet(page: Page): Promise<void> {
  await tapButton(page, 'Start');
  await pickEveryRound(page, 'left');
  await expect(getButton(page, 'Play Spotlight')).toBeVisible();
}

export async function confirmReplay(page: Page): Promise<void> {
  await tapButton(page, 'Replay tonight');
  await tapButton(page, 'Replay');
}
