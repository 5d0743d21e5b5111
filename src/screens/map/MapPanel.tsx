import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MagnitudeLegend } from '../../components/charts/MagnitudeLegend';
import { QuakeRow, QuakeRowSkeleton } from '../../components/quakes/QuakeRow';
import { AppText } from '../../components/ui/AppText';
import { BottomPanel } from '../../components/ui/BottomPanel';
import { Notice } from '../../components/ui/Notice';
import { TextButton } from '../../components/ui/TextButton';
import { displayedSelectedQuakeAtom } from '../../hooks/atoms/selectionAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsInPane } from '../../hooks/useIsInPane';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useSelectionMessage } from '../../hooks/useSelectionMessage';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { getQuake } from '../../services/catalog/getQuake';
import { MAX_MARKER_COUNT } from '../../services/catalog/selectMarkers';
import { selectTopByMagnitude } from '../../services/catalog/selectTopByMagnitude';
import { formatCount, formatInteger } from '../../services/formatting/formatNumber';
import { SPACING } from '../../styles/tokens';

/** Below this view height, divided by the text scale, the row would leave too little map. */
const MIN_HEIGHT_FOR_ROW = 540;

function describeMarkers(quakeCount: number): string {
  if (quakeCount <= MAX_MARKER_COUNT) return `Showing ${formatCount(quakeCount, 'earthquake')}`;
  return `Showing ${formatInteger(MAX_MARKER_COUNT)} strongest of ${formatInteger(quakeCount)}`;
}

function StrongestQuakeRow(): ReactElement {
  const { selection } = useQuakeSelection();
  const quakeIndex = useMemo(() => selectTopByMagnitude(selection, 1).at(0), [selection]);
  if (quakeIndex === undefined) return <QuakeRowSkeleton />;
  return <QuakeRow quake={getQuake(selection.catalog, quakeIndex)} detail="the strongest" />;
}

/** `viewHeight` is the height that the map and this panel share. */
export function MapPanel({ viewHeight }: { viewHeight: number }): ReactElement {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { selection, state } = useQuakeSelection();
  const selectionMessage = useSelectionMessage();
  const isInPane = useIsInPane();
  const selectedQuake = useVisibleAtomValue(displayedSelectedQuakeAtom);
  const showsSelectedQuake = isInPane && selectedQuake !== null;
  const sidePadding = {
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
  };

  if (selectionMessage) {
    return (
      <BottomPanel style={sidePadding}>
        <Notice tone={state === 'error' ? 'warning' : 'accent'} {...selectionMessage} />
      </BottomPanel>
    );
  }
  return (
    <BottomPanel style={sidePadding}>
      <View style={styles.titleRow}>
        <AppText preset="bodyStrong" aria-live="polite" style={styles.title}>
          {state === 'loading'
            ? 'Loading earthquakes…'
            : describeMarkers(selection.quakeIndexes.length)}
        </AppText>
        {!isInPane && (
          <TextButton label="See list" onPress={() => navigation.navigate('QuakeList')} />
        )}
      </View>
      <MagnitudeLegend />
      {(showsSelectedQuake || viewHeight / fontScale >= MIN_HEIGHT_FOR_ROW) && (
        <View style={styles.quakeRow}>
          {showsSelectedQuake ? <QuakeRow quake={selectedQuake} /> : <StrongestQuakeRow />}
        </View>
      )}
    </BottomPanel>
  );
}

// The negative margins offset the height that the touch targets add.
const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.md },
  title: { flex: 1, paddingVertical: SPACING.md },
  quakeRow: { marginBottom: -SPACING.sm },
});
