import { beforeAll, beforeEach, expect, it } from 'vitest';

import { withTransaction } from '../../src/db/transaction.js';
import { mergeGuestNightlySets } from '../../src/nightly-sets/guest-merge.js';
import type { Progress } from '../../src/nightly-sets/schemas.js';
import {
  buildLeftPicks,
  buildSetProgress,
  buildSpotlightGame,
  getSet,
  insertCandidates,
  sendProgress,
  TONIGHT,
} from '../support/nightly-sets.js';
import { setUpTestServer } from '../support/server.js';
import { createTestGuest, createTestUser, type TestUser } from '../support/users.js';

const server = await setUpTestServer();

let guest: TestUser;
let account: TestUser;

beforeAll(async () => {
  await insertCandidates(server.pool, TONIGHT, 30);
});

beforeEach(async () => {
  guest = await createTestGuest(server);
  account = await createTestUser(server);
});

function mergeGuest(): Promise<void> {
  return withTransaction(server.pool, client =>
    mergeGuestNightlySets(client, guest.id, account.id),
  );
}

async function decideSet(user: TestUser, overrides: Partial<Progress> = {}) {
  const set = await getSet(user);
  return sendProgress(
    user,
    buildSetProgress(set, { picks: buildLeftPicks(set.filmIds), ...overrides }),
  );
}

it('gives the account a night that only the guest has', async () => {
  const { films, createdAt } = await getSet(guest);
  server.clock.advanceTime({ hours: 1 });

  await mergeGuest();

  expect(await getSet(account)).toMatchObject({ userId: account.id, films, createdAt });
});

it("replaces the account's pending set with the guest's decided one", async () => {
  await getSet(account);
  const { films } = await decideSet(guest);

  await mergeGuest();

  expect(await getSet(account)).toMatchObject({ state: 'decided', films });
});

it("keeps the account's set when both are decided", async () => {
  const accountSet = await decideSet(account);
  await decideSet(guest);

  await mergeGuest();

  expect(await getSet(account)).toEqual(accountSet);
});

it("takes the guest's better Spotlight game", async () => {
  await decideSet(account, { spotlightRounds: buildSpotlightGame(1) });
  await decideSet(guest, { spotlightRounds: buildSpotlightGame(3) });

  await mergeGuest();

  expect((await getSet(account)).spotlightRounds).toMatchObject(buildSpotlightGame(3));
});
