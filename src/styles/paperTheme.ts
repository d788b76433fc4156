import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accentText,
    onPrimary: colors.background,
    background: colors.background,
    surface: colors.card,
    surfaceVariant: colors.control,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    outline: colors.outline,
    error: colors.accentText,
    backdrop: colors.scrim,
    inverseSurface: colors.control,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accentText,
    elevation: { ...MD3DarkTheme.colors.elevation, level3: colors.card },
  },
};
