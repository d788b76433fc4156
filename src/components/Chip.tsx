import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';

import { colors, radius, spacing } from '@/styles/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function Chip({ label, isChecked = false }: { label: string; isChecked?: boolean }) {
  return (
    <View style={styles.chip}>
      {isChecked && <Icon name="check" color="success" size={16} />}
      <Text variant="detail" style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.highlight,
  },
});
