import type { CrossSectionLine } from '../../types/section';

/** `start` and `end` are [latitude, longitude]. Each line passes through the structures it shows. */
const PRESETS = [
  {
    id: 'kilauea-southwest-rift',
    name: 'Kīlauea SW rift',
    start: [19.06, -155.555],
    end: [19.5, -155.198],
    widthKm: 20,
    maxDepthKm: 50,
  },
  {
    id: 'kilauea-summit',
    name: 'Kīlauea summit',
    start: [19.325, -155.278],
    end: [19.47, -155.278],
    widthKm: 4,
    maxDepthKm: 15,
  },
  {
    id: 'kilauea-east-rift',
    name: 'Kīlauea East Rift',
    start: [19.34, -155.27],
    end: [19.517, -154.75],
    widthKm: 10,
    maxDepthKm: 15,
  },
  {
    id: 'kilauea-south-flank',
    name: 'Kīlauea south flank',
    start: [19.45, -155.175],
    end: [19.17, -155.075],
    widthKm: 14,
    maxDepthKm: 20,
  },
  {
    id: 'pahala',
    name: 'Deep Pāhala',
    start: [19.11, -155.64],
    end: [19.27, -155.26],
    widthKm: 16,
    maxDepthKm: 50,
  },
  {
    id: 'mauna-loa-summit',
    name: 'Mauna Loa summit',
    start: [19.34, -155.66],
    end: [19.58, -155.536],
    widthKm: 14,
    maxDepthKm: 15,
  },
  {
    id: 'mauna-loa-kilauea',
    name: 'Kona to Puna',
    start: [19.577, -156.2],
    end: [19.296, -154.75],
    widthKm: 30,
    maxDepthKm: 60,
  },
  {
    id: 'hualalai-mauna-kea',
    name: 'Hualālai to Mauna Kea',
    start: [19.596, -156.17],
    end: [19.964, -155.02],
    widthKm: 40,
    maxDepthKm: 60,
  },
  {
    id: 'kamaehuakanaloa',
    name: 'Kamaʻehuakanaloa',
    start: [19.31, -155.53],
    end: [18.74, -155.15],
    widthKm: 20,
    maxDepthKm: 60,
  },
];

export const PRESET_LINES: CrossSectionLine[] = PRESETS.map(
  ({ start: [startLat, startLon], end: [endLat, endLon], ...fields }) => ({
    ...fields,
    startLat,
    startLon,
    endLat,
    endLon,
    preset: true,
  }),
);

export const DEFAULT_LINE = PRESET_LINES[0];
