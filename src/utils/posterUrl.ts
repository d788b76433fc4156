/** Every screen requests the same size, so one cached download serves them all offline. */
export function getPosterUrl(imageBaseUrl: string, posterPath: string): string {
  return `${imageBaseUrl}/w500${posterPath}`;
}
