import type { Coordinates } from '../../types/geometry';
import { computeDistanceKm } from './greatCircle';
import { VOLCANOES } from './volcanoes';

interface Landmark extends Coordinates {
  /** Completes the phrase "near …". */
  name: string;
}

/** Town centers are from GeoNames; the other positions are from the USGS gazetteer. */
const LANDMARKS: Landmark[] = [
  { name: 'Kīlauea’s summit', lat: 19.407, lon: -155.284 },
  { name: 'Kīlauea’s upper East Rift', lat: 19.369, lon: -155.222 },
  { name: 'Kīlauea’s middle East Rift', lat: 19.388, lon: -155.105 },
  { name: 'Kīlauea’s Southwest Rift', lat: 19.306, lon: -155.365 },
  { name: 'Kīlauea’s south flank', lat: 19.315, lon: -155.15 },
  { ...VOLCANOES.maunaLoa, name: 'Mauna Loa’s summit' },
  { name: 'Mauna Loa’s Southwest Rift', lat: 19.273, lon: -155.732 },
  { name: 'Kaʻōiki', lat: 19.43, lon: -155.454 },
  VOLCANOES.hualalai,
  VOLCANOES.maunaKea,
  VOLCANOES.kamaehuakanaloa,
  { name: 'Pāhala', lat: 19.203, lon: -155.479 },
  { name: 'Nāʻālehu', lat: 19.062, lon: -155.583 },
  { name: 'Ocean View', lat: 19.096, lon: -155.775 },
  { name: 'Captain Cook', lat: 19.497, lon: -155.922 },
  { name: 'Kailua-Kona', lat: 19.64, lon: -155.999 },
  { name: 'Waimea', lat: 20.023, lon: -155.673 },
  { name: 'Hāwī', lat: 20.241, lon: -155.834 },
  { name: 'Honokaʻa', lat: 20.079, lon: -155.467 },
  { name: 'Hilo', lat: 19.73, lon: -155.091 },
  { name: 'Leilani Estates', lat: 19.47, lon: -154.918 },
  { name: 'Kalapana', lat: 19.357, lon: -154.975 },
  { name: 'Maui', lat: 20.8, lon: -156.3 },
  { name: 'Molokaʻi', lat: 21.1, lon: -157 },
  { name: 'Oʻahu', lat: 21.5, lon: -158 },
  { name: 'Kauaʻi', lat: 22.1, lon: -159.5 },
];

export function findNearestLandmark(coordinates: Coordinates): Landmark {
  const distancesKm = LANDMARKS.map((landmark) => computeDistanceKm(coordinates, landmark));
  return LANDMARKS[distancesKm.indexOf(Math.min(...distancesKm))];
}
