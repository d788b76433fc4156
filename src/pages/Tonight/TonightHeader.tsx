import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { sizes, spacing } from '@/styles/theme';

interface TonightHeaderProps {
  overline: ReactNode;
  title: string;
  blurb?: string;
}

export function TonightHeader({ overline, title, blurb }: TonightHeaderProps) {
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="label" color="accentText">
            {overline}
          </Text>
          <Text variant="screenTitle" role="heading">
            {title}
          </Text>
        </View>
        <IconButton
          icon="history"
          label="History"
          onPress={() => navigation.navigate('History')}
          style={styles.historyButton}
        />
      </View>
      {blurb !== undefined && (
        <Text variant="detail" color="secondaryText">
          {blurb}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', minHeight: sizes.touchTarget },
  titles: { flex: 1, gap: 2, paddingTop: spacing.md },
  historyButton: { alignItems: 'flex-end' },
});
