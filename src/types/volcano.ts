import type { Coordinates } from './geometry';

export type VolcanoId = 'kilauea' | 'maunaLoa' | 'hualalai' | 'maunaKea' | 'kamaehuakanaloa';

/** The coordinates are those of the summit. */
export interface Volcano extends Coordinates {
  id: VolcanoId;
  name: string;
  elevationM: number;
}
