import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import tw from 'twrnc';

import { colors, fonts, radius, sizes, spacing } from '@/styles/theme';

import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Drawn over the input. */
  overlay?: ReactNode;
  /** Shown at the end of the field. */
  action?: ReactNode;
}

export function SearchField({ label, overlay, action, ...inputProps }: SearchFieldProps) {
  return (
    <View style={styles.field}>
      <View style={tw`flex-1`}>
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accentText}
          keyboardAppearance="dark"
          enterKeyHint="search"
          {...inputProps}
          style={styles.input}
        />
        {overlay}
      </View>
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          color="secondaryText"
          size={20}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: 6,
    borderRadius: radius.card,
    backgroundColor: colors.control,
  },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
});
