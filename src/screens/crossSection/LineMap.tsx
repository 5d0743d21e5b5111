import { atom, useAtomValue, useStore } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ReliefBackdrop } from '../../components/map/ReliefBackdrop';
import { Pill } from '../../components/ui/Pill';
import { framedLineAtom, savedLinesAtom, sectionLineAtom } from '../../hooks/atoms/sectionAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { createMapProjection } from '../../services/geometry/createMapProjection';
import { fitLineOnMap, isLineOnMap } from '../../services/section/fitLineOnMap';
import { ENDPOINT_NAMES } from '../../services/section/sectionLine';
import { SPACING } from '../../styles/tokens';
import { DrawingSurface } from './DrawingSurface';
import { EndpointHandle } from './EndpointHandle';
import { SwathOverlay } from './SwathOverlay';

/** The whole island, with sea to the south for the row of buttons. */
const DRAWING_VIEWPORT = { minLat: 18.5, maxLat: 20.33, minLon: -156.14, maxLon: -154.73 };

const isLineSavedAtom = atom((get) => get(savedLinesAtom).includes(get(sectionLineAtom)));

interface LineMapProps {
  isDrawing: boolean;
  onDrawingChange: (isDrawing: boolean) => void;
  /** Must give the map a height. */
  style: StyleProp<ViewStyle>;
}

/** The relief map on which the line is moved or drawn. */
export function LineMap({ isDrawing, onDrawingChange, style }: LineMapProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const store = useStore();
  const framedLine = useAtomValue(framedLineAtom);
  const isLineSaved = useAtomValue(isLineSavedAtom);
  const [size, handleLayout] = useLayoutSize();
  const projection = useMemo(() => {
    if (size === null) return null;
    return isDrawing ? createMapProjection(DRAWING_VIEWPORT, size) : fitLineOnMap(framedLine, size);
  }, [isDrawing, framedLine, size]);

  function frameLine(): void {
    store.set(framedLineAtom, store.get(sectionLineAtom));
  }

  function keepLineOnMap(): void {
    if (projection && !isLineOnMap(store.get(sectionLineAtom), projection)) frameLine();
  }

  function stopDrawing(): void {
    frameLine();
    onDrawingChange(false);
  }

  return (
    <View
      onLayout={(event) => {
        handleLayout(event);
        frameLine();
      }}
      style={[styles.map, { backgroundColor: colors.sea }, style]}
    >
      {projection && <ReliefBackdrop projection={projection} />}
      {projection && isDrawing && (
        <DrawingSurface projection={projection} onDrawEnd={stopDrawing} />
      )}
      {projection && !isDrawing && (
        <>
          <SwathOverlay projection={projection} />
          {ENDPOINT_NAMES.map((endpointName) => (
            <EndpointHandle
              key={endpointName}
              endpointName={endpointName}
              projection={projection}
              onMoveEnd={keepLineOnMap}
            />
          ))}
        </>
      )}
      {isDrawing ? (
        <View style={[styles.buttons, styles.centeredButtons]}>
          <Pill
            text="Drag across the map"
            label="Cancel drawing"
            trailingIcon={X}
            onPress={stopDrawing}
            style={styles.button}
          />
        </View>
      ) : (
        <View style={styles.buttons}>
          <Pill
            text={isLineSaved ? 'Edit' : 'Save'}
            label={isLineSaved ? 'Edit line' : 'Save this line'}
            icon={Bookmark}
            onPress={() => navigation.navigate('SectionLine')}
          />
          <Pill
            text="Draw a line"
            icon={PenLine}
            onPress={() => onDrawingChange(true)}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { justifyContent: 'flex-end', overflow: 'hidden' },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  centeredButtons: { justifyContent: 'center' },
  button: { flexShrink: 1 },
});
