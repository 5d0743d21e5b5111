import type { QuakeCatalog, QuakeSelection } from '../../types/catalog';
import type { Size } from '../../types/geometry';
import type { CrossSectionLine, DensityLayer, SectionDot, SectionLabel } from '../../types/section';
import type { SlicedTask } from '../../types/slicedTask';
import { createLabelRequests } from './createLabelRequests';
import { createSectionLayout, type SectionLayout } from './createSectionLayout';
import { listDots } from './hypocenterGrid';
import { intersectStructures } from './intersectStructures';
import { positionLabels } from './positionLabels';
import { projectQuakes, type ProjectedQuakes } from './projectQuakes';
import { traceGeology, type GeologyPaths } from './traceGeology';
import { traceEpicenters, traceHypocenters } from './traceQuakes';

/** A section of up to this many dots is built in one slice, so it needs no loading state. */
const MAX_SINGLE_SLICE_DOT_COUNT = 500;

/** Everything that one plot draws, so that it stays consistent while the next one is built. */
export interface Section {
  /** The catalog that the dots index. */
  catalog: QuakeCatalog;
  layout: SectionLayout;
  quakes: ProjectedQuakes;
  dots: SectionDot[];
  geology: GeologyPaths;
  hypocenterLayers: DensityLayer[];
  epicenterLayers: DensityLayer[];
  labels: SectionLabel[];
}

export function* buildSection(
  selection: QuakeSelection,
  line: CrossSectionLine,
  plotSize: Size,
): SlicedTask<Section> {
  const { catalog } = selection;
  const layout = createSectionLayout(line, plotSize);
  const quakes = yield* projectQuakes(selection, layout);
  const isDense = quakes.hypocenters.occupiedCount > MAX_SINGLE_SLICE_DOT_COUNT;
  if (isDense) yield;
  const dots = yield* listDots(quakes.hypocenters, catalog, layout);
  if (isDense) yield;
  const hypocenterLayers = yield* traceHypocenters(dots, catalog.magnitudes, plotSize);
  if (isDense) yield;
  const structures = intersectStructures(layout.projection, line.widthKm);
  return {
    catalog,
    layout,
    quakes,
    dots,
    geology: traceGeology(layout, structures),
    hypocenterLayers,
    epicenterLayers: traceEpicenters(quakes.epicenterCounts, layout),
    labels: positionLabels(createLabelRequests(layout, structures), plotSize, quakes.hypocenters),
  };
}
