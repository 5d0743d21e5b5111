import type { Coordinates } from '../../../src/types/geometry';

/** Epicenters scatter normally about the segment from `from` to `to`. */
export interface SeismicZone {
  from: Coordinates;
  to: Coordinates;
  scatterKm: number;
  meanDepthKm: number;
  depthScatterKm: number;
  quakesPerDay: number;
}

export const SEISMIC_ZONES = {
  kilaueaSummit: {
    from: { lat: 19.412, lon: -155.279 },
    to: { lat: 19.385, lon: -155.275 },
    scatterKm: 1.3,
    meanDepthKm: 1.2,
    depthScatterKm: 0.9,
    quakesPerDay: 4,
  },
  eastRift: {
    from: { lat: 19.365, lon: -155.2 },
    to: { lat: 19.42, lon: -155 },
    scatterKm: 1,
    meanDepthKm: 2.6,
    depthScatterKm: 0.9,
    quakesPerDay: 4,
  },
  southwestRift: {
    from: { lat: 19.35, lon: -155.34 },
    to: { lat: 19.27, lon: -155.395 },
    scatterKm: 1.2,
    meanDepthKm: 3,
    depthScatterKm: 1.1,
    quakesPerDay: 3,
  },
  southFlank: {
    from: { lat: 19.3, lon: -155.24 },
    to: { lat: 19.35, lon: -155 },
    scatterKm: 2.4,
    meanDepthKm: 6.4,
    depthScatterKm: 1.2,
    quakesPerDay: 7,
  },
  mantleFault: {
    from: { lat: 19.36, lon: -155.28 },
    to: { lat: 19.2, lon: -155.36 },
    scatterKm: 3,
    meanDepthKm: 30,
    depthScatterKm: 2,
    quakesPerDay: 2,
  },
  deepPahala: {
    from: { lat: 19.16, lon: -155.49 },
    to: { lat: 19.23, lon: -155.41 },
    scatterKm: 2.2,
    meanDepthKm: 32.5,
    depthScatterKm: 2.4,
    quakesPerDay: 17,
  },
  kaoiki: {
    from: { lat: 19.33, lon: -155.49 },
    to: { lat: 19.47, lon: -155.42 },
    scatterKm: 3.5,
    meanDepthKm: 8,
    depthScatterKm: 1.6,
    quakesPerDay: 5,
  },
  maunaLoa: {
    from: { lat: 19.49, lon: -155.58 },
    to: { lat: 19.39, lon: -155.635 },
    scatterKm: 2,
    meanDepthKm: -0.8,
    depthScatterKm: 0.9,
    quakesPerDay: 5,
  },
  kamaehuakanaloa: {
    from: { lat: 18.96, lon: -155.26 },
    to: { lat: 18.85, lon: -155.24 },
    scatterKm: 3,
    meanDepthKm: 11,
    depthScatterKm: 2.5,
    quakesPerDay: 3,
  },
  konaFlank: {
    from: { lat: 19.25, lon: -155.8 },
    to: { lat: 19.7, lon: -155.9 },
    scatterKm: 7,
    meanDepthKm: 10,
    depthScatterKm: 3,
    quakesPerDay: 3,
  },
  plateFlexure: {
    from: { lat: 19.75, lon: -155.3 },
    to: { lat: 19.95, lon: -155.65 },
    scatterKm: 12,
    meanDepthKm: 24,
    depthScatterKm: 8,
    quakesPerDay: 3,
  },
} satisfies Record<string, SeismicZone>;
