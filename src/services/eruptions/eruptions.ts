import hualalai from '../../../assets/eruptions/hualalai.json';
import kamaehuakanaloa from '../../../assets/eruptions/kamaehuakanaloa.json';
import kilauea from '../../../assets/eruptions/kilauea.json';
import maunaKea from '../../../assets/eruptions/mauna-kea.json';
import maunaLoa from '../../../assets/eruptions/mauna-loa.json';
import type { Eruption } from '../../types/eruption';
import type { VolcanoId } from '../../types/volcano';
import { VOLCANO_IDS } from '../geometry/volcanoes';
import { eruptionSchema } from './eruptionSchema';
import { getStartYear } from './eruptionYears';

const ERUPTION_FILES: Record<VolcanoId, unknown[]> = {
  kilauea,
  maunaLoa,
  hualalai,
  maunaKea,
  kamaehuakanaloa,
};

/** Newest first. */
export const ERUPTIONS: Eruption[] = VOLCANO_IDS.flatMap((volcano) =>
  ERUPTION_FILES[volcano].map((row) => ({ ...eruptionSchema.parse(row), volcano })),
).sort((first, second) => getStartYear(second.dating) - getStartYear(first.dating));
