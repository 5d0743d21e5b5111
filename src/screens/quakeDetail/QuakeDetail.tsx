import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmergencyLinks } from '../../components/quakes/EmergencyLinks';
import { TsunamiAdvice } from '../../components/quakes/TsunamiAdvice';
import { BottomPanel } from '../../components/ui/BottomPanel';
import { Notice } from '../../components/ui/Notice';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { needsTsunamiAdvice } from '../../services/quakes/recentQuakeRules';
import { MAX_CONTENT_WIDTH, SPACING } from '../../styles/tokens';
import type { Quake } from '../../types/quake';
import { EpicenterMap } from './EpicenterMap';
import { QuakeActions } from './QuakeActions';
import { QuakeFacts } from './QuakeFacts';
import { QuakeHeading } from './QuakeHeading';
import { ShakingEstimate } from './ShakingEstimate';
import { ShareQuakeButton } from './ShareQuakeButton';

/** Beyond this scroll offset, text would pass under the header. */
const OPAQUE_HEADER_OFFSET = 110;

interface QuakeDetailProps {
  quake: Quake;
  isWithdrawn: boolean;
}

export function QuakeDetail({ quake, isWithdrawn }: QuakeDetailProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const [isScrolled, setIsScrolled] = useState(false);
  const headerStyle = {
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
    backgroundColor: isScrolled ? colors.background : undefined,
  };

  return (
    <View style={styles.fill}>
      <View style={[styles.header, headerStyle]}>
        <ScreenHeader action={<ShareQuakeButton quake={quake} />} />
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)
        }
      >
        <EpicenterMap quake={quake} />
        <BottomPanel style={{ backgroundColor: colors.background }}>
          <View style={styles.content}>
            <QuakeHeading quake={quake} />
            {isWithdrawn && (
              <Notice
                tone="warning"
                icon={CircleAlert}
                title="USGS has withdrawn this report"
                message="It may have been a false detection or a duplicate."
              />
            )}
            {needsTsunamiAdvice(quake, now) && (
              <>
                <TsunamiAdvice />
                <EmergencyLinks />
              </>
            )}
            <ShakingEstimate quake={quake} />
            <QuakeFacts quake={quake} />
            <QuakeActions quake={quake} />
          </View>
        </BottomPanel>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { position: 'absolute', zIndex: 1, width: '100%', paddingBottom: SPACING.sm },
  content: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: SPACING.md },
});
