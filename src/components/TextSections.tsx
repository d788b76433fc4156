import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/theme';

import { Text } from './Text';

export interface TextSection {
  heading: string;
  body: string;
}

export function TextSections({ sections }: { sections: TextSection[] }) {
  return sections.map(({ heading, body }) => (
    <View key={heading} style={styles.section}>
      <Text variant="heading" role="heading">
        {heading}
      </Text>
      <Text color="secondaryText">{body}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingVertical: spacing.xs },
});
