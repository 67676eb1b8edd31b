import { Icon } from '@app/components/Icon';
import { ListRow, type ListRowProps } from '@app/components/ListRow';

interface Props extends Omit<ListRowProps, 'role'> {
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow(props: Props) {
  return (
    <ListRow
      {...props}
      role="radio"
      accessory={
        props.isChecked ? (
          <Icon name="radiobox-marked" tone="primary" size={24} />
        ) : (
          <Icon name="radiobox-blank" size={24} />
        )
      }
    />
  );
}
