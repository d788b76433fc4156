import { sortBy, uniqBy } from 'lodash-es';
import { z } from 'zod';

import { adjustDisplayPriority, getCanonicalProvider } from './provider-variants.js';
import type { CountryOffers, CountryProvider } from './types.js';

const providerSchema = z.object({ provider_id: z.int32(), provider_name: z.string() });

const offersSchema = z.array(providerSchema.extend({ display_priority: z.number() })).default([]);

const countryOffersSchema = z.object({
  // The app opens this link, so no other scheme may get through.
  link: z.url({ protocol: /^https$/ }),
  flatrate: offersSchema,
  free: offersSchema,
  ads: offersSchema,
  rent: offersSchema,
  buy: offersSchema,
});

/** TMDB's watch page, for a country that its response does not list. */
export function buildWatchLink(tmdbId: number, country: string): string {
  return `https://www.themoviedb.org/movie/${tmdbId}/watch?locale=${country}`;
}

function mergeVariants(offers: z.infer<typeof offersSchema>) {
  const sortedOffers = sortBy(offers, offer =>
    adjustDisplayPriority(offer.provider_name, offer.display_priority),
  );
  return uniqBy(sortedOffers.map(getCanonicalProvider), 'name');
}

function mapCountryOffers(
  country: string,
  offers: z.infer<typeof countryOffersSchema>,
): CountryOffers {
  const streamProviders = mergeVariants([...offers.flatrate, ...offers.free, ...offers.ads]);
  return {
    country,
    stream: streamProviders.map(provider => provider.name),
    streamProviderIds: streamProviders.map(provider => provider.id),
    rent: mergeVariants(offers.rent).map(provider => provider.name),
    buy: mergeVariants(offers.buy).map(provider => provider.name),
    link: offers.link,
  };
}

export const filmOffersResponseSchema = z
  .object({ results: z.record(z.string(), countryOffersSchema) })
  .transform(({ results }) =>
    Object.entries(results).map(([country, offers]) => mapCountryOffers(country, offers)),
  );

const listedProviderSchema = providerSchema.extend({
  display_priorities: z.record(z.string(), z.int32()),
});

export const providersResponseSchema = z
  .object({ results: z.array(listedProviderSchema).nonempty() })
  .transform(({ results }): CountryProvider[] => {
    const providers = results.flatMap(provider =>
      Object.entries(provider.display_priorities).map(([country, displayPriority]) => ({
        ...getCanonicalProvider(provider),
        country,
        displayPriority: adjustDisplayPriority(provider.provider_name, displayPriority),
      })),
    );
    // Sorting first gives a service the priority of its most popular plan.
    return uniqBy(sortBy(providers, 'displayPriority'), ({ country, id }) => `${country}:${id}`);
  });
