import { http, HttpResponse } from 'msw';

import { api } from '@/api/generated';
import type { AppStore } from '@/store/createAppStore';
import {
  advanceTime,
  config,
  failRequests,
  FILMS,
  holdResponses,
  launchAccountStore,
} from '@/testing';
import { server } from '@/testing/mockApi/server';

let store: AppStore;

beforeEach(async () => {
  store = await launchAccountStore();
});

afterEach(() => server.resetHandlers());

const requestFilm = () => store.dispatch(api.endpoints.getFilm.initiate({ tmdbId: 1 }));

it("reports an error's code, status and Retry-After", async () => {
  failRequests('getFilm', 'rate_limited', 90);

  const { error } = await requestFilm();

  expect(error).toEqual({ code: 'rate_limited', status: 429, retryAfterSeconds: 90 });
});

it('accepts a response that arrives just within 10 seconds', async () => {
  const releaseResponses = holdResponses('getFilm');
  const request = requestFilm();

  await advanceTime(9_999);
  await releaseResponses();

  expect((await request).data).toEqual(FILMS.fargo);
});

it('reports a request as offline after 10 seconds', async () => {
  holdResponses('getFilm');
  const request = requestFilm();

  await advanceTime(10_000);

  expect((await request).error).toEqual({ code: 'offline', status: null });
});

it.each([200, 401, 502])("reports a proxy's HTML page with status %d as offline", async status => {
  server.use(
    http.get(`${config.apiUrl}/*`, () => HttpResponse.html('<h1>Log in</h1>', { status })),
  );

  const { error } = await requestFilm();

  expect(error).toEqual({ code: 'offline', status: null });
});
