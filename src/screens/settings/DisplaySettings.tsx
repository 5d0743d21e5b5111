import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { ListGroup } from '../../components/ui/ListGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SegmentedControl, type SegmentOption } from '../../components/ui/SegmentedControl';
import { useSaveSettings, useSettings } from '../../hooks/useSettings';
import { SPACING } from '../../styles/tokens';
import type { ThemePreference, Units } from '../../types/settings';

const UNIT_OPTIONS: SegmentOption<Units>[] = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
];

const THEME_OPTIONS: SegmentOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplaySettings(): ReactElement {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <>
      <SectionHeader title="Display" />
      <ListGroup>
        <View style={styles.row}>
          <AppText preset="bodyStrong">Units</AppText>
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={settings.units}
            onChange={(units) => void saveSettings({ units })}
            style={styles.control}
          />
        </View>
        <View style={styles.row}>
          <AppText preset="bodyStrong">Theme</AppText>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => void saveSettings({ theme })}
            style={styles.control}
          />
        </View>
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
  },
  control: { minWidth: 196 },
});
