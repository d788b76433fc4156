import { DarkTheme, type Theme } from '@react-navigation/native';

import { colors } from './theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accentText,
    background: colors.background,
    card: colors.sheet,
    text: colors.text,
    border: colors.control,
    notification: colors.accent,
  },
};
