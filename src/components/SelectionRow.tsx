import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface SelectionMarkProps {
  role: keyof typeof ICONS;
  isSelected: boolean;
}

export function SelectionMark({ role, isSelected }: SelectionMarkProps) {
  return isSelected ? (
    <Icon name={ICONS[role].selected} color="accent" size={24} />
  ) : (
    <Icon name={ICONS[role].unselected} color="secondaryText" size={24} />
  );
}

interface SelectionRowProps extends SelectionMarkProps {
  label: string;
  onPress: () => void;
}

export function SelectionRow({ label, role, isSelected, onPress }: SelectionRowProps) {
  return (
    <Card>
      <ListRow
        label={label}
        role={role}
        aria-checked={isSelected}
        accessory={<SelectionMark role={role} isSelected={isSelected} />}
        onPress={onPress}
      />
    </Card>
  );
}
