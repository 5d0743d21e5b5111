/** Colors of Modified Mercalli intensities I to X, after the USGS ShakeMap palette. */
export const INTENSITY_COLORS = [
  '#C9D2F2',
  '#A9DCEE',
  '#93E2D2',
  '#B2E68E',
  '#F5DF5A',
  '#FBBF54',
  '#F98A3C',
  '#F4645A',
  '#DE3F3F',
  '#B92B3A',
];
