import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';

import { type ColorName, spacing } from '@/styles/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Feature {
  icon: IconName;
  text: string;
}

export function FeatureList({
  features,
  iconColor,
}: {
  features: Feature[];
  iconColor: ColorName;
}) {
  return (
    <View style={styles.list}>
      {features.map(({ icon, text }) => (
        <View key={text} style={styles.feature}>
          <Icon name={icon} color={iconColor} size={24} />
          <Text style={tw`shrink`}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: spacing.md, paddingVertical: spacing.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
