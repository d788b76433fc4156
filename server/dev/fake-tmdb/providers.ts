import { OFFER_TYPES, type Catalog, type Offer } from '../catalog/catalog.js';

interface Provider extends Offer {
  /** The provider's rank in each country that it serves. */
  display_priorities: Record<string, number>;
}

/** Derives TMDB's list of providers from the offers in `catalog`. */
export function collectProviders(catalog: Catalog): Provider[] {
  const providersById = new Map<number, Provider>();
  for (const offersByCountry of catalog.offersByFilmId.values()) {
    for (const [country, offers] of Object.entries(offersByCountry)) {
      for (const offer of OFFER_TYPES.flatMap(type => offers[type] ?? [])) {
        const provider: Provider = providersById.get(offer.provider_id) ?? {
          ...offer,
          display_priorities: {},
        };
        provider.display_priorities[country] = Math.min(
          provider.display_priorities[country] ?? Infinity,
          offer.display_priority,
        );
        providersById.set(offer.provider_id, provider);
      }
    }
  }
  return [...providersById.values()];
}
