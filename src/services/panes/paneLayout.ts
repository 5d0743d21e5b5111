import { z } from 'zod';
import type { PaneId, PaneLayout, PaneViewId } from '../../types/panes';
import type { RecordDefinition } from '../../types/storage';
import { clampNumber } from '../geometry/clampNumber';

export const PANE_VIEW_IDS = [
  'map',
  'list',
  'section',
  'cloud',
  'spin',
  'globe',
  'trends',
] as const;

/** The narrowest phone width, which every view supports; in dp. */
const MIN_PANE_LENGTH = 320;

export const paneLayoutRecord: RecordDefinition<PaneLayout> = {
  key: 'paneLayout',
  version: 1,
  schema: z.object({
    viewIds: z.object({ first: z.enum(PANE_VIEW_IDS), second: z.enum(PANE_VIEW_IDS) }),
    splitRatio: z.number().min(0).max(1),
    maximizedPaneId: z.enum(['first', 'second']).nullable(),
  }),
  defaultValue: {
    viewIds: { first: 'cloud', second: 'section' },
    splitRatio: 0.5,
    maximizedPaneId: null,
  },
};

/** Shows a view in a pane. If the other pane has that view, the two exchange theirs. */
export function assignPaneView(layout: PaneLayout, paneId: PaneId, viewId: PaneViewId): PaneLayout {
  const { first, second } = layout.viewIds;
  const viewIds = { ...layout.viewIds, [paneId]: viewId };
  return {
    ...layout,
    viewIds: viewIds.first === viewIds.second ? { first: second, second: first } : viewIds,
  };
}

/** Limits `splitRatio` so that neither part of `totalLength` is below `MIN_PANE_LENGTH`. */
export function clampSplitRatio(splitRatio: number, totalLength: number): number {
  const minRatio = Math.min(0.5, MIN_PANE_LENGTH / totalLength);
  return clampNumber(splitRatio, minRatio, 1 - minRatio);
}
