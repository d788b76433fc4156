import { getText, openTab, tapButton } from './support/controls';
import { expectFilms } from './support/films';
import { expect, test } from './support/fixtures';
import { getQueryField, MOOD_QUERY, submitQuery, waitForResults } from './support/moodSearch';
import { dropResponses } from './support/network';
import { continueAsGuest, signIn } from './support/session';

test("a guest's query is still there after signing in", async ({ page, email }) => {
  await continueAsGuest(page);
  await openTab(page, 'Mood Search');
  await getQueryField(page).fill(MOOD_QUERY);

  await signIn(page, email);

  await expect(getText(page, '1 left today')).toBeVisible();
  await expect(getQueryField(page)).toHaveValue(MOOD_QUERY);
});

test('a query without matches does not use the free search', async ({ page, email }) => {
  await signIn(page, email);
  await openTab(page, 'Mood Search');

  await submitQuery(page, 'qwrtz xvbnm plk');

  await expect(getText(page, 'Try describing it differently')).toBeVisible();
  await expect(getText(page, '1 left today')).toBeVisible();
});

test('Retry returns the results of a free search whose response was lost', async ({
  page,
  email,
}) => {
  await signIn(page, email);
  await openTab(page, 'Mood Search');
  await dropResponses(page, '/v1/mood-searches');
  await submitQuery(page, MOOD_QUERY);
  await expect(getText(page, "You're offline")).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await tapButton(page, 'Retry');

  const { films } = await waitForResults(page);
  await expectFilms(page, films);
});
