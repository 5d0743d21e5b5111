import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createQuake } from '../../../dev/factories/createQuake';
import { createSectionLine } from '../../../dev/factories/createSectionLine';
import { grantLifetimeAccess } from '../../../dev/testing/paidAccess';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { createServicesWithQuakes } from '../../../dev/testing/serveQuakes';
import { savedLinesRecord } from '../../services/section/savedLinesRecord';
import { settingsRecord } from '../../services/storage/settingsRecord';

/** Halfway along the default line, at half of its depth range. */
const CENTRAL_QUAKE = { lat: 19.28, lon: -155.3765, depthKm: 24, mag: 3.4 };
/** 10.3 km from the default line, whose swath is 20 km wide. */
const OUTLYING_QUAKE = { lat: 19.2237, lon: -155.2986 };

async function openCrossSection({
  quakes = [createQuake(CENTRAL_QUAKE)],
  savedLines = [],
  units = 'km',
} = {}) {
  const services = createServicesWithQuakes(quakes);
  await grantLifetimeAccess(services);
  await services.recordStore.updateRecord(savedLinesRecord, () => savedLines);
  await services.recordStore.updateRecord(settingsRecord, () => ({ units }));
  await renderApp(services, 'cross-section');
  await screen.findByText(/^\d+ quakes?$/);
  return services;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function performGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function performAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

it('opens on the Kīlauea SW rift, in the units of Settings', async () => {
  await openCrossSection({ units: 'mi' });

  expect(screen.getByLabelText(/^Cross-section of Kīlauea SW rift, 38 mi long/)).toBeVisible();
});

it('adds a quake when the swath widens to reach it', async () => {
  await openCrossSection({ quakes: [createQuake(OUTLYING_QUAKE)] });
  expect(screen.getByText('No quakes in this swath')).toBeVisible();

  performAction(screen.getByRole('adjustable', { name: 'Swath width' }), 'increment');

  expect(screen.getByText('1 quake')).toBeVisible();
});

it('offers the quakes of the seamount when the region excludes them', async () => {
  const seamountQuake = createQuake({ lat: 18.92, lon: -155.27, depthKm: 11 });
  await openCrossSection({ quakes: [createQuake(), seamountQuake] });

  await userEvent.press(screen.getByRole('radio', { name: 'Kamaʻehuakanaloa' }));
  await pressButton('Include quakes of the seamount Kamaʻehuakanaloa');

  expect(await screen.findByText('1 quake')).toBeVisible();
});

it('leads from a tapped hypocenter to Quake Detail', async () => {
  await openCrossSection();

  await performGesture('section-tap', [
    { state: State.BEGAN },
    { state: State.ACTIVE, x: 206, y: 303 },
    { state: State.END },
  ]);
  await pressButton(/^Magnitude 3.4/);

  expect(await screen.findByText(/^19.280° N/)).toBeOnTheScreen();
});

it('replaces the line with one drawn on the map', async () => {
  await openCrossSection();
  await pressButton('Draw a line');
  const stroke = { x: 300, y: 300, translationX: 200, translationY: 0 };

  await performGesture('line-draw', [stroke, stroke, stroke]);

  expect(screen.getByLabelText(/Unsaved line.* from west to east/)).toBeVisible();
});

it('moves an end of the line by a screen reader action', async () => {
  await openCrossSection();

  performAction(screen.getByRole('button', { name: 'Line start' }), 'north');

  expect(screen.getByRole('button', { name: 'Line start' })).toHaveAccessibilityValue({
    text: '19.078° N, 155.555° W, near Nāʻālehu',
  });
});

it('opens the coordinates of an end on a VoiceOver double tap', async () => {
  await openCrossSection();

  fireEvent(screen.getByRole('button', { name: 'Line start' }), 'accessibilityTap');

  expect(await screen.findByLabelText('A latitude')).toBeOnTheScreen();
});

describe('saving a line', () => {
  async function enterName(name) {
    await pressButton('Save this line');
    await userEvent.paste(await screen.findByLabelText('Name'), name);
  }

  it('keeps its name and typed coordinates after a restart', async () => {
    const services = await openCrossSection();
    await enterName('My transect');
    await userEvent.paste(screen.getByLabelText('A latitude'), '19.5');
    await pressButton('Save line');

    await restartApp(services, { path: 'cross-section' });
    await userEvent.press(await screen.findByRole('radio', { name: 'My transect' }));

    expect(screen.getByLabelText(/My transect, 37 km long, from west to east/)).toBeVisible();
  });

  it('keeps the form open when storage is full', async () => {
    const services = await openCrossSection();
    await enterName('My transect');
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Save line');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('My transect');
  });

  it('restores the typed name when the form reopens', async () => {
    await openCrossSection();
    await enterName('My transect');
    await pressButton('Close');
    await waitFor(() => expect(screen.queryByLabelText('Name', { hidden: true })).toBeNull());

    await pressButton('Save this line');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('My transect');
  });
});

describe('deleting a saved line', () => {
  async function deleteSavedLine() {
    const services = await openCrossSection({ savedLines: [createSectionLine()] });
    await userEvent.press(screen.getByRole('radio', { name: 'Summit transect' }));
    await pressButton('Edit line');
    await pressButton('Delete line');
    return services;
  }

  it('removes it from storage', async () => {
    const services = await deleteSavedLine();

    expect(services.recordStore.getRecord(savedLinesRecord)).toEqual([]);
  });

  it('can be undone', async () => {
    const services = await deleteSavedLine();

    await pressButton('Undo');

    expect(services.recordStore.getRecord(savedLinesRecord)).toEqual([createSectionLine()]);
  });
});
