import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sourceAtom } from '../../hooks/atoms/sourceAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../hooks/useTheme';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';

/** The Live or Historic badge with the feed name or filename. Opens Data Source. */
export function SourcePill(): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const source = useVisibleAtomValue(sourceAtom);
  const isLive = source.kind === 'live';
  const kindLabel = isLive ? 'Live' : 'Historic';
  const name = isLive ? source.label : (source.filename ?? source.label);

  return (
    <Pill
      text={name}
      label={`Data source: ${kindLabel}, ${name}`}
      onPress={() => navigation.navigate('DataSource')}
      style={styles.pill}
      leading={
        <>
          {isLive ? (
            <View style={[styles.liveDot, { backgroundColor: colors.success }]} />
          ) : (
            <Icon icon={History} color="warning" size="sm" />
          )}
          <AppText preset="captionStrong" color={isLive ? 'success' : 'warning'}>
            {kindLabel}
          </AppText>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1 },
  liveDot: { width: 8, height: 8, borderRadius: 4 },
});
