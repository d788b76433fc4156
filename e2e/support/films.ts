import { expect, type Locator, type Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import type { FilmSummary } from '@/api/generated';

import { getButton, tapButton } from './controls';

type TitledFilm = Pick<FilmSummary, 'title'>;

/** Follows the title in the accessible name of a film's card or row. */
const FILM_FACTS_PATTERN = /, \d{4}, \d+ minutes, rated .*/;

export function getFilmCards(page: Page): Locator {
  return getButton(page, FILM_FACTS_PATTERN);
}

export function getFilmCard(page: Page, { title }: TitledFilm): Locator {
  return getButton(page, new RegExp(`^${escapeRegExp(title)}${FILM_FACTS_PATTERN.source}`));
}

export async function getFilmTitles(page: Page): Promise<string[]> {
  const labels = await getFilmCards(page).evaluateAll(cards => cards.map(card => card.ariaLabel));
  return labels.map(label => String(label).replace(FILM_FACTS_PATTERN, ''));
}

/** Asserts that the screen shows exactly `expectedFilms`, in that order. */
export async function expectFilms(page: Page, expectedFilms: TitledFilm[]): Promise<void> {
  await expect.poll(() => getFilmTitles(page)).toEqual(expectedFilms.map(film => film.title));
}

/** Saves each film from its detail screen, and returns to the list. */
export async function saveFilms(page: Page, films: TitledFilm[]): Promise<void> {
  for (const film of films) {
    await getFilmCard(page, film).tap();
    await tapButton(page, 'Save');
    await tapButton(page, 'Back');
  }
}

export function getWatchedCheckbox(page: Page, { title }: TitledFilm): Locator {
  return page.getByRole('checkbox', { name: `Watched ${title}`, exact: true });
}

export function getProviderLinks(page: Page, group: 'Stream' | 'Rent' | 'Buy'): Locator {
  return page.getByRole('link', { name: new RegExp(`^${group} on `) });
}
