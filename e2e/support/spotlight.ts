import assert from 'node:assert/strict';

import { expect, type Page } from '@playwright/test';

import type { Film } from '@/api/generated';

import { tapButton } from './controls';
import { getRoundIndicator } from './gauntlet';
import type { FourFilms } from './server';

type AnswerKind = 'correct' | 'correctAfterWidening' | 'wrong';

/** Compares image URLs, because the crop's accessible name must not reveal the film. */
async function getTargetFilm(page: Page, films: Film[]): Promise<Film> {
  const crop = page.getByRole('img', { name: 'A tight crop of a poster', exact: true });
  const imageUrl = await crop.locator('img').getAttribute('src');
  const targetFilm = films.find(({ posterPath }) => posterPath && imageUrl?.endsWith(posterPath));
  assert(targetFilm, `imageUrl ${imageUrl} is not the poster of an offered film`);
  return targetFilm;
}

/** Plays a round for each of `answerKinds`. */
export async function playSpotlight(
  page: Page,
  films: FourFilms,
  answerKinds: AnswerKind[],
): Promise<void> {
  for (const [roundIndex, answerKind] of answerKinds.entries()) {
    await expect(getRoundIndicator(page, roundIndex + 1)).toBeVisible();
    const targetFilm = await getTargetFilm(page, films);
    const otherFilm = targetFilm === films[0] ? films[1] : films[0];
    if (answerKind === 'correctAfterWidening') {
      await tapButton(page, /^Widen /);
    }
    await tapButton(page, answerKind === 'wrong' ? otherFilm.title : targetFilm.title);
    await tapButton(page, /^(Next poster|See your score)$/);
  }
}
