import { createElement } from 'react';
import type { DeviceComponents } from '../../src/hooks/DependencyContext';

/** Host elements that retain their props, so that a test can read what the native view would get. */
export const fakeComponents: DeviceComponents = {
  DateTimePicker: (props) =>
    createElement('DateTimePicker', { ...props, 'aria-label': props.label }),
  MapView: (props) => createElement('MapView', { ...props, testID: 'map' }),
  Marker: (props) => createElement('Marker', props),
  Polygon: (props) => createElement('Polygon', { ...props, testID: 'polygon' }),
  SceneCanvas: (props) => createElement('SceneCanvas', { ...props, testID: 'scene-canvas' }),
};
