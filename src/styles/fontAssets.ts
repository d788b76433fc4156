import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';

import { fonts } from './theme';

export const fontAssets = {
  [fonts.display]: BebasNeue_400Regular,
  [fonts.regular]: DMSans_400Regular,
  [fonts.bold]: DMSans_700Bold,
  // The icon package would otherwise load it on first use, leaving the first frame's icons blank.
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};
