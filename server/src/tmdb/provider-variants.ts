/**
 * TMDB gives each plan and regional edition of a service its own provider id. Channels, such as
 * "HBO Max Amazon Channel", are separate subscriptions and must not be listed as variants.
 */
const SERVICES = [
  { id: 8, name: 'Netflix', variantIds: [175, 1796] },
  { id: 9, name: 'Prime Video', variantIds: [119, 613, 2100] },
  { id: 34, name: 'MGM+', variantIds: [] },
  { id: 39, name: 'NOW', variantIds: [591] },
  { id: 41, name: 'ITVX', variantIds: [2300] },
  { id: 63, name: 'Filmin', variantIds: [64] },
  { id: 73, name: 'Tubi', variantIds: [] },
  { id: 103, name: 'Channel 4', variantIds: [2311] },
  { id: 304, name: 'Joyn', variantIds: [421] },
  { id: 337, name: 'Disney+', variantIds: [122] },
  { id: 386, name: 'Peacock', variantIds: [387] },
  { id: 531, name: 'Paramount+', variantIds: [2303, 2304, 2616] },
  { id: 2241, name: 'Movistar Plus+', variantIds: [149] },
  { id: 2285, name: 'JustWatch TV', variantIds: [2785, 2791] },
];

const CHANNEL_NAME_PATTERN = /(Amazon|Apple TV|Roku Premium) Channel/i;
const CHANNEL_PRIORITY_OFFSET = 10_000;

const SERVICE_BY_PROVIDER_ID = new Map(
  SERVICES.flatMap(({ id, name, variantIds }) =>
    [id, ...variantIds].map(providerId => [providerId, { id, name }]),
  ),
);

/** Returns the id and display name that all plans of a TMDB provider share. */
export function getCanonicalProvider(provider: { provider_id: number; provider_name: string }) {
  const service = SERVICE_BY_PROVIDER_ID.get(provider.provider_id);
  return service ?? { id: provider.provider_id, name: provider.provider_name.trim() };
}

/** Ranks channels last. TMDB ranks many of them above the service that they resell. */
export function adjustDisplayPriority(providerName: string, displayPriority: number): number {
  return displayPriority + (CHANNEL_NAME_PATTERN.test(providerName) ? CHANNEL_PRIORITY_OFFSET : 0);
}
