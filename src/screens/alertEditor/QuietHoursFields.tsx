import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { ListGroup } from '../../components/ui/ListGroup';
import { useDeviceComponents, useServices } from '../../hooks/DependencyContext';
import { isQuakeRuleType, type AlertFormValues } from '../../services/alerts/rules/alertForm';
import { formatTimeZone, QUIET_OVERRIDE_MAGNITUDE } from '../../services/alerts/rules/quietHours';
import { formatMagnitude } from '../../services/formatting/formatQuake';
import { formatHst } from '../../services/formatting/formatTime';
import { convertFromHst } from '../../services/time/hawaiiTime';
import { SPACING } from '../../styles/tokens';
import { FieldError } from './FieldError';
import { ToggleField } from './ToggleField';

type ClockFieldName = 'quietStart' | 'quietEnd';

/** A clock time has no date or zone, so the picker gets a fixed date in a zone with no DST. */
function ClockField({ name, label }: { name: ClockFieldName; label: string }): ReactElement {
  const { DateTimePicker } = useDeviceComponents();
  const { field } = useController<AlertFormValues, ClockFieldName>({
    name,
    rules: { deps: 'quietEnd' },
  });
  return (
    <DateTimePicker
      label={label}
      mode="time"
      timeZone="Pacific/Honolulu"
      value={convertFromHst(`2020-01-01T${field.value}`)}
      onChange={(time) => field.onChange(formatHst(time, 'HH:mm'))}
    />
  );
}

export function QuietHoursFields(): ReactElement {
  const { getTimeZone } = useServices();
  const { control } = useFormContext<AlertFormValues>();
  const { errors } = useFormState({ control });
  const [type, hasQuietHours] = useWatch({ control, name: ['type', 'hasQuietHours'] });
  return (
    <ListGroup>
      <ToggleField
        name="hasQuietHours"
        label="Quiet hours"
        hint="Alerts are listed but don’t notify"
      />
      {hasQuietHours && (
        <View style={styles.times}>
          <View style={styles.pickers}>
            <AppText color="textSecondary" style={styles.label}>
              From
            </AppText>
            <View style={styles.pickers}>
              <ClockField name="quietStart" label="Quiet hours start" />
              <AppText color="textSecondary">to</AppText>
              <ClockField name="quietEnd" label="Quiet hours end" />
            </View>
          </View>
          <AppText preset="footnote" color="textTertiary" align="right">
            {formatTimeZone(getTimeZone())} time, this device’s time zone
          </AppText>
          <FieldError message={errors.quietEnd?.message} />
        </View>
      )}
      {hasQuietHours && isQuakeRuleType(type) && (
        <ToggleField
          name="hasQuietOverride"
          label={`Still alert me for M${formatMagnitude(QUIET_OVERRIDE_MAGNITUDE)} or more`}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  times: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  pickers: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  label: { flexGrow: 1 },
});
