import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '@/styles/theme';

import { ListRow, type ListRowProps } from './ListRow';
import { useModalRegistration } from './ModalHost';
import { Text } from './Text';

export type Choice = ListRowProps & { onPress: () => void };

interface ChoiceSheetProps {
  title: string;
  choices: Choice[];
  onDismiss: () => void;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      accessibilityLabel="Close"
    />
  );
}

/** A bottom sheet of short choices. It is mounted only while open, and closes after a choice. */
export function ChoiceSheet({ title, choices, onDismiss }: ChoiceSheetProps) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const hasChosen = useRef(false);
  const [isOpen, setIsOpen] = useState(true);
  useModalRegistration(isOpen);

  useEffect(() => {
    sheetRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function selectChoice(choice: Choice): void {
    // A closing sheet's rows stay tappable and are not rendered again, so the guard is a ref.
    if (!hasChosen.current) {
      hasChosen.current = true;
      setIsOpen(false);
      sheetRef.current?.dismiss();
      choice.onPress();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={onDismiss}
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      // By default VoiceOver treats the whole sheet as one element and cannot reach the rows.
      accessible={false}
    >
      <BottomSheetScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {choices.map(choice => (
          <ListRow key={choice.label} {...choice} onPress={() => selectChoice(choice)} />
        ))}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radius.sheet, backgroundColor: colors.sheet },
  handle: { backgroundColor: colors.secondaryText },
  content: { paddingHorizontal: spacing.sm },
  title: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
