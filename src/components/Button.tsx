import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import tw from 'twrnc';

import { colors, radius, sizes, spacing } from '@/styles/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantStyles;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const color = variant === 'link' ? 'accentText' : 'text';
  const isLarge = variant === 'primary' || variant === 'secondary';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, variantStyles[variant], isDisabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} size={18} />}
      {!isLoading && icon && <Icon name={icon} color={color} size={20} />}
      <Text variant={isLarge ? 'bodyBold' : 'label'} color={color} isCentered style={tw`shrink`}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  disabled: { opacity: 0.4 },
});

const variantStyles = StyleSheet.create({
  primary: { minHeight: sizes.control, backgroundColor: colors.accent },
  secondary: { minHeight: sizes.control, backgroundColor: colors.control },
  pill: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  text: {},
  link: {},
});
