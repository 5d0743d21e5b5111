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
/** A pane may always shrink to this share, so that the divider moves in the smallest window too. */
const ALWAYS_ALLOWED_RATIO = 0.4;

/** Null until the user changes the layout. */
export const paneLayoutRecord: RecordDefinition<PaneLayout | null> = {
  key: 'paneLayout',
  version: 1,
  schema: z.object({
    viewIds: z.object({ first: z.enum(PANE_VIEW_IDS), second: z.enum(PANE_VIEW_IDS) }),
    splitRatio: z.number().min(0).max(1),
    maximizedPaneId: z.enum(['first', 'second']).nullable(),
  }),
  defaultValue: null,
};

/** Without paid access one pane has a free view, so that the plans are offered only once. */
export function createDefaultLayout(isUnlocked: boolean): PaneLayout {
  return {
    viewIds: { first: isUnlocked ? 'cloud' : 'trends', second: 'section' },
    splitRatio: 0.5,
    maximizedPaneId: null,
  };
}

/** Shows a view in a pane. If the other pane has that view, the two exchange theirs. */
export function assignPaneView(
  viewIds: PaneLayout['viewIds'],
  paneId: PaneId,
  viewId: PaneViewId,
): PaneLayout['viewIds'] {
  const assignedIds = { ...viewIds, [paneId]: viewId };
  if (assignedIds.first !== assignedIds.second) return assignedIds;
  return { first: viewIds.second, second: viewIds.first };
}

/** Limits `splitRatio` so that both parts of `totalLength` stay usable. */
export function clampSplitRatio(splitRatio: number, totalLength: number): number {
  const minRatio = Math.min(ALWAYS_ALLOWED_RATIO, MIN_PANE_LENGTH / totalLength);
  return clampNumber(splitRatio, minRatio, 1 - minRatio);
}
