import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { colors, radius, spacing } from '@/styles/theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <Searchbar
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.secondaryText}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.control,
  },
  input: { color: colors.text },
});
