import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps {
  title: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({
  title,
  description,
  isSelected,
  onSelect,
}: RadioRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={title}
      description={description}
      trailing={isSelected && <Icon name="check" color="primary" />}
      onPress={onSelect}
    />
  );
}
