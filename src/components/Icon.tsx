import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import { type ColorName, colors } from '@/styles/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around an icon carries its label. */
export function Icon({ name, color = 'text', size = 22 }: IconProps) {
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
