import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/ui/AppText';
import { sectionLineAtom } from '../../hooks/atoms/sectionAtoms';
import { useServices } from '../../hooks/DependencyContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../hooks/useTheme';
import { formatCoordinates } from '../../services/formatting/formatDistance';
import type { MapProjection } from '../../services/geometry/createMapProjection';
import { findNearestLandmark } from '../../services/geometry/findNearestLandmark';
import { ENDPOINT_LABELS, getEndpoint, moveEndpoint } from '../../services/section/sectionLine';
import { MIN_TOUCH_TARGET, RADII } from '../../styles/tokens';
import type { Point } from '../../types/geometry';
import type { EndpointName } from '../../types/section';

const DISC_DIAMETER = 24;
const ACTION_STEP_KM = 2;

const MOVE_ACTIONS = [
  { name: 'north', label: 'Move north', direction: { x: 0, y: -1 } },
  { name: 'south', label: 'Move south', direction: { x: 0, y: 1 } },
  { name: 'east', label: 'Move east', direction: { x: 1, y: 0 } },
  { name: 'west', label: 'Move west', direction: { x: -1, y: 0 } },
];

const HANDLE_ACTIONS = [
  { name: 'activate', label: 'Enter coordinates' },
  ...MOVE_ACTIONS.map(({ name, label }) => ({ name, label })),
];

interface EndpointHandleProps {
  endpointName: EndpointName;
  projection: MapProjection;
  onMoveEnd: () => void;
}

/** One end of the line on the map, moved by a drag or by screen reader actions. */
export function EndpointHandle({
  endpointName,
  projection,
  onMoveEnd,
}: EndpointHandleProps): ReactElement {
  const { colors } = useTheme();
  const { playSelectionHaptic } = useServices();
  const navigation = useAppNavigation();
  const [line, setLine] = useAtom(sectionLineAtom);
  const coordinates = getEndpoint(line, endpointName);
  const center = projection.projectCoordinates(coordinates);

  function translateEndpoint(offset: Point): void {
    setLine((currentLine) => {
      const { x, y } = projection.projectCoordinates(getEndpoint(currentLine, endpointName));
      const target = projection.unprojectPoint({ x: x + offset.x, y: y + offset.y });
      return moveEndpoint(currentLine, endpointName, target);
    });
  }

  function openLineForm(): void {
    navigation.navigate('SectionLine');
  }

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    const moveAction = MOVE_ACTIONS.find((action) => action.name === nativeEvent.actionName);
    if (!moveAction) return openLineForm();
    const step = ACTION_STEP_KM * projection.dpPerKm;
    translateEndpoint({ x: moveAction.direction.x * step, y: moveAction.direction.y * step });
    onMoveEnd();
  }

  const dragGesture = Gesture.Pan()
    .withTestId(`${endpointName}-handle-drag`)
    .runOnJS(true)
    // Activates before the enclosing scroll view does.
    .minDistance(0)
    .onStart(() => playSelectionHaptic())
    .onChange(({ changeX, changeY }) => translateEndpoint({ x: changeX, y: changeY }))
    .onEnd(() => onMoveEnd());

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="button"
        aria-label={`Line ${endpointName}`}
        aria-valuetext={`${formatCoordinates(coordinates)}, near ${findNearestLandmark(coordinates).name}`}
        accessibilityActions={HANDLE_ACTIONS}
        onAccessibilityAction={runAction}
        // A VoiceOver double tap sends this event instead of the activate action.
        onAccessibilityTap={openLineForm}
        style={[styles.target, { left: center.x, top: center.y }]}
      >
        <View style={[styles.disc, { backgroundColor: colors.accent }]}>
          <AppText preset="label" color="onAccent" allowFontScaling={false} selectable={false}>
            {ENDPOINT_LABELS[endpointName]}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    marginLeft: -MIN_TOUCH_TARGET / 2,
    marginTop: -MIN_TOUCH_TARGET / 2,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    borderRadius: RADII.pill,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)',
  },
});
