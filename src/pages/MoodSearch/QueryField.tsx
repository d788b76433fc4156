import { useNavigation } from '@react-navigation/native';
import { StyleSheet, TextInput, View } from 'react-native';
import tw from 'twrnc';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, fonts, radius, sizes, spacing } from '@/styles/theme';
import {
  getQueryLength,
  isQueryValid,
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
} from '@/utils/moodQuery';

function getLengthHint(length: number): string | null {
  if (length > MAX_QUERY_LENGTH) {
    return `Use at most ${MAX_QUERY_LENGTH} characters`;
  }
  return length > 0 && length < MIN_QUERY_LENGTH
    ? `Use at least ${MIN_QUERY_LENGTH} characters`
    : null;
}

interface QueryFieldProps {
  text: string;
  /** The free search is used up, so the field opens Paywall instead of the keyboard. */
  isLocked: boolean;
  isPending: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function QueryField({ text, isLocked, isPending, onChangeText, onSubmit }: QueryFieldProps) {
  const navigation = useNavigation();
  const length = getQueryLength(text);
  const canSubmit = isQueryValid(text) && !isPending;
  const hintColor = length > MAX_QUERY_LENGTH ? 'accentText' : 'secondaryText';
  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <View style={tw`flex-1`}>
          <TextInput
            aria-label="Describe a mood"
            placeholder="How do you want to feel?"
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.accentText}
            keyboardAppearance="dark"
            enterKeyHint="search"
            submitBehavior="submit"
            readOnly={isLocked}
            value={text}
            onChangeText={onChangeText}
            onSubmitEditing={onSubmit}
            style={styles.input}
          />
          {isLocked && (
            <Touchable
              aria-label="Get Pro to search again"
              onPress={() => navigation.navigate('Paywall')}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        {text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear"
            color="secondaryText"
            size={20}
            onPress={() => onChangeText('')}
          />
        )}
        <IconButton
          icon="arrow-right"
          label="Search"
          color={canSubmit ? 'text' : 'secondaryText'}
          disabled={!canSubmit}
          onPress={onSubmit}
          style={{ backgroundColor: canSubmit ? colors.accent : colors.outline }}
        />
      </View>
      <View style={tw`flex-row gap-2`}>
        <Text variant="caption" color={hintColor} aria-live="polite" style={tw`flex-1`}>
          {getLengthHint(length)}
        </Text>
        <Text variant="caption" color={hintColor}>{`${length} / ${MAX_QUERY_LENGTH}`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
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
