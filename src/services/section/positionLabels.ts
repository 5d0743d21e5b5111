import { minIndex } from 'd3-array';
import type { Point, Size } from '../../types/geometry';
import type { LabelRequest, SectionLabel } from '../../types/section';
import { countCoveredQuakes, type HypocenterGrid } from './hypocenterGrid';

export const LABEL_LINE_HEIGHT = 13;
/** The space above the plot that labels of surface features may use, in dp. */
export const SKY_HEIGHT = 30;

/** The mean glyph width of the label font, in dp. */
const CHARACTER_WIDTH = 6.2;
const HORIZONTAL_PADDING = 5;

/** A line feed in `text` starts a new line. */
export function estimateLabelSize(text: string): Size {
  const lines = text.split('\n');
  const characterCount = Math.max(...lines.map((line) => line.length));
  return {
    width: characterCount * CHARACTER_WIDTH + 2 * HORIZONTAL_PADDING,
    height: lines.length * LABEL_LINE_HEIGHT,
  };
}

/** Two labels with leader lines may not share any x, or a line could cross the other label. */
function doLabelsOverlap(first: SectionLabel, second: SectionLabel): boolean {
  const firstSize = estimateLabelSize(first.text);
  const secondSize = estimateLabelSize(second.text);
  const overlapsInX = Math.abs(first.x - second.x) < (firstSize.width + secondSize.width) / 2;
  const overlapsInY = Math.abs(first.y - second.y) < (firstSize.height + secondSize.height) / 2;
  const hasTwoLeaders = first.target !== undefined && second.target !== undefined;
  return overlapsInX && (overlapsInY || hasTwoLeaders);
}

function isInsidePlot({ x, y }: Point, { width, height }: Size, plotSize: Size): boolean {
  return (
    x >= width / 2 &&
    x <= plotSize.width - width / 2 &&
    y >= height / 2 - SKY_HEIGHT &&
    y <= plotSize.height - height / 2
  );
}

/**
 * Gives each request, in order, the free candidate that covers the fewest quakes, weighted toward
 * its first candidates. A request with no free candidate is omitted, so labels never overlap.
 */
export function positionLabels(
  requests: LabelRequest[],
  plotSize: Size,
  hypocenters: HypocenterGrid,
): SectionLabel[] {
  const labels: SectionLabel[] = [];
  for (const { candidates, ...request } of requests) {
    const size = estimateLabelSize(request.text);
    const freeCandidates = candidates
      .filter((center) => isInsidePlot(center, size, plotSize))
      .map((center) => ({
        ...request,
        ...center,
        coveredQuakeCount: countCoveredQuakes(hypocenters, center, size),
      }))
      .filter((candidate) => !labels.some((label) => doLabelsOverlap(candidate, label)));
    const bestIndex = minIndex(
      freeCandidates,
      (label, rank) => label.coveredQuakeCount * (rank + 1),
    );
    if (bestIndex >= 0) labels.push(freeCandidates[bestIndex]);
  }
  return labels;
}
