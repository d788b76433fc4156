import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';

import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, spacing } from '@/styles/theme';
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
  const lengthHint = getLengthHint(length);
  useAnnouncement(lengthHint);
  return (
    <>
      <SearchField
        label="Describe a mood"
        placeholder="How do you want to feel?"
        submitBehavior="submit"
        readOnly={isLocked}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        overlay={
          isLocked && (
            <Touchable
              aria-label="Get Pro to search again"
              onPress={() => navigation.navigate('Paywall')}
              style={StyleSheet.absoluteFill}
            />
          )
        }
        action={
          <IconButton
            icon="arrow-right"
            label="Search"
            color={canSubmit ? 'text' : 'secondaryText'}
            disabled={!canSubmit}
            onPress={onSubmit}
            style={{ backgroundColor: canSubmit ? colors.accent : colors.outline }}
          />
        }
      />
      <View style={styles.hints}>
        <Text variant="caption" color={hintColor} style={tw`flex-1`}>
          {lengthHint}
        </Text>
        <Text variant="caption" color={hintColor}>{`${length} / ${MAX_QUERY_LENGTH}`}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hints: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
