import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/styles/theme';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so its touch target and its label are the switch's. */
export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      icon={icon}
      label={label}
      onPress={() => onChange(!isOn)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} color={colors.accent} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
