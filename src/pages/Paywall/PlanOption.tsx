import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';

import { SelectionMark } from '@/components/SelectionRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Product } from '@/services/types';
import { colors, radius, spacing } from '@/styles/theme';

import { formatBillingSummary, PLAN_TEXT } from './planText';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ product, isSelected, onPress }: PlanOptionProps) {
  const { name, period } = PLAN_TEXT[product.plan];
  const billingSummary = formatBillingSummary(product);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${product.displayPrice} a ${period}. ${billingSummary}`}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <SelectionMark role="radio" isSelected={isSelected} />
      <View style={tw`flex-1`}>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" color="secondaryText">
          {billingSummary}
        </Text>
      </View>
      <View style={tw`items-end`}>
        <Text variant="heading">{product.displayPrice}</Text>
        <Text variant="caption" color="secondaryText">{`/ ${period}`}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.accent },
});
