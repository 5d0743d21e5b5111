import { assignPaneView, clampSplitRatio } from './paneLayout';

const VIEW_IDS = { first: 'map', second: 'list' };

it('changes only the view of the given pane', () => {
  expect(assignPaneView(VIEW_IDS, 'second', 'globe')).toEqual({
    first: 'map',
    second: 'globe',
  });
});

it('exchanges the views when the other pane has the requested one', () => {
  expect(assignPaneView(VIEW_IDS, 'first', 'list')).toEqual({ first: 'list', second: 'map' });
});

it.each([
  [0.1, 0.32],
  [0.6, 0.6],
  [0.9, 0.68],
])('limits the ratio %p of 1000 dp to %p', (splitRatio, expectedRatio) => {
  expect(clampSplitRatio(splitRatio, 1000)).toBeCloseTo(expectedRatio);
});

it('keeps the divider movable when two panes of the minimum length do not fit', () => {
  expect(clampSplitRatio(0, 500)).toBe(0.4);
});
