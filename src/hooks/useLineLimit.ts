import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns `lineCount`, or no limit under large text, where so few lines would hide most words. */
export function useLineLimit(lineCount: number): number | undefined {
  return useWindowDimensions().fontScale < LARGE_FONT_SCALE ? lineCount : undefined;
}
