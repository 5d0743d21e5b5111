import type { EruptionType } from '../../types/eruption';

export const ERUPTION_TYPES = ['summit', 'flank', 'explosive', 'submarine'] as const;

export const ERUPTION_TYPE_LABELS: Record<EruptionType, string> = {
  summit: 'Summit',
  flank: 'Rift zone or flank',
  explosive: 'Explosive',
  submarine: 'Undersea',
};
