import type { LabelRequest, SectionLabelKind } from '../../types/section';
import { clampNumber } from '../geometry/clampNumber';
import type { BoundaryName, SectionLayout } from './createSectionLayout';
import type { BodyIntersection, Interval, SectionStructures } from './intersectStructures';
import { estimateLabelSize } from './positionLabels';
import { MAX_TICK_HEIGHT } from './traceQuakes';

const LABEL_GAP = 3;
/** A smaller outline is hidden by its quakes, so a label would point at nothing. */
const MIN_LABELLED_SIDE = 12;
/** Candidate positions across the available width, from its edges inward. */
const WIDTH_FRACTIONS = [1, 0, 0.85, 0.15, 0.7, 0.3, 0.5];
/** A surface label is centered on its leader line, or shifted by this part of its width. */
const SURFACE_SHIFTS = [0, 0.2, -0.2, 0.42, -0.42];

function getBoundaryY(layout: SectionLayout, x: number, boundaryName: BoundaryName): number {
  return layout.getBoundaryPoint(x / layout.horizontalDpPerKm, boundaryName).y;
}

/** Returns the y of a boundary under the left edge, the center and the right edge of a label. */
function sampleUnderLabel(centerX: number, width: number, getY: (x: number) => number): number[] {
  return [centerX - width / 2, centerX, centerX + width / 2].map(getY);
}

function createSurfaceRequest(
  layout: SectionLayout,
  { name, kind, alongKm }: SectionStructures['surfaceFeatures'][number],
): LabelRequest {
  const { width, height } = estimateLabelSize(name);
  const target = layout.getBoundaryPoint(alongKm, 'surfaceKm');
  const candidates = SURFACE_SHIFTS.map((shift) => {
    const x = clampNumber(target.x + shift * width, width / 2, layout.size.width - width / 2);
    const groundYs = sampleUnderLabel(x, width, (edgeX) =>
      getBoundaryY(layout, edgeX, 'surfaceKm'),
    );
    const baseY = Math.min(layout.getPoint(0, 0).y, ...groundYs);
    return { x, y: baseY - MAX_TICK_HEIGHT - LABEL_GAP - height / 2 };
  });
  return { text: name, kind, target, candidates };
}

function createBodyRequests(layout: SectionLayout, body: BodyIntersection): LabelRequest[] {
  const { x: left, y: top } = layout.getPoint(body.startKm, body.topKm);
  const { x: right, y: bottom } = layout.getPoint(body.endKm, body.bottomKm);
  if (Math.min(right - left, bottom - top) < MIN_LABELLED_SIDE || top > layout.size.height)
    return [];
  const text = body.name.replace(/ (reservoir|fault zone)$/, '\n$1');
  const { width, height } = estimateLabelSize(text);
  const x = (left + right) / 2;
  const y = (top + bottom) / 2;
  const candidates = [
    { x, y: bottom + height / 2 + LABEL_GAP },
    { x: right + width / 2 + LABEL_GAP, y },
    { x: left - width / 2 - LABEL_GAP, y },
    { x, y: top - height / 2 - LABEL_GAP },
  ].filter((center) => center.y - height / 2 > getBoundaryY(layout, center.x, 'surfaceKm'));
  return [{ text, kind: 'structure', candidates }];
}

function createDecollementRequests(layout: SectionLayout, interval: Interval): LabelRequest[] {
  const text = 'Basal fault';
  const { width, height } = estimateLabelSize(text);
  const left = interval.startKm * layout.horizontalDpPerKm;
  const freeWidth = interval.endKm * layout.horizontalDpPerKm - left - width;
  if (freeWidth < 0) return [];
  const candidates = WIDTH_FRACTIONS.map((fraction) => {
    const x = left + width / 2 + fraction * freeWidth;
    const faultYs = sampleUnderLabel(x, width, (edgeX) =>
      getBoundaryY(layout, edgeX, 'crustTopKm'),
    );
    return { x, y: Math.max(...faultYs) + height / 2 + 1 };
  });
  return [{ text, kind: 'structure', candidates }];
}

interface Band {
  text: string;
  kind: SectionLabelKind;
  getTopY: (x: number) => number;
  getBottomY: (x: number) => number;
}

/** The candidates lie where the band is thick enough to hold the label, near its top. */
function createBandRequest(
  { size }: SectionLayout,
  { text, kind, getTopY, getBottomY }: Band,
): LabelRequest {
  const { width, height } = estimateLabelSize(text);
  const candidates = WIDTH_FRACTIONS.flatMap((fraction) => {
    const x = width / 2 + fraction * Math.floor(size.width - width);
    const top = Math.max(...sampleUnderLabel(x, width, getTopY));
    const thickness = Math.min(size.height, ...sampleUnderLabel(x, width, getBottomY)) - top;
    return thickness < height ? [] : { x, y: top + Math.min(thickness / 2, 2 * height) };
  });
  return { text, kind, candidates };
}

function listBands(layout: SectionLayout): Band[] {
  const getSurfaceY = (x: number): number => getBoundaryY(layout, x, 'surfaceKm');
  const getCrustTopY = (x: number): number => getBoundaryY(layout, x, 'crustTopKm');
  const getMohoY = (x: number): number => getBoundaryY(layout, x, 'mohoKm');
  const getSeaLevelY = (): number => layout.getPoint(0, 0).y;
  return [
    { text: 'Oceanic crust', kind: 'layer', getTopY: getCrustTopY, getBottomY: getMohoY },
    { text: 'Mantle', kind: 'layer', getTopY: getMohoY, getBottomY: () => layout.size.height },
    { text: 'Ocean', kind: 'ocean', getTopY: getSeaLevelY, getBottomY: getSurfaceY },
  ];
}

/** Returns the labels of a section in descending priority. */
export function createLabelRequests(
  layout: SectionLayout,
  { surfaceFeatures, bodies, decollements }: SectionStructures,
): LabelRequest[] {
  return [
    ...surfaceFeatures.map((feature) => createSurfaceRequest(layout, feature)),
    ...bodies.flatMap((body) => createBodyRequests(layout, body)),
    ...decollements.flatMap((interval) => createDecollementRequests(layout, interval)),
    ...listBands(layout).map((band) => createBandRequest(layout, band)),
  ];
}
