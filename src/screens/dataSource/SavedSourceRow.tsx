import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { TextButton } from '../../components/ui/TextButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatFileSize } from '../../services/formatting/formatFileSize';
import { formatDate } from '../../services/formatting/formatTime';
import { describeCoverage } from '../../services/historic/describeCoverage';
import { ICON_SIZES, SPACING } from '../../styles/tokens';
import type { HistoricDataSource } from '../../types/dataSource';
import { HistoricSourceRow } from './HistoricSourceRow';

const DELETE_PROMPT = 'Delete this copy?';

interface SavedSourceRowProps {
  source: HistoricDataSource;
  icon: LucideIcon;
  isDisabled: boolean;
  onPress: () => void;
  onDelete: () => void;
  onRefresh?: () => void;
}

/** A catalog on this device, with its size and its actions. Delete asks for confirmation. */
export function SavedSourceRow({
  source,
  onDelete,
  onRefresh,
  ...rowProps
}: SavedSourceRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { isDisabled } = rowProps;
  useAnnouncement(isConfirming ? DELETE_PROMPT : undefined);
  return (
    <View>
      <HistoricSourceRow
        {...rowProps}
        sourceId={source.id}
        title={source.label}
        subtitle={`${describeCoverage(source)} · ${formatFileSize(source.bytes)}`}
      />
      <View role="group" aria-label={`Actions for ${source.label}`} style={styles.actions}>
        <AppText
          preset="caption"
          color={isConfirming ? 'text' : 'textTertiary'}
          aria-live="polite"
          style={styles.caption}
        >
          {isConfirming ? DELETE_PROMPT : `Saved ${formatDate(source.loadedAt)}`}
        </AppText>
        {!isConfirming && onRefresh && (
          <TextButton label="Refresh" isDisabled={isDisabled} onPress={onRefresh} />
        )}
        <TextButton
          label="Delete"
          color="danger"
          isDisabled={isDisabled}
          onPress={isConfirming ? onDelete : () => setIsConfirming(true)}
        />
        {/* Keep takes the position of Delete, so that a double tap deletes nothing. */}
        {isConfirming && <TextButton label="Keep" onPress={() => setIsConfirming(false)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.lg,
    marginTop: -SPACING.md,
    paddingLeft: ICON_SIZES.md + SPACING.md,
  },
  caption: { flexGrow: 1, flexBasis: 72 },
});
