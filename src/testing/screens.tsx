import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { TAP_LOCK_MS } from '@/constants/interaction';

import { advanceFrame, advanceTime, flushPendingWork } from './clock';
import { killApp, reportConnection } from './device';
import './environment';
import { SIGN_IN_CODE } from './mockApi/userRoutes';
import { config, services } from './services';
import { EMAIL, launchGuestStore } from './stores';

type Role = Parameters<typeof screen.getByRole>[0];

/** Launches the app on the device's stored data, after killing any running app or store. */
export async function renderApp(): Promise<void> {
  await killApp();
  await renderAsync(<App services={services} config={config} />);
  await reportConnection();
}

export async function renderGuestApp(): Promise<void> {
  await launchGuestStore();
  await renderApp();
}

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });
export const getHeading = (name: string | RegExp) => screen.getByRole('heading', { name });

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPendingWork();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

/** React Navigation gives a tab the role "button" on iOS. */
export const openTab = (name: string) => pressControl(/^(tab|button)$/, name);

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPendingWork();
}

/** Returns the titles of the film cards or rows on screen, in order. */
export function getFilmTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: /, rated \d/ })
    .map(button => String(button.props.accessibilityLabel).replace(/,.*/, ''));
}

/** Presses the button `name`, and waits until the round that it starts accepts taps. */
export async function startRound(name: string): Promise<void> {
  await pressButton(name);
  await advanceTime(TAP_LOCK_MS);
}

/** Plays one gauntlet round per title. */
export async function chooseFilms(...titles: string[]): Promise<void> {
  for (const title of titles) {
    await pressButton(title);
    await advanceTime(TAP_LOCK_MS);
  }
}

/** Completes both steps, starting on the e-mail screen. */
export async function submitSignInForms(): Promise<void> {
  await enterText('E-mail', EMAIL);
  await pressButton('Send code');
  await enterText('6-digit code', SIGN_IN_CODE);
}

/** Presses the button `name`, and waits for the animation frame in which its sheet mounts. */
export async function openSheet(name: string | RegExp): Promise<void> {
  await pressButton(name);
  await advanceFrame();
}

export async function searchMood(query: string): Promise<void> {
  await enterText('Describe a mood', query);
  await pressButton('Search');
}
