import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { TextButton } from '../../components/ui/TextButton';
import type { StagedLoad } from '../../hooks/atoms/sourceLoadAtoms';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../hooks/useTheme';
import { formatByteProgress } from '../../services/formatting/formatFileSize';
import { describeCoverage } from '../../services/historic/describeCoverage';
import { getProgressPercent } from '../../services/historic/getProgressPercent';
import { SPACING } from '../../styles/tokens';

const FIRST_STAGE_LABELS = { import: 'Reading', download: 'Downloading' };

function describeStage(load: StagedLoad): { stageLabel: string; detail: string } {
  if (load.state === 'done') {
    return { stageLabel: 'Done', detail: `Loaded ${describeCoverage(load.source)}` };
  }
  const { progress } = load;
  if (progress.stage === 'parsing') return { stageLabel: 'Parsing', detail: 'Parsing earthquakes' };
  const stageLabel = FIRST_STAGE_LABELS[load.operation];
  if (progress.stage === 'starting') return { stageLabel, detail: 'Starting' };
  const byteProgress = formatByteProgress(progress.loadedBytes, progress.totalBytes);
  return { stageLabel, detail: `${stageLabel} ${byteProgress}` };
}

export function LoadProgressCard({ load }: { load: StagedLoad }): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { stageLabel, detail } = describeStage(load);
  const isDone = load.state === 'done';
  useAnnouncement(isDone ? detail : undefined);

  return (
    <Card style={[styles.card, { borderColor: colors.accent }]}>
      <View style={styles.heading}>
        <View
          accessible
          role={isDone ? 'alert' : undefined}
          aria-live={isDone ? 'polite' : 'off'}
          style={styles.fill}
        >
          <AppText preset="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {load.name}
          </AppText>
          <AppText preset="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
        {load.state === 'running' && <TextButton label="Cancel" onPress={load.cancelLoad} />}
      </View>
      <ProgressBar label={stageLabel} percent={isDone ? 100 : getProgressPercent(load.progress)} />
      <View aria-hidden style={styles.stages}>
        {[FIRST_STAGE_LABELS[load.operation], 'Parsing', 'Done'].map((label) => (
          <AppText
            key={label}
            preset={label === stageLabel ? 'captionStrong' : 'caption'}
            color={label === stageLabel ? 'accent' : 'textTertiary'}
          >
            {label}
          </AppText>
        ))}
      </View>
      {isDone && (
        <View style={styles.result}>
          {load.notes.map((note) => (
            <View key={note} style={styles.note}>
              <Icon icon={Info} color="textSecondary" size="sm" />
              <AppText preset="caption" color="textSecondary" style={styles.fill}>
                {note}
              </AppText>
            </View>
          ))}
          <Button label="View earthquakes" onPress={() => navigation.goBack()} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md, borderWidth: 1 },
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stages: { flexDirection: 'row', justifyContent: 'space-between' },
  result: { gap: SPACING.md, marginTop: SPACING.xs },
  note: { flexDirection: 'row', gap: SPACING.sm },
});
