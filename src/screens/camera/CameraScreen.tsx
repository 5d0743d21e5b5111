import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import CameraOff from 'lucide-react-native/icons/camera-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, useTransition, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReportView } from '../../components/observatory/ReportView';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { StateMessage } from '../../components/ui/StateMessage';
import { isOnlineAtom } from '../../hooks/atoms/deviceAtoms';
import { useCameraReport } from '../../hooks/queries/useObservatoryReports';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useShowToast } from '../../hooks/useShowToast';
import { ThemeContext } from '../../hooks/useTheme';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { THEMES } from '../../styles/themes';
import { SPACING } from '../../styles/tokens';
import type { Camera, CameraReport } from '../../types/observatory';
import { CameraStrip } from './CameraStrip';
import { CameraViewer } from './CameraViewer';

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactElement {
  const query = useCameraReport();
  const isOnline = useVisibleAtomValue(isOnlineAtom);
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const [isRefreshing, startRefresh] = useTransition();
  const [refreshCount, setRefreshCount] = useState(0);

  const findCamera = (report?: CameraReport): Camera | undefined =>
    report?.cameras.find(({ id }) => id === route.params.cameraId);
  const camera = findCamera(query.data);

  async function refreshImage(): Promise<void> {
    const result = isOnline ? await query.refetch() : null;
    if (!result?.isSuccess) return showToast({ message: 'Couldn’t check for a newer image.' });
    // Remounts the image, which retries a download that failed.
    setRefreshCount(refreshCount + 1);
    const isUnchanged = findCamera(result.data)?.image?.imageUrl === camera?.image?.imageUrl;
    showToast({ message: isUnchanged ? 'No newer image yet.' : 'Image updated.' });
  }

  const refreshButton = camera && (
    <IconButton
      icon={RefreshCw}
      label="Refresh"
      isDisabled={isRefreshing}
      onPress={() => startRefresh(refreshImage)}
    />
  );
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton height={220} />
    </View>
  );
  return (
    <ThemeContext value={THEMES.dark}>
      {isFocused && <StatusBar style="light" />}
      <Screen header={<ScreenHeader title={camera?.name ?? 'Camera'} action={refreshButton} />}>
        <View style={styles.content}>
          <ReportView query={query} subject="this camera" skeleton={skeleton}>
            {({ cameras }) => (
              <>
                {camera ? (
                  <CameraViewer key={camera.id} camera={camera} imageKey={refreshCount} />
                ) : (
                  <StateMessage
                    icon={CameraOff}
                    title="Camera not found"
                    message="It may have been retired. Choose another below."
                  />
                )}
                <CameraStrip
                  cameras={cameras}
                  selectedId={route.params.cameraId}
                  onSelect={(cameraId) => navigation.setParams({ cameraId })}
                />
              </>
            )}
          </ReportView>
        </View>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  skeleton: { flex: 1, justifyContent: 'center' },
});
