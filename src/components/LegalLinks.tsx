import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/styles/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const LEGAL_PAGES = ['Terms', 'Privacy'] as const;

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map(page => (
        <Touchable
          key={page}
          role="link"
          onPress={() => navigation.navigate(page)}
          style={styles.link}
        >
          <Text variant="caption" color="secondaryText" style={styles.label}>
            {page}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  label: { textDecorationLine: 'underline' },
});
