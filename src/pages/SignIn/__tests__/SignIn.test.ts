import { screen } from '@testing-library/react-native';

import { countRequests, EMAIL, failRequests, goOffline } from '@/testing';
import { enterText, getButton, pressButton, renderApp } from '@/testing/screens';

async function requestCode(email: string): Promise<void> {
  await enterText('E-mail', email);
  await pressButton('Send code');
}

beforeEach(async () => {
  await renderApp();
  await pressButton('Sign in');
});

describe('the e-mail step', () => {
  it('refuses a malformed address without a request', async () => {
    await requestCode('ann@example');

    expect(screen.getByText('Enter an e-mail address like you@example.com.')).toBeOnTheScreen();
    expect(countRequests('requestSignInCode')).toBe(0);
  });

  it('trims and lower-cases the address', async () => {
    await requestCode(' Ann@Example.com');

    expect(screen.getByText(/We sent a code to ann@example\.com/)).toBeOnTheScreen();
  });

  it.each([
    ['mail_unavailable', undefined, /We couldn't send the e-mail/],
    ['rate_limited', 600, 'Too many tries. Try again in 10 minutes.'],
    ['internal_error', undefined, 'Something went wrong. Please try again.'],
  ] as const)('explains the error %s', async (code, retryAfterSeconds, expectedMessage) => {
    failRequests('requestSignInCode', code, retryAfterSeconds);

    await requestCode(EMAIL);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the address when offline', async () => {
    await goOffline();

    await requestCode(EMAIL);

    expect(screen.getByText("You're offline. Connect and try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });
});

describe('the code step', () => {
  beforeEach(() => requestCode(EMAIL));

  it("offers the system's one-time-code autofill", () => {
    expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it('waits for all six digits', async () => {
    await enterText('6-digit code', '00800');

    expect(getButton('Sign in')).toBeDisabled();
    expect(countRequests('createSession')).toBe(0);
  });

  it('signs in with the digits of a pasted sentence', async () => {
    await enterText('6-digit code', 'Your code is 008 003');

    expect(getButton('Start')).toBeOnTheScreen();
  });

  it.each([
    ['invalid_code', undefined, /That code isn't right/],
    ['expired_code', undefined, 'That code has expired. Send a new one.'],
    ['too_many_attempts', undefined, 'Too many wrong codes. Send a new one.'],
    ['too_many_attempts', 7_200, 'Too many wrong codes. Try again in 2 hours.'],
  ] as const)(
    'explains %s with Retry-After %s',
    async (code, retryAfterSeconds, expectedMessage) => {
      failRequests('createSession', code, retryAfterSeconds);

      await enterText('6-digit code', '123456');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('empties the field when it sends a new code', async () => {
    await enterText('6-digit code', '123456');

    await pressButton('Send a new code');

    expect(countRequests('requestSignInCode')).toBe(2);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });
});
