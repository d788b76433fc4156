import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import tw from 'twrnc';

import { type ColorName, colors, typography } from '@/styles/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  return (
    <PaperText
      {...props}
      style={[typography[variant], { color: colors[color] }, isCentered && tw`text-center`, style]}
    />
  );
}
