import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { describeMagnitude } from '../../services/formatting/formatQuake';
import { RADII, SPACING } from '../../styles/tokens';
import type { Quake } from '../../types/quake';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { QuakeRow } from './QuakeRow';

interface QuakeTooltipProps {
  quake: Quake;
  /** Replaces the depth in the subtitle. */
  detail?: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A card over a plot or scene that describes the tapped quake and opens Quake Detail. */
export function QuakeTooltip({ quake, detail, onClose, style }: QuakeTooltipProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(`${describeMagnitude(quake.mag)}, selected`);
  const surfaceStyle = { backgroundColor: colors.surfaceRaised, borderColor: colors.border };
  return (
    <View aria-live="polite" style={[styles.card, surfaceStyle, style]}>
      <View style={styles.row}>
        <QuakeRow quake={quake} detail={detail} />
      </View>
      <Touchable label="Deselect quake" onPress={onClose} style={styles.closeButton}>
        <Icon icon={X} color="textSecondary" size="sm" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    maxWidth: 420,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  row: { flex: 1 },
  closeButton: { alignItems: 'center' },
});
