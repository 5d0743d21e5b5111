import type { Point, Size } from '../../types/geometry';

export const LABEL_HEIGHT = 16;
/** An upper estimate of the mean character width at the labels' fixed font size, in dp. */
const CHARACTER_WIDTH = 6.5;
const LABEL_PADDING = 16;
const MIN_LEADER_LENGTH = 18;
/** A label rises this many dp per dp of horizontal approach to another, so it never jumps. */
const AVOIDANCE_SLOPE = 1.5;

export interface LabelAnchor extends Point {
  text: string;
  /** True for a label that stands above its anchor on a leader line. */
  hasLeader: boolean;
}

/** `x` is the center of the label's box and `y` is its bottom edge. */
export interface SceneLabel extends Point {
  text: string;
  width: number;
  /** The length of the line from the box down to the anchor, or 0. */
  leaderLength: number;
}

export function estimateLabelWidth(text: string): number {
  return text.length * CHARACTER_WIDTH + LABEL_PADDING;
}

function getHorizontalGap(first: SceneLabel, second: SceneLabel): number {
  return Math.abs(first.x - second.x) - (first.width + second.width) / 2;
}

function areOverlapping(first: SceneLabel, second: SceneLabel): boolean {
  return getHorizontalGap(first, second) < 0 && Math.abs(first.y - second.y) < LABEL_HEIGHT;
}

/**
 * Positions labels so that none overlap. A label with a leader rises above those in its way. Any
 * other is centered on its anchor, or omitted. So is a label outside the view or above `minY`.
 */
export function layOutLabels(anchors: LabelAnchor[], viewSize: Size, minY: number): SceneLabel[] {
  const leaderAnchors = anchors.filter((anchor) => anchor.hasLeader);
  const centeredAnchors = anchors.filter((anchor) => !anchor.hasLeader);
  const labels: SceneLabel[] = [];

  for (const anchor of leaderAnchors.sort((first, second) => second.y - first.y)) {
    const label = { ...anchor, width: estimateLabelWidth(anchor.text), leaderLength: 0 };
    const maxYs = labels.map(
      (other) =>
        other.y - LABEL_HEIGHT - 1 + Math.max(0, getHorizontalGap(label, other)) * AVOIDANCE_SLOPE,
    );
    const y = Math.min(anchor.y - MIN_LEADER_LENGTH, ...maxYs);
    labels.push({ ...label, y, leaderLength: anchor.y - y });
  }

  for (const { text, x, y } of centeredAnchors) {
    const width = estimateLabelWidth(text);
    const label = { text, x, y: y + LABEL_HEIGHT / 2, width, leaderLength: 0 };
    if (!labels.some((other) => areOverlapping(label, other))) labels.push(label);
  }

  return labels.filter(
    ({ x, y, width }) =>
      x >= width / 2 &&
      x <= viewSize.width - width / 2 &&
      y >= minY + LABEL_HEIGHT &&
      y <= viewSize.height,
  );
}
