import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { SAFETY_GUIDES } from '../../services/faq/safetyGuides';
import { applyOpacity } from '../../styles/applyOpacity';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../styles/tokens';
import type { SafetyGuide } from '../../types/faq';
import { HAZARD_ICONS } from './faqIcons';
import { useFaqNavigation } from './useFaqNavigation';

function SafetyGuideTile({ guide }: { guide: SafetyGuide }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { openPage, isPageOpen } = useFaqNavigation();
  const page = { kind: 'guide', id: guide.id } as const;
  const tileStyle: ViewStyle = {
    flexBasis: fontScale > MAX_CONTROL_FONT_SCALE ? '100%' : '40%',
    backgroundColor: applyOpacity(colors.data, 0.12),
    borderColor: isPageOpen(page) ? colors.data : colors.background,
  };
  return (
    <Touchable
      label={`${guide.title}: ${guide.headline}`}
      onPress={() => openPage(page)}
      style={[styles.tile, tileStyle]}
    >
      <Icon icon={HAZARD_ICONS[guide.id]} color="data" size="lg" />
      <View>
        <AppText preset="bodyStrong">{guide.title}</AppText>
        <AppText preset="footnote" color="textSecondary">
          {guide.headline}
        </AppText>
      </View>
    </Touchable>
  );
}

export function SafetyGuideTiles(): ReactElement {
  return (
    <View style={styles.grid}>
      {SAFETY_GUIDES.map((guide) => (
        <SafetyGuideTile key={guide.id} guide={guide} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
});
