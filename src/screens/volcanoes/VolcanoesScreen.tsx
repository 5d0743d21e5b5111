import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TabHeader } from '../../components/ui/TabHeader';
import { useIsLargeScreen } from '../../hooks/useIsLargeScreen';
import type { TabParameters } from '../../types/navigation';
import { CamsSection } from './CamsSection';
import { NewsSection } from './NewsSection';
import { StatusSection } from './StatusSection';
import { TiltSection } from './tilt/TiltSection';

const SECTIONS = [
  { value: 'status', label: 'Status', Content: StatusSection },
  { value: 'cams', label: 'Cams', Content: CamsSection },
  { value: 'tilt', label: 'Tilt', Content: TiltSection },
  { value: 'news', label: 'News', Content: NewsSection },
];

export function VolcanoesScreen(): ReactElement {
  const navigation = useNavigation<BottomTabNavigationProp<TabParameters, 'Volcanoes'>>();
  const { params } = useRoute<RouteProp<TabParameters, 'Volcanoes'>>();
  const isLargeScreen = useIsLargeScreen();
  const { value, Content } =
    SECTIONS.find((section) => section.value === params?.section) ?? SECTIONS[0];
  const control = (
    <SegmentedControl
      label="Section"
      options={SECTIONS}
      value={value}
      onChange={(section) => navigation.setParams({ section })}
      style={isLargeScreen && styles.inlineControl}
    />
  );
  return (
    <Screen
      header={
        <>
          <TabHeader title="Volcanoes" action={isLargeScreen && control} />
          {!isLargeScreen && control}
        </>
      }
    >
      <Content />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inlineControl: { width: '50%', minWidth: 280 },
});
