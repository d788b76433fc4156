import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import tw from 'twrnc';

import { type ColorName, colors, fonts, typography } from '@/styles/theme';

/** Titles are large already, so they grow less than body text, as the system's own do. */
const MAX_DISPLAY_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const isDisplayText = typography[variant].fontFamily === fonts.display;
  return (
    <PaperText
      maxFontSizeMultiplier={isDisplayText ? MAX_DISPLAY_FONT_SCALE : undefined}
      {...props}
      style={[typography[variant], { color: colors[color] }, isCentered && tw`text-center`, style]}
    />
  );
}
