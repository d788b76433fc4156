import { describe, expect, it, onTestFinished } from 'vitest';

import { findTablesContaining } from '../support/database.js';
import { DECIDED_PROGRESS, insertExampleFilms } from '../support/example-requests.js';
import { setUpTestServer } from '../support/server.js';
import { requestCode, signIn, submitCode } from '../support/sign-in.js';
import {
  EARLIER_TIME,
  getFilmIds,
  LATER_TIME,
  syncSavedFilms,
  syncSeenFilms,
} from '../support/sync.js';
import { createTestGuest, createTestUser } from '../support/users.js';

const NEW_EMAIL = 'ann@example.com';
const server = await setUpTestServer();
await insertExampleFilms(server.pool);

async function createGuestAndAccount() {
  return {
    guest: await createTestGuest(server, { country: 'NZ' }),
    account: await createTestUser(server, { country: 'GB' }),
  };
}

describe('a guest who signs in with a new address', () => {
  it('becomes the account', async () => {
    const guest = await createTestGuest(server, { country: 'NZ' });

    const user = await signIn(server, NEW_EMAIL, guest.token);

    expect(user).toMatchObject({ id: guest.id, email: NEW_EMAIL, country: 'NZ' });
  });

  it('can no longer use the guest token', async () => {
    const guest = await createTestGuest(server);

    await signIn(server, NEW_EMAIL, guest.token);

    const response = await guest.api.get('/v1/me');
    expect(response.body.error.code).toBe('unauthorized');
  });
});

describe('a guest who signs in to an existing account', () => {
  it('gets both saved lists', async () => {
    const { guest, account } = await createGuestAndAccount();
    await syncSavedFilms(guest, [{ filmId: 1 }]);
    await syncSavedFilms(account, [{ filmId: 2 }]);

    const user = await signIn(server, account.email, guest.token);

    expect(getFilmIds(await syncSavedFilms(user))).toEqual([1, 2]);
  });

  it('gets both seen lists', async () => {
    const { guest, account } = await createGuestAndAccount();
    await syncSeenFilms(guest, [{ filmId: 1 }]);
    await syncSeenFilms(account, [{ filmId: 2 }]);

    const user = await signIn(server, account.email, guest.token);

    expect(getFilmIds(await syncSeenFilms(user))).toEqual([1, 2]);
  });

  it('keeps the newer version of each film that both saved', async () => {
    const { guest, account } = await createGuestAndAccount();
    await syncSavedFilms(account, [{ filmId: 1 }, { filmId: 2 }]);
    await syncSavedFilms(guest, [
      { filmId: 1, watched: true, updatedAt: EARLIER_TIME },
      { filmId: 2, watched: true, updatedAt: LATER_TIME },
    ]);

    const user = await signIn(server, account.email, guest.token);

    const { changes } = await syncSavedFilms(user);
    expect(changes).toMatchObject([
      { filmId: 1, watched: false },
      { filmId: 2, watched: true },
    ]);
  });

  it("delivers the guest's saves to a device whose cursor is current", async () => {
    const { guest, account } = await createGuestAndAccount();
    await syncSavedFilms(guest, [{ filmId: 1 }]);
    const { cursor } = await syncSavedFilms(account, [{ filmId: 2 }, { filmId: 3 }]);

    await signIn(server, account.email, guest.token);

    expect(getFilmIds(await syncSavedFilms(account, [], cursor))).toEqual([1]);
  });

  it("keeps the guest's decided night", async () => {
    const { guest, account } = await createGuestAndAccount();
    await account.api.put('/v1/nightly-sets/2027-01-08').expect(200);
    await guest.api.put('/v1/nightly-sets/2027-01-08/progress').send(DECIDED_PROGRESS).expect(200);

    const user = await signIn(server, account.email, guest.token);

    const response = await user.api.put('/v1/nightly-sets/2027-01-08');
    expect(response.body).toMatchObject({ state: 'decided', filmIds: DECIDED_PROGRESS.filmIds });
  });

  it("gets the account's preferences", async () => {
    const { guest, account } = await createGuestAndAccount();

    const user = await signIn(server, account.email, guest.token);

    expect(user.country).toBe(account.country);
  });

  it('leaves no row about the guest', async () => {
    const { guest, account } = await createGuestAndAccount();
    await syncSavedFilms(guest, [{ filmId: 1 }]);

    await signIn(server, account.email, guest.token);

    expect(await findTablesContaining(server.pool, [guest.id])).toEqual([]);
  });

  it('is not told account_deleted on the guest token, which would wipe the phone', async () => {
    const { guest, account } = await createGuestAndAccount();

    await signIn(server, account.email, guest.token);

    const response = await guest.api.get('/v1/me');
    expect(response.body.error.code).toBe('unauthorized');
  });

  it('changes neither list when the merge fails partway', async () => {
    const { guest, account } = await createGuestAndAccount();
    await syncSavedFilms(guest, [{ filmId: 1 }]);
    await syncSeenFilms(guest, [{ filmId: 2 }]);
    await server.pool.query('ALTER TABLE seen_films ADD CONSTRAINT fault CHECK (false) NOT VALID');
    onTestFinished(async () => {
      await server.pool.query('ALTER TABLE seen_films DROP CONSTRAINT fault');
    });

    await submitCode(server, account.email, await requestCode(server, account.email), guest.token);

    expect(getFilmIds(await syncSavedFilms(guest))).toEqual([1]);
    expect(getFilmIds(await syncSavedFilms(account))).toEqual([]);
  });
});

describe('signing in with a token that is not a guest token', () => {
  it('ignores an invalid token', async () => {
    const user = await signIn(server, NEW_EMAIL, 'invalid');

    expect(user.email).toBe(NEW_EMAIL);
  });

  it("does not take over another account's data", async () => {
    const otherAccount = await createTestUser(server);
    await syncSavedFilms(otherAccount, [{ filmId: 1 }]);

    const user = await signIn(server, NEW_EMAIL, otherAccount.token);

    expect(getFilmIds(await syncSavedFilms(user))).toEqual([]);
    expect(getFilmIds(await syncSavedFilms(otherAccount))).toEqual([1]);
  });
});
