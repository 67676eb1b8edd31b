import { Icon } from '@app/components/Icon';
import { ListRow, type ListRowProps } from '@app/components/ListRow';

const ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface Props extends ListRowProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow(props: Props) {
  const icons = ICONS[props.role];
  return (
    <ListRow
      {...props}
      accessory={
        props.isChecked ? (
          <Icon name={icons.checked} tone="primary" size={24} />
        ) : (
          <Icon name={icons.unchecked} size={24} />
        )
      }
    />
  );
}
