import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height that the tab bar, or otherwise the home bar, covers. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(TabBarLayoutContext)?.height;
  const { bottom } = useSafeAreaInsets();
  return tabBarHeight ?? bottom;
}
