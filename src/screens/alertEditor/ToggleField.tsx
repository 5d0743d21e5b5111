import type { ReactElement } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { ListRow } from '../../components/ui/ListRow';
import { Toggle } from '../../components/ui/Toggle';
import type { AlertFormValues } from '../../services/alerts/rules/alertForm';

type ToggleName = FieldPathByValue<AlertFormValues, boolean>;

interface ToggleFieldProps {
  name: ToggleName;
  label: string;
  hint?: string;
}

export function ToggleField({ name, label, hint }: ToggleFieldProps): ReactElement {
  const { field } = useController<AlertFormValues, ToggleName>({ name });
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={<Toggle label={label} value={field.value} onChange={field.onChange} />}
    />
  );
}
