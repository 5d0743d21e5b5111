import { act, fireEventAsync, screen, userEvent, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createQuake } from '../../../dev/factories/createQuake';
import { grantLifetimeAccess } from '../../../dev/testing/paidAccess';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { createServicesWithQuakes } from '../../../dev/testing/serveQuakes';
import { paneLayoutRecord } from '../../services/panes/paneLayout';
import { DAY_MS } from '../../services/time/durations';

const mockEvaluateThree = jest.fn(() => ({}));
jest.mock('three', () => mockEvaluateThree());

const PHONE = { width: 390, height: 844 };
const LANDSCAPE_TABLET = { width: 1194, height: 834 };
const PORTRAIT_TABLET = { width: 834, height: 1194 };

async function resizeWindow(size) {
  await act(async () => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
}

async function pressButton(name, container = screen) {
  await userEvent.press(await container.findByRole('button', { name }));
}

describe('on a phone', () => {
  beforeEach(async () => {
    await resizeWindow(PHONE);
    await renderApp(createServicesWithQuakes([createQuake()]), 'explore');
  });

  it('draws the tiles without evaluating three', () => {
    expect(screen.getByRole('button', { name: /^3D Cloud/ })).toBeVisible();
    expect(mockEvaluateThree).not.toHaveBeenCalled();
  });

  it('opens the preview from a locked tile', async () => {
    await pressButton(/^Cross-Section.*locked$/);

    expect(await screen.findByText('Preview')).toBeOnTheScreen();
  });
});

describe('on a large screen', () => {
  async function openPanes(first = 'list') {
    const services = createServicesWithQuakes([
      createQuake({ mag: 3.4 }),
      createQuake({ depthKm: 9, time: Date.now() - 10 * DAY_MS }),
    ]);
    await grantLifetimeAccess(services);
    await services.recordStore.updateRecord(paneLayoutRecord, () => ({
      viewIds: { first, second: 'section' },
      splitRatio: 0.5,
      maximizedPaneId: null,
    }));
    await resizeWindow(LANDSCAPE_TABLET);
    await renderApp(services, 'explore');
    await screen.findByText('1 quake');
    return services;
  }

  function getPane(title) {
    return within(screen.getByLabelText(`${title} pane`));
  }

  it('applies a filter change from one pane to the other', async () => {
    await openPanes();

    await pressButton(/30 days/, getPane('Cross-Section'));

    expect(
      await getPane('Quake List').findByRole('button', { name: /^Magnitude 2.0/ }),
    ).toBeVisible();
  });

  it('highlights a quake in the other pane when its marker is tapped', async () => {
    await openPanes('map');

    await fireEventAsync.press(screen.getByLabelText('Magnitude 3.4 earthquake'));

    expect(getPane('Cross-Section').getByRole('button', { name: /^Magnitude 3.4/ })).toBeSelected();
  });

  it('opens Quake Detail from the highlighted quake', async () => {
    await openPanes();
    await pressButton(/^Magnitude 3.4/, getPane('Quake List'));

    await pressButton(/^Magnitude 3.4/, getPane('Cross-Section'));

    expect(await screen.findByText(/^19.400° N/)).toBeOnTheScreen();
  });

  it('remembers a picked view after a restart', async () => {
    const services = await openPanes();
    await pressButton('Quake List, change view');
    await userEvent.press(await screen.findByRole('radio', { name: 'Map' }));

    await restartApp(services, { path: 'explore' });

    expect(screen.getByLabelText('Map pane')).toBeVisible();
  });

  it('remembers a divider that a screen reader moved', async () => {
    const services = await openPanes();
    await fireEventAsync(screen.getByLabelText('Pane divider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await restartApp(services, { path: 'explore' });

    expect(screen.getByLabelText('Pane divider')).toHaveAccessibilityValue({
      text: 'Left pane 55%',
    });
  });

  it('gives the divider the role that VoiceOver can adjust', async () => {
    await openPanes();

    expect(screen.getByLabelText('Pane divider')).toHaveProp('accessibilityRole', 'adjustable');
  });

  it('moves only the divider until a drag ends', async () => {
    await openPanes();

    // fireGestureHandler would also end the gesture.
    await act(async () =>
      getByGestureTestId('divider-drag').handlers.onUpdate({ translationX: 20 }),
    );

    expect(screen.getByLabelText('Pane divider')).toHaveAccessibilityValue({
      text: 'Left pane 50%',
    });
  });

  it('hides the other pane while one is maximized', async () => {
    await openPanes();

    await pressButton('Maximize Cross-Section');

    expect(screen.queryByLabelText('Quake List pane')).toBeNull();
  });

  it.each([
    ['rotation', PORTRAIT_TABLET],
    ['resizing to a narrow window', PHONE],
  ])('keeps the state of a view across %s', async (_, temporarySize) => {
    await openPanes();
    await userEvent.press(screen.getByRole('radio', { name: 'Strongest' }));

    await resizeWindow(temporarySize);
    await resizeWindow(LANDSCAPE_TABLET);

    expect(screen.getByRole('radio', { name: 'Strongest' })).toBeChecked();
  });

  it('reaches the eruption timeline', async () => {
    await openPanes();

    await pressButton('Eruption timeline');

    expect(await screen.findByRole('heading', { name: 'Eruption timeline' })).toBeOnTheScreen();
  });
});
