import { mapValues, pickBy, sortBy } from 'lodash-es';
import seedrandom from 'seedrandom';

import type { Offer, OffersByCountry } from './catalog.js';
import {
  PROVIDERS,
  SERVICES_BY_COUNTRY,
  type SampleProvider,
  type SampleService,
} from './sample-providers.js';

const SERVICES_PER_FILM = 2;

/** Fictitious offers, the same on every run: two streaming services and the stores, per country. */
export function createSampleOffers(filmId: number): OffersByCountry {
  return mapValues(SERVICES_BY_COUNTRY, (services, country) => {
    const getRandomNumber = seedrandom(`${filmId}/${country}`);
    const selectedServices = sortBy(services, () => getRandomNumber()).slice(0, SERVICES_PER_FILM);
    return {
      link: `https://www.themoviedb.org/movie/${filmId}/watch?locale=${country}`,
      ...groupOffersByType(selectedServices),
    };
  });
}

function groupOffersByType(services: SampleService[]): Record<string, Offer[]> {
  const offersByType = {
    flatrate: toOffers(services.flatMap(service => service.flatrate ?? [])),
    free: toOffers(services.flatMap(service => service.free ?? [])),
    ads: toOffers(services.flatMap(service => service.ads ?? [])),
    rent: toOffers([PROVIDERS.appleTvStore, PROVIDERS.amazonVideo]),
    buy: toOffers([PROVIDERS.appleTvStore, PROVIDERS.googlePlay]),
  };
  // TMDB omits a type without offers.
  return pickBy(offersByType, offers => offers.length > 0);
}

function toOffers(providers: SampleProvider[]): Offer[] {
  const offers = providers.map(provider => ({
    provider_id: provider.id,
    provider_name: provider.name,
    logo_path: `/provider-${provider.id}.png`,
    display_priority: Object.values(PROVIDERS).indexOf(provider),
  }));
  return sortBy(offers, 'display_priority');
}
