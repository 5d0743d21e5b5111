export type PaneViewId = 'map' | 'list' | 'section' | 'cloud' | 'spin' | 'globe' | 'trends';

/** The first pane is on the left in landscape, and on top in portrait. */
export type PaneId = 'first' | 'second';

export interface PaneLayout {
  viewIds: Record<PaneId, PaneViewId>;
  /** The first pane's share of the length that the two divide. */
  splitRatio: number;
  maximizedPaneId: PaneId | null;
}
