// Schematic shapes; docs/cross-section.md lists their sources. Depths are below sea level.

export type Vertex = [lat: number, lon: number];

interface Body {
  name: string;
  topKm: number;
  bottomKm: number;
}

/** Circular in map view. */
export interface Ellipsoid extends Body {
  shape: 'ellipsoid';
  center: Vertex;
  radiusKm: number;
}

/** A polygon in map view, with vertical sides. */
export interface Prism extends Body {
  shape: 'prism';
  polygon: Vertex[];
}

export const BODIES: (Ellipsoid | Prism)[] = [
  {
    name: 'Pāhala sills',
    shape: 'ellipsoid',
    center: [19.19, -155.45],
    radiusKm: 7.5,
    // Spans the catalog depths (29-36 km) and the published, relocated depths (36-43 km).
    topKm: 29,
    bottomKm: 43,
  },
  {
    name: 'South caldera reservoir',
    shape: 'ellipsoid',
    center: [19.394, -155.277],
    radiusKm: 1.6,
    topKm: 1.9,
    bottomKm: 3.9,
  },
  {
    name: 'Halemaʻumaʻu reservoir',
    shape: 'ellipsoid',
    center: [19.409, -155.279],
    radiusKm: 1,
    topKm: 0,
    bottomKm: 1,
  },
  {
    name: 'Magma reservoir',
    shape: 'prism',
    // Mauna Loa's dike-like body: 9 km along the caldera and rift, drawn 1.5 km thick.
    polygon: [
      [19.4996, -155.5861],
      [19.4938, -155.5731],
      [19.4204, -155.6099],
      [19.4262, -155.6229],
    ],
    topKm: -1,
    bottomKm: 4,
  },
  {
    name: 'Mantle fault zone',
    shape: 'prism',
    polygon: [
      [19.31, -155.32],
      [19.4, -155.32],
      [19.4, -155.22],
      [19.31, -155.22],
    ],
    topKm: 28,
    bottomKm: 33,
  },
];

/** Where the south and west flanks slip on the oceanic crust (USGS 2021 hazard model). */
export const DECOLLEMENT_POLYGONS: Vertex[][] = [
  [
    [19.333, -154.683],
    [18.897, -155.687],
    [19.237, -155.703],
    [19.258, -155.563],
    [19.343, -155.515],
    [19.452, -155.515],
    [19.515, -155.483],
    [19.465, -155.317],
    [19.347, -155.202],
    [19.408, -154.995],
    [19.509, -154.806],
  ],
  [
    [19.242, -155.767],
    [19.275, -155.95],
    [19.567, -156.083],
    [19.758, -156.333],
    [19.925, -156.175],
    [19.733, -155.8],
    [19.34, -155.708],
  ],
];
