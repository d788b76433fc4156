import { range } from 'lodash-es';
import { describe, expect, it } from 'vitest';

import { savedFilmCollection } from '../../src/saved-films/collection.js';
import { syncCollection } from '../../src/sync/service.js';
import { setUpTestServer } from '../support/server.js';
import {
  buildSavedFilmChange,
  insertFilmRange,
  LATER_TIME,
  syncSavedFilms,
} from '../support/sync.js';
import { createTestUser } from '../support/users.js';

const server = await setUpTestServer();
await insertFilmRange(server.pool, 5_002);

const buildChanges = (changeCount: number) =>
  range(1, changeCount + 1).map(filmId => buildSavedFilmChange({ filmId }));

async function createUserWithSaves(saveCount: number) {
  const user = await createTestUser(server);
  await syncCollection(server, savedFilmCollection, user.id, {
    cursor: 0,
    changes: buildChanges(saveCount),
  });
  return { user, cursor: saveCount };
}

it('rejects a request with more than 200 changes', async () => {
  const user = await createTestUser(server);

  const response = await user.api
    .post('/v1/saved-films/sync')
    .send({ cursor: 0, changes: buildChanges(201) });

  expect(response.body.error).toEqual({
    code: 'invalid_request',
    message: expect.stringMatching(/^body\.changes: .*200/),
  });
});

it('admits one of two concurrent saves at 4,999 saved films', async () => {
  const { user, cursor } = await createUserWithSaves(4_999);

  const responses = await Promise.all(
    [5_001, 5_002].map(filmId => syncSavedFilms(user, [{ filmId }], cursor)),
  );

  expect(responses.flatMap(response => response.rejections)).toHaveLength(1);
});

describe('at 5,000 saved films', () => {
  it('rejects another save', async () => {
    const { user, cursor } = await createUserWithSaves(5_000);

    const response = await syncSavedFilms(user, [{ filmId: 5_001 }], cursor);

    expect(response).toMatchObject({
      changes: [],
      rejections: [{ filmId: 5_001, code: 'limit_reached' }],
    });
  });

  it('responds to an edit with that row only', async () => {
    const { user, cursor } = await createUserWithSaves(5_000);

    const { changes } = await syncSavedFilms(user, [{ filmId: 1, watched: true }], cursor);

    expect(changes).toMatchObject([{ filmId: 1, watched: true }]);
  });

  it('accepts a save that arrives together with a deletion', async () => {
    const { user, cursor } = await createUserWithSaves(5_000);
    const changes = [
      { filmId: 5_001 },
      { filmId: 1, updatedAt: LATER_TIME, deletedAt: LATER_TIME },
    ];

    const { rejections } = await syncSavedFilms(user, changes, cursor);

    expect(rejections).toEqual([]);
  });
});
