import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes, spacing } from '@/styles/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  label: string;
  icon?: IconName;
  color?: ColorName;
  /** Shown beside the label. */
  value?: string;
  /** Shown below the label. */
  description?: string;
  accessory?: ReactNode;
  /** Without it the row only displays. */
  onPress?: () => void;
}

export function ListRow({
  label,
  icon,
  color,
  value,
  description,
  accessory,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={color ?? 'secondaryText'} />}
      <View style={styles.texts}>
        <Text color={color} style={styles.label}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="detail" color="secondaryText">
            {value}
          </Text>
        )}
        {description !== undefined && (
          <Text variant="caption" color="secondaryText" style={styles.description}>
            {description}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
  if (!touchableProps.onPress) {
    return content;
  }
  return (
    <Touchable aria-label={value === undefined ? label : `${label}, ${value}`} {...touchableProps}>
      {content}
    </Touchable>
  );
}

/** A row that opens another screen or a sheet. */
export function LinkRow(props: ListRowProps) {
  return <ListRow {...props} accessory={<Icon name="chevron-right" color="secondaryText" />} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  // The value wraps below the label when large text leaves no room beside it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { maxWidth: '100%' },
  description: { width: '100%' },
});
