export interface SampleProvider {
  id: number;
  name: string;
}

/** TMDB's provider ids and names, in the order of `display_priority`. */
export const PROVIDERS = {
  netflix: { id: 8, name: 'Netflix' },
  primeVideo: { id: 9, name: 'Amazon Prime Video' },
  primeVideoInternational: { id: 119, name: 'Amazon Prime Video' },
  disneyPlus: { id: 337, name: 'Disney Plus' },
  hboMax: { id: 1899, name: 'HBO Max' },
  hulu: { id: 15, name: 'Hulu' },
  appleTvStore: { id: 2, name: 'Apple TV Store' },
  amazonVideo: { id: 10, name: 'Amazon Video' },
  googlePlay: { id: 3, name: 'Google Play Movies' },
  paramountPlus: { id: 531, name: 'Paramount Plus' },
  peacock: { id: 386, name: 'Peacock Premium' },
  canalPlus: { id: 381, name: 'Canal+' },
  crave: { id: 230, name: 'Crave' },
  stan: { id: 21, name: 'Stan' },
  wow: { id: 30, name: 'WOW' },
  bbcIplayer: { id: 38, name: 'BBC iPlayer' },
  arte: { id: 234, name: 'Arte' },
  joyn: { id: 304, name: 'Joyn' },
  sbsOnDemand: { id: 132, name: 'SBS On Demand' },
  mubi: { id: 11, name: 'MUBI' },
  tubi: { id: 73, name: 'Tubi TV' },
  hboMaxAmazonChannel: { id: 1825, name: 'HBO Max Amazon Channel' },
  netflixWithAds: { id: 1796, name: 'Netflix Standard with Ads' },
  primeVideoWithAds: { id: 2100, name: 'Amazon Prime Video with Ads' },
  peacockPlus: { id: 387, name: 'Peacock Premium Plus' },
} satisfies Record<string, SampleProvider>;

/** A streaming service, with the plan variants and channels that carry the same films. */
export type SampleService = Partial<Record<'flatrate' | 'free' | 'ads', SampleProvider[]>>;

const NETFLIX = { flatrate: [PROVIDERS.netflix, PROVIDERS.netflixWithAds] };
const PRIME_VIDEO = { flatrate: [PROVIDERS.primeVideo, PROVIDERS.primeVideoWithAds] };
const PRIME_VIDEO_INTERNATIONAL = { flatrate: [PROVIDERS.primeVideoInternational] };
const DISNEY_PLUS = { flatrate: [PROVIDERS.disneyPlus] };

/** Any other country, such as NZ, has no offers. */
export const SERVICES_BY_COUNTRY: Record<string, SampleService[]> = {
  US: [
    NETFLIX,
    PRIME_VIDEO,
    DISNEY_PLUS,
    { flatrate: [PROVIDERS.hboMax, PROVIDERS.hboMaxAmazonChannel] },
    { flatrate: [PROVIDERS.hulu] },
    { flatrate: [PROVIDERS.paramountPlus] },
    { flatrate: [PROVIDERS.peacock, PROVIDERS.peacockPlus] },
    { ads: [PROVIDERS.tubi] },
  ],
  GB: [
    NETFLIX,
    PRIME_VIDEO,
    DISNEY_PLUS,
    { flatrate: [PROVIDERS.mubi] },
    { free: [PROVIDERS.bbcIplayer] },
  ],
  DE: [NETFLIX, PRIME_VIDEO, DISNEY_PLUS, { flatrate: [PROVIDERS.wow] }, { ads: [PROVIDERS.joyn] }],
  FR: [
    NETFLIX,
    PRIME_VIDEO_INTERNATIONAL,
    DISNEY_PLUS,
    { flatrate: [PROVIDERS.canalPlus] },
    { free: [PROVIDERS.arte] },
  ],
  CA: [
    NETFLIX,
    PRIME_VIDEO_INTERNATIONAL,
    DISNEY_PLUS,
    { flatrate: [PROVIDERS.crave] },
    { ads: [PROVIDERS.tubi] },
  ],
  AU: [
    NETFLIX,
    PRIME_VIDEO_INTERNATIONAL,
    DISNEY_PLUS,
    { flatrate: [PROVIDERS.stan] },
    { ads: [PROVIDERS.sbsOnDemand] },
  ],
};
