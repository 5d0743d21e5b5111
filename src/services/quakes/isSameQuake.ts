import type { Quake } from '../../types/quake';

/** Compares identity, not content: each view builds its own object for a catalog row. */
export function isSameQuake(first: Quake | null, second: Quake): boolean {
  return first?.id === second.id && first.sourceId === second.sourceId;
}
