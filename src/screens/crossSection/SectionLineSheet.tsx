import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import { savedLinesAtom, sectionLineAtom } from '../../hooks/atoms/sectionAtoms';
import { useServices } from '../../hooks/DependencyContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsUnlocked } from '../../hooks/useIsUnlocked';
import type { LineFields, LineFormValues } from '../../services/section/lineForm';
import { PRESET_LINES } from '../../services/section/presetLines';
import { ENDPOINT_LABELS, ENDPOINT_NAMES } from '../../services/section/sectionLine';
import { SPACING } from '../../styles/tokens';
import { useLineForm } from './useLineForm';
import { useSavedLineActions } from './useSavedLineActions';

interface LineFieldProps {
  control: Control<LineFormValues, unknown, LineFields>;
  name: keyof LineFormValues;
  label: string;
  hint?: string;
  placeholder?: string;
}

function LineField({ control, name, ...fieldProps }: LineFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        ref={ref}
        value={value}
        error={fieldState.error?.message}
        inputMode={name === 'name' ? 'text' : 'decimal'}
        autoCorrect={false}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </View>
  );
}

/** Names, saves and deletes the displayed line. Its coordinates can be typed instead of dragged. */
export function SectionLineSheet(): ReactElement {
  const navigation = useAppNavigation();
  const isUnlocked = useIsUnlocked();
  const { createUuid } = useServices();
  const { saveLine, deleteLine } = useSavedLineActions();
  // Saving and deleting change both atoms, but the sheet keeps its content while it closes.
  const [line] = useState(useAtomValue(sectionLineAtom));
  const [savedLines] = useState(useAtomValue(savedLinesAtom));
  const savedLine = savedLines.find(({ id }) => id === line.id);
  const otherLines = [...PRESET_LINES, ...savedLines.filter(({ id }) => id !== line.id)];
  const { control, handleSubmit, formState } = useLineForm(line, otherLines);
  const [id] = useState(() => savedLine?.id ?? createUuid());

  useEffect(() => {
    if (!isUnlocked) navigation.popTo('CrossSection');
  }, [isUnlocked, navigation]);

  function closeIfStored(isStored: boolean): void {
    if (isStored && navigation.isFocused()) navigation.goBack();
  }

  const submitForm = handleSubmit((fields) =>
    saveLine({ ...line, ...fields, id, preset: false }).then(closeIfStored),
  );

  return (
    <Sheet title={savedLine ? 'Edit line' : 'Save line'} closeLabel="Close">
      <Card>
        <View style={styles.row}>
          <LineField control={control} name="name" label="Name" placeholder="Under my town" />
        </View>
        {ENDPOINT_NAMES.map((endpointName) => (
          <View key={endpointName} style={styles.row}>
            <LineField
              control={control}
              name={`${endpointName}Lat`}
              label={`${ENDPOINT_LABELS[endpointName]} latitude`}
              hint="° N"
            />
            <LineField
              control={control}
              name={`${endpointName}Lon`}
              label={`${ENDPOINT_LABELS[endpointName]} longitude`}
              hint="° W"
            />
          </View>
        ))}
      </Card>
      <Button label="Save line" isBusy={formState.isSubmitting} onPress={() => void submitForm()} />
      {savedLine && (
        <Button
          label="Delete line"
          variant="destructive"
          onPress={() => void deleteLine(savedLine).then(closeIfStored)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  field: { flex: 1 },
});
