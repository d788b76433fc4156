import { useWindowDimensions } from 'react-native';

const COMPACT_SCREEN_MAX_HEIGHT = 700;

/** True on phones so short that screens drop decoration to avoid scrolling. */
export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height <= COMPACT_SCREEN_MAX_HEIGHT;
}
