import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import tw from 'twrnc';

import { type ColorName, colors, radius } from '@/styles/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color: ColorName;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A label that stays legible over any poster. */
export function Badge({ label, color, icon, style }: BadgeProps) {
  return (
    <View style={[styles.badge, style]}>
      {icon && <Icon name={icon} color={color} size={13} />}
      <Text variant="captionBold" color={color} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: colors.scrim,
  },
});
