import { screen, within } from '@testing-library/react-native';

import { getServerData, goOffline, launchGuestStore, PROVIDERS } from '@/testing';
import {
  enterText,
  getButton,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@/testing/screens';

const { netflix, hulu, disneyPlus } = PROVIDERS;

const getServiceNames = () =>
  screen.queryAllByRole('checkbox').map(checkbox => checkbox.props.accessibilityLabel);

async function openMyServices(): Promise<void> {
  await renderApp();
  await openTab('Settings');
  await pressButton(/^My services/);
}

beforeEach(launchGuestStore);

describe('the list', () => {
  beforeEach(openMyServices);

  it("shows the country's services in the server's order", () => {
    expect(getServiceNames()).toEqual(['Netflix', 'Hulu', 'Disney+']);
  });

  it('is filtered by a search', async () => {
    await enterText('Search services', 'disney plus');

    expect(getServiceNames()).toEqual(['Disney+']);
  });

  it('stores the chosen services', async () => {
    await pressControl('checkbox', 'Netflix');
    await pressControl('checkbox', 'Hulu');
    await pressButton('Done');

    expect(getButton('My services, Netflix +1')).toBeOnTheScreen();
    expect(getServerData().user.subscribedProviderIds).toEqual([netflix.id, hulu.id]);
  });

  it('clears every choice', async () => {
    await pressControl('checkbox', 'Netflix');

    await pressButton('Clear all');

    expect(screen.getByRole('checkbox', { name: 'Netflix' })).not.toBeChecked();
  });
});

it('says when it is offline', async () => {
  await goOffline();

  await openMyServices();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it.each([
  [hulu.name, 'Hulu', hulu.id],
  [disneyPlus.name, 'Not on your services', disneyPlus.id],
])('labels a card for a user of %s with "%s"', async (_name, expectedLabel, providerId) => {
  getServerData().user.subscribedProviderIds = [providerId];

  await renderApp();

  expect(within(getButton('Fargo')).getByText(expectedLabel)).toBeOnTheScreen();
});

it("puts the user's own service first in a provider list", async () => {
  getServerData().user.subscribedProviderIds = [hulu.id];
  await renderApp();

  await pressButton('Fargo');

  const [firstLink] = screen.getAllByRole('link', { name: /^Stream on/ });
  expect(firstLink).toHaveAccessibleName('Stream on Hulu, one of your services');
});
