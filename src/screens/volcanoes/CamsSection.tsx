import Moon from 'lucide-react-native/icons/moon';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraGrid } from '../../components/observatory/CameraGrid';
import { ReportView } from '../../components/observatory/ReportView';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { useCameraReport, useRefreshReports } from '../../hooks/queries/useObservatoryReports';
import { CAMERA_GROUPS } from '../../services/observatory/cameraGroups';
import { RADII, SPACING } from '../../styles/tokens';

function NightNote(): ReactElement {
  return (
    <View style={styles.note}>
      <Icon icon={Moon} color="textTertiary" size="sm" />
      <AppText preset="caption" color="textSecondary" style={styles.noteText}>
        Frames are dark at night unless lava is glowing.
      </AppText>
    </View>
  );
}

function CamsSkeleton(): ReactElement {
  return (
    <>
      <NightNote />
      <SectionHeader title={CAMERA_GROUPS[0].title} />
      {[0, 1, 2].map((rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          <Skeleton width="48.3%" height={187} radius={RADII.button} />
          <Skeleton width="48.3%" height={187} radius={RADII.button} />
        </View>
      ))}
    </>
  );
}

export function CamsSection(): ReactElement {
  const query = useCameraReport();
  const refreshReports = useRefreshReports();
  return (
    <ScrollContent isFullWidth onRefresh={refreshReports}>
      <ReportView query={query} subject="the cameras" skeleton={<CamsSkeleton />}>
        {({ cameras }) => (
          <>
            <NightNote />
            {CAMERA_GROUPS.map(({ id, title }) => (
              <Fragment key={id}>
                <SectionHeader title={title} />
                <CameraGrid cameras={cameras.filter(({ group }) => group === id)} />
              </Fragment>
            ))}
          </>
        )}
      </ReportView>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: -SPACING.sm },
  noteText: { flex: 1 },
  skeletonRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
