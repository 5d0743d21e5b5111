import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { RadioMark } from './RadioMark';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<RadioMark isSelected={isSelected} />}
    />
  );
}
