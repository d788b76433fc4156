import { describe, expect, it } from 'vitest';

import {
  filmOffersResponseSchema,
  providersResponseSchema,
} from '../../src/tmdb/watch-providers.js';
import { buildOffer, buildOffersResponse } from '../support/tmdb-stub.js';

const parseOffers = (offersByType: object) =>
  filmOffersResponseSchema.parse(buildOffersResponse('US', offersByType))[0];

describe("a film's offers", () => {
  it('lists subscription, free and ad-supported offers under stream, most popular first', () => {
    const offers = parseOffers({
      flatrate: [buildOffer(11, 'MUBI', 3)],
      free: [buildOffer(191, 'Kanopy', 2)],
      ads: [buildOffer(538, 'Plex', 1)],
    });

    expect(offers?.stream).toEqual(['Plex', 'Kanopy', 'MUBI']);
  });

  it('lists the plans of a service once', () => {
    const offers = parseOffers({
      flatrate: [
        buildOffer(8, 'Netflix'),
        buildOffer(1796, 'Netflix Standard with Ads'),
        buildOffer(9, 'Amazon Prime Video'),
        buildOffer(2100, 'Amazon Prime Video with Ads'),
      ],
    });

    expect(offers).toMatchObject({ stream: ['Netflix', 'Prime Video'], streamProviderIds: [8, 9] });
  });

  it('does not count a channel as its host service', () => {
    const offers = parseOffers({ flatrate: [buildOffer(1825, 'HBO Max Amazon Channel')] });

    expect(offers?.streamProviderIds).toEqual([1825]);
  });

  it('lists a service before its channels', () => {
    const offers = parseOffers({
      flatrate: [buildOffer(1825, 'HBO Max Amazon Channel', 1), buildOffer(1899, 'HBO Max', 2)],
    });

    expect(offers?.stream).toEqual(['HBO Max', 'HBO Max Amazon Channel']);
  });

  it('rejects a link that is not HTTPS', () => {
    expect(() => parseOffers({ link: 'tel:123' })).toThrow('link');
  });
});

describe('the provider list', () => {
  it('gives a service the priority of its most popular plan in each country', () => {
    const results = [
      { ...buildOffer(337, 'Disney Plus'), display_priorities: { US: 4, GB: 9 } },
      { ...buildOffer(122, 'Disney+'), display_priorities: { GB: 5 } },
    ];

    expect(providersResponseSchema.parse({ results })).toEqual([
      { country: 'US', id: 337, name: 'Disney+', displayPriority: 4 },
      { country: 'GB', id: 337, name: 'Disney+', displayPriority: 5 },
    ]);
  });
});
