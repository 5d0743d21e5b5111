import type { Vertex } from './structures';

/** Rift zones and faults, as polylines through named vents and scarps. */
export const SURFACE_TRACES: { name: string; polyline: Vertex[] }[] = [
  // Kīlauea
  {
    name: 'East Rift',
    polyline: [
      [19.3929, -155.2491],
      [19.369, -155.222],
      [19.366, -155.17],
      [19.37, -155.143],
      [19.388, -155.105],
      [19.462, -154.909],
      [19.51, -154.825],
    ],
  },
  {
    name: 'Southwest Rift',
    polyline: [
      [19.3887, -155.3104],
      [19.3477, -155.3526],
      [19.3059, -155.3648],
      [19.288, -155.3921],
      [19.2228, -155.4216],
    ],
  },
  {
    name: 'Hilina faults',
    polyline: [
      [19.26, -155.36],
      [19.291, -155.304],
      [19.31, -155.23],
      [19.315, -155.15],
      [19.35, -155.05],
    ],
  },
  {
    name: 'Koaʻe faults',
    polyline: [
      [19.313, -155.356],
      [19.34, -155.28],
      [19.367, -155.22],
    ],
  },
  // Mauna Loa
  {
    name: 'Northeast Rift',
    polyline: [
      [19.5034, -155.5548],
      [19.53, -155.46],
      [19.52, -155.3],
      [19.55, -155.22],
    ],
  },
  {
    name: 'Southwest Rift',
    polyline: [
      [19.4471, -155.6024],
      [19.3879, -155.6359],
      [19.2729, -155.732],
      [19.2136, -155.7419],
      [19.1623, -155.7328],
    ],
  },
  {
    name: 'Kaʻōiki faults',
    polyline: [
      [19.31, -155.45],
      [19.382, -155.365],
      [19.44, -155.3],
    ],
  },
];
