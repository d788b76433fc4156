import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/styles/theme';

/** A virtualized list that fills a `Screen`. */
export function ScreenList<Item>(props: FlatListProps<Item>) {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={Separator}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  separator: { height: spacing.sm },
});
