import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

// The preset's window is 750 x 1334 dp, which selects the large screen layouts.
const phoneWindow = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneWindow, screen: phoneWindow });

// The test renderer has no layout engine, so every measured view gets one phone-sized frame.
const mockFrame = { x: 0, y: 0, width: 390, height: 600 };
const mockSize = { width: mockFrame.width, height: mockFrame.height };

jest.mock('../../src/hooks/useLayoutSize', () => ({
  useLayoutSize: () => [mockSize, () => undefined],
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => mockFrame,
  measureFirstChildLayout: () => mockFrame,
  measureItemLayout: () => ({ ...mockFrame, height: 64 }),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

configure({ asyncUtilTimeout: 15_000 });

// userEvent advances timers outside act(), where React would not render a query's update.
notifyManager.setNotifyFunction((notifyObserver) => act(notifyObserver));

// @react-navigation/stack reads InteractionManager, whose deprecation notice would print per file.
jest.mock('react-native/Libraries/Utilities/warnOnce');
