import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/styles/theme';

import { Chip } from '../Chip';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ProviderGroupProps {
  label: 'Stream' | 'Rent' | 'Buy';
  /** The user's own services: listed first, with a check mark. */
  ownNames?: string[];
  names: string[];
  onPress: () => void;
}

export function ProviderGroup({ label, ownNames = [], names, onPress }: ProviderGroupProps) {
  const allNames = [...ownNames, ...names];
  if (allNames.length === 0) {
    return null;
  }
  return (
    <View style={styles.group}>
      <Text variant="detail" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <View style={styles.chips}>
        {allNames.map(name => {
          const isOwn = ownNames.includes(name);
          return (
            <Touchable
              key={name}
              role="link"
              aria-label={`${label} on ${name}${isOwn ? ', one of your services' : ''}`}
              onPress={onPress}
              style={styles.chipTarget}
            >
              <Chip label={name} isChecked={isOwn} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.md },
  label: { minWidth: 52, paddingTop: spacing.md },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  chipTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 2,
  },
});
