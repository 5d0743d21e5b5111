import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { SAFETY_GUIDES } from '../../services/faq/safetyGuides';
import { applyOpacity } from '../../styles/applyOpacity';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../styles/tokens';
import { HAZARD_ICONS } from './faqIcons';
import { useOpenFaqPage } from './useOpenFaqPage';

export function SafetyGuideTiles(): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const openPage = useOpenFaqPage();
  const flexBasis = fontScale > MAX_CONTROL_FONT_SCALE ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {SAFETY_GUIDES.map(({ id, title, headline }) => (
        <Touchable
          key={id}
          label={`${title}: ${headline}`}
          onPress={() => openPage({ kind: 'guide', id })}
          style={[styles.tile, { flexBasis, backgroundColor: applyOpacity(colors.data, 0.12) }]}
        >
          <Icon icon={HAZARD_ICONS[id]} color="data" size="lg" />
          <View>
            <AppText preset="bodyStrong">{title}</AppText>
            <AppText preset="footnote" color="textSecondary">
              {headline}
            </AppText>
          </View>
        </Touchable>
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
    borderRadius: RADII.card,
  },
});
