import earthquakeBasics from '../../../assets/faq/earthquake-basics.json';
import hawaiiEarthquakes from '../../../assets/faq/hawaii-earthquakes.json';
import howVolcanoesWork from '../../../assets/faq/how-volcanoes-work.json';
import hualalai from '../../../assets/faq/hualalai.json';
import islandGeology from '../../../assets/faq/island-geology.json';
import islandHistory from '../../../assets/faq/island-history.json';
import kamaehuakanaloa from '../../../assets/faq/kamaehuakanaloa.json';
import kilauea from '../../../assets/faq/kilauea.json';
import lavaGasVog from '../../../assets/faq/lava-gas-vog.json';
import maunaKea from '../../../assets/faq/mauna-kea.json';
import maunaLoa from '../../../assets/faq/mauna-loa.json';
import monitoring from '../../../assets/faq/monitoring.json';
import namesAndTraditions from '../../../assets/faq/names-and-traditions.json';
import safety from '../../../assets/faq/safety.json';
import tsunamis from '../../../assets/faq/tsunamis.json';
import usingOlai from '../../../assets/faq/using-olai.json';
import visiting from '../../../assets/faq/visiting.json';
import type { FaqCategory, FaqEntry } from '../../types/faq';

/** In display order. */
const CATEGORY_FILES = [
  earthquakeBasics,
  hawaiiEarthquakes,
  safety,
  tsunamis,
  howVolcanoesWork,
  kilauea,
  maunaLoa,
  hualalai,
  maunaKea,
  kamaehuakanaloa,
  lavaGasVog,
  monitoring,
  islandGeology,
  islandHistory,
  namesAndTraditions,
  visiting,
  usingOlai,
];

export const FAQ_CATEGORIES: FaqCategory[] = CATEGORY_FILES.map((file) => ({
  ...file,
  entries: file.entries.map((entry) => ({ ...entry, category: file.id })),
}));

export const FAQ_ENTRIES: FaqEntry[] = FAQ_CATEGORIES.flatMap(({ entries }) => entries);

export function findFaqCategory(categoryId: string): FaqCategory | undefined {
  return FAQ_CATEGORIES.find(({ id }) => id === categoryId);
}

export function findFaqEntry(entryId: number): FaqEntry | undefined {
  return FAQ_ENTRIES.find(({ id }) => id === entryId);
}
