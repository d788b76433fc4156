import fc from 'fast-check';
import { get, isEmpty, isObject, set } from 'lodash-es';
import { describe, expect, it } from 'vitest';

import type { Route } from '../../src/http/route.js';
import { routes } from '../../src/route-table.js';
import { getExampleRequest, insertExampleFilms, sendRequest } from '../support/example-requests.js';
import { setUpTestServer } from '../support/server.js';
import { createTestProUser, type TestUser } from '../support/users.js';

const SEED = 20270108;
const BOUNDARY_TEXTS = [
  ' ',
  'text with a \0 character',
  'text with a lone \ud800 surrogate',
  "'; DROP TABLE users; --",
  '%',
  '__proto__',
  '2147483648',
  '0000-01-01',
  '2027-02-31',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999Z',
  'x'.repeat(5_000),
];
const BOUNDARY_VALUES = [
  ...BOUNDARY_TEXTS,
  '',
  -1,
  0,
  1.5,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  null,
  [],
  undefined,
];

const server = await setUpTestServer();
await insertExampleFilms(server.pool);

/** Lists the path of every nested value, such as `body.changes.0.filmId`. */
function listFieldPaths(value: unknown, parentPath: string): string[] {
  return Object.entries(isObject(value) ? value : {}).flatMap(([key, child]) => [
    `${parentPath}.${key}`,
    ...listFieldPaths(child, `${parentPath}.${key}`),
  ]);
}

function sendWithField(user: TestUser, route: Route, fieldPath: string, value: unknown) {
  // A URL can carry only well-formed text.
  const fieldValue = fieldPath.startsWith('body.') ? value : toUrlText(value);
  return sendRequest(user.api, route, set(getExampleRequest(route), fieldPath, fieldValue));
}

function toUrlText(value: unknown): string {
  return (typeof value === 'string' ? value : JSON.stringify(value ?? null)).toWellFormed();
}

describe.each(routes.filter(route => !isEmpty(route.request)))('$operationId', route => {
  const example = getExampleRequest(route);
  const fieldPaths = Object.entries(example).flatMap(([location, fields]) =>
    listFieldPaths(fields, location),
  );
  const scalarPaths = fieldPaths.filter(fieldPath => !isObject(get(example, fieldPath)));

  it('names the field that has the wrong type', async () => {
    const user = await createTestProUser(server);
    const nonScalar = fc.oneof(
      fc.array(fc.jsonValue()),
      fc.dictionary(fc.string(), fc.jsonValue()),
    );

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...scalarPaths), nonScalar, async (fieldPath, value) => {
        const response = await sendWithField(user, route, fieldPath, value);

        expect(response.status).toBe(400);
        expect(response.body.error.message).toContain(fieldPath);
      }),
      { seed: SEED, numRuns: 30 },
    );
  });

  it('never responds with 500, whatever a field contains', async () => {
    const user = await createTestProUser(server);
    const anyValue = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.integer());
    const examples = scalarPaths.flatMap(fieldPath =>
      BOUNDARY_VALUES.map((value): [string, unknown] => [fieldPath, value]),
    );

    await fc.assert(
      fc.asyncProperty<[string, unknown]>(
        fc.constantFrom(...fieldPaths),
        anyValue,
        async (fieldPath, value) => {
          const response = await sendWithField(user, route, fieldPath, value);

          expect(response.status).not.toBe(500);
          expect(response.body.error?.code).not.toBe('database_unavailable');
        },
      ),
      { seed: SEED, examples, numRuns: examples.length + 50 },
    );
  });
});

describe.each(routes.filter(route => route.request.body))('the body of $operationId', route => {
  async function sendBody(bodyText: string) {
    const user = await createTestProUser(server);
    const request = { ...getExampleRequest(route), body: undefined };
    return sendRequest(user.api, route, request).type('json').send(bodyText);
  }

  it.each(['{"a":', 'null', '[]'])('is refused when it is %j', async bodyText => {
    const response = await sendBody(bodyText);

    expect(response.body.error).toEqual({
      code: 'invalid_request',
      message: expect.stringMatching(/^body: /),
    });
  });

  it('is refused above 100 kB', async () => {
    const response = await sendBody(JSON.stringify({ padding: 'x'.repeat(110_000) }));

    expect(response).toMatchObject({
      status: 413,
      body: { error: { code: 'payload_too_large', message: 'body: larger than 100kb' } },
    });
  });
});
