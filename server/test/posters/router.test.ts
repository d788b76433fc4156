import path from 'node:path';

import express from 'express';
import request from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';

import type { CatalogFilm } from '../../dev/catalog/catalog.js';
import { startLoopbackServer } from '../../dev/loopback-server.js';
import { createPosterRouter } from '../../dev/posters/router.js';
import { buildCatalog, createTemporaryDirectory } from '../support/catalog.js';

async function requestPoster(posterUrl: string, film: Partial<CatalogFilm> = {}) {
  const app = express().use(createPosterRouter(buildCatalog([film])));
  const { url, close } = await startLoopbackServer(app);
  onTestFinished(close);
  return request(url).get(posterUrl);
}

/** Reads the IHDR chunk, which has a fixed offset in a PNG file. */
function getPngSize(body: unknown) {
  const png = z.instanceof(Buffer).parse(body);
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

describe('the poster router', () => {
  it('renders a 2:3 PNG of the requested width', async () => {
    const response = await requestPoster('/w342/1.png');

    expect(getPngSize(response.body)).toEqual({ width: 342, height: 513 });
  });

  it("draws the film's title", async () => {
    const firstResponse = await requestPoster('/w92/1.png', { title: 'Alien' });
    const secondResponse = await requestPoster('/w92/1.png', { title: 'Aliens' });

    expect(firstResponse.body).not.toEqual(secondResponse.body);
  });

  it.each(['Tom & <Jerry>', '弟弟', ''])('renders the title "%s"', async title => {
    const response = await requestPoster('/w92/1.png', { title });

    expect(response).toMatchObject({ status: 200, type: 'image/png' });
  });

  it("serves a film's poster file in place of a rendering", async () => {
    const directory = await createTemporaryDirectory({ '1.jpg': 'JPEG data' });
    const film = { posterPath: '/abc.jpg', posterFile: path.join(directory, '1.jpg') };

    const response = await requestPoster('/w342/abc.jpg', film);

    expect(response).toMatchObject({ type: 'image/jpeg', body: Buffer.from('JPEG data') });
  });

  it('lets a client cache a poster', async () => {
    const response = await requestPoster('/w92/1.png');

    expect(response.get('Cache-Control')).toBe('public, max-age=86400');
  });

  it.each(['/w342/2.png', '/w99999/1.png'])('answers 404 for %s', async posterUrl => {
    const response = await requestPoster(posterUrl);

    expect(response.status).toBe(404);
  });
});
