import type { BoundingBox } from '../../types/geometry';
import type { VolcanoId } from '../../types/volcano';

interface VolcanoProfile {
  /** States nothing that a new eruption would make false, nor does `description`. */
  tagline: string;
  description: string;
  /** A later eruption may precede an app update, so this calls no eruption the last. */
  eruptionNote?: string;
  viewport: BoundingBox;
}

export const VOLCANO_PROFILES: Record<VolcanoId, VolcanoProfile> = {
  kilauea: {
    tagline: 'The island’s most active',
    description:
      'Kīlauea is the youngest and most active volcano on the island. Halemaʻumaʻu, the crater inside its summit caldera, is honored as the home of Pele. Magma also travels underground along two rift zones: in 2018 it surfaced in lower Puna, where lava destroyed more than 700 structures.',
    viewport: { minLat: 19.22, maxLat: 19.5, minLon: -155.5, maxLon: -154.9 },
  },
  maunaLoa: {
    tagline: 'Earth’s largest active volcano',
    description:
      'Mauna Loa, the “long mountain,” covers half of the island and is the largest active volcano on Earth. Its eruptions usually open at the summit and can then move into a rift zone, as in 1984 and 2022. On its steep western side, lava can reach the coast within hours.',
    eruptionNote: 'erupted in 2022',
    viewport: { minLat: 19.15, maxLat: 19.68, minLon: -156, maxLon: -155.2 },
  },
  hualalai: {
    tagline: 'Above Kailua-Kona',
    description:
      'Hualālai rises directly behind Kailua-Kona and is the island’s third most active volcano, erupting two or three times in a thousand years. Its flows of 1800 and 1801 reached the sea, and Kona’s airport stands on one of them.',
    eruptionNote: 'erupted in 1801',
    viewport: { minLat: 19.52, maxLat: 19.9, minLon: -156.15, maxLon: -155.65 },
  },
  maunaKea: {
    tagline: 'The highest in Hawaiʻi',
    description:
      'Mauna Kea is the highest mountain in Hawaiʻi, and its summit is sacred to Native Hawaiians. It has outlived its shield-building stage and erupts only rarely, building cinder cones like those of about 4,600 years ago. Geologists do not consider it extinct.',
    eruptionNote: 'dormant',
    viewport: { minLat: 19.62, maxLat: 20.08, minLon: -155.8, maxLon: -155.05 },
  },
  kamaehuakanaloa: {
    tagline: 'Submarine · formerly Lōʻihi',
    description:
      'Kamaʻehuakanaloa, formerly Lōʻihi, is the youngest Hawaiian volcano and is still growing on the sea floor off Kaʻū. It is followed mainly by seismometers on land. In 1996 a swarm of more than 4,000 earthquakes accompanied the collapse of a new crater at its summit.',
    viewport: { minLat: 18.76, maxLat: 19.2, minLon: -155.65, maxLon: -154.95 },
  },
};
