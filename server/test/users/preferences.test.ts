import { expect, it } from 'vitest';

import { setUpTestServer } from '../support/server.js';
import { createTestGuest, createTestUser } from '../support/users.js';

const server = await setUpTestServer();

it('stores every preference', async () => {
  const user = await createTestUser(server);
  const preferences = {
    country: 'GB',
    reminderOn: true,
    reminderTime: '20:30',
    subscribedProviderIds: [8, 9],
    maxRuntimeMinutes: 120,
    maxCertification: 'PG',
  };

  await user.api.patch('/v1/me').send(preferences).expect(200);

  const response = await user.api.get('/v1/me');
  expect(response.body).toMatchObject(preferences);
});

it('keeps the preferences that a request omits', async () => {
  const user = await createTestUser(server, { maxRuntimeMinutes: 90 });

  const response = await user.api.patch('/v1/me').send({ country: 'GB' });

  expect(response.body.maxRuntimeMinutes).toBe(90);
});

it('clears a filter that is set to null', async () => {
  const user = await createTestUser(server, { maxRuntimeMinutes: 90 });

  const response = await user.api.patch('/v1/me').send({ maxRuntimeMinutes: null });

  expect(response.body.maxRuntimeMinutes).toBeNull();
});

it('keeps concurrent changes to different preferences', async () => {
  const user = await createTestUser(server);
  const updates = [{ country: 'GB' }, { reminderOn: true }, { reminderTime: '21:00' }];

  await Promise.all(updates.map(update => user.api.patch('/v1/me').send(update)));

  const response = await user.api.get('/v1/me');
  expect(response.body).toMatchObject({ country: 'GB', reminderOn: true, reminderTime: '21:00' });
});

it('removes duplicate provider ids', async () => {
  const user = await createTestUser(server);

  const response = await user.api.patch('/v1/me').send({ subscribedProviderIds: [8, 9, 8] });

  expect(response.body.subscribedProviderIds).toEqual([8, 9]);
});

it('ignores id and email in the request body', async () => {
  const guest = await createTestGuest(server);
  const otherUser = await createTestUser(server);

  const response = await guest.api
    .patch('/v1/me')
    .send({ id: otherUser.id, email: 'ann@example.com' });

  expect(response.body).toMatchObject({ id: guest.id, email: null });
});

it.each([
  ['country', '419'],
  ['reminderTime', '24:00'],
  ['maxRuntimeMinutes', 100],
  ['maxCertification', 'R'],
])('rejects %s %j', async (field, value) => {
  const user = await createTestUser(server);

  const response = await user.api.patch('/v1/me').send({ [field]: value });

  expect(response.body.error).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(`body.${field}`),
  });
});
