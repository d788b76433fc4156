import { getButton, openTab, tapButton } from './support/controls';
import { getProviderLinks } from './support/films';
import { expect, test } from './support/fixtures';
import { completeGauntlet } from './support/gauntlet';
import { continueAsGuest } from './support/session';
import { chooseCountry, chooseServices } from './support/settings';

test("tonight's four come from the chosen services, and their cards name them", async ({
  page,
}) => {
  await continueAsGuest(page);
  await openTab(page, 'Settings');

  await tapButton(page, /^My services, /);
  await chooseServices(page, ['Netflix', 'Prime Video']);

  await openTab(page, 'Tonight');
  await expect(getButton(page, /, rated [\d.]+, (Netflix|Prime Video)$/)).toHaveCount(4);
});

test('other films fill the set when the chosen services have too few, and say so', async ({
  page,
}) => {
  await continueAsGuest(page);
  await openTab(page, 'Settings');
  await tapButton(page, /^My services, /);
  await chooseServices(page, ['Hulu']);

  // The sample catalog has Hulu in the US only.
  await chooseCountry(page, 'Canada');

  await openTab(page, 'Tonight');
  await expect(getButton(page, /, Not on your services$/)).toHaveCount(4);
});

test('a service chosen from the offer on Result moves to the front of the list', async ({
  page,
}) => {
  await continueAsGuest(page);
  await completeGauntlet(page);
  const serviceName = await getProviderLinks(page, 'Stream').nth(1).innerText();

  await tapButton(page, 'Choose');
  await chooseServices(page, [serviceName]);

  await expect(getProviderLinks(page, 'Stream').first()).toHaveAccessibleName(
    `Stream on ${serviceName}, one of your services`,
  );
});
