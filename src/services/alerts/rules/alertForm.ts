import { z, type ZodType } from 'zod';
import type { AlertCriteria, AlertRuleDraft, AlertRuleType } from '../../../types/alertRule';
import type { RegionId } from '../../../types/filter';
import type { Settings, Units } from '../../../types/settings';
import { REGION_IDS } from '../../geometry/regions';
import { ALERT_RULE_TYPES, type ThresholdName } from './alertRuleSchema';
import { DEFAULT_ALERT_REGION } from './editAlertRules';
import {
  convertToStored,
  formatThreshold,
  getDisplayedRange,
  getThresholdUnit,
  parseDecimal,
} from './thresholds';

export const HOME_POINT_MESSAGE = 'Set a home point first';

/** Each threshold is the text as typed, in the user's units. */
const formValuesSchema = z.object({
  type: z.enum(ALERT_RULE_TYPES),
  region: z.enum(REGION_IDS),
  minMag: z.string(),
  maxDepthKm: z.string(),
  radiusKm: z.string(),
  tiltDeltaMicrorad: z.string(),
  /** Whether a depth or proximity rule uses `minMag`. */
  hasMinMag: z.boolean(),
  hasQuietHours: z.boolean(),
  quietStart: z.string(),
  quietEnd: z.string(),
  hasQuietOverride: z.boolean(),
});

export type AlertFormValues = z.infer<typeof formValuesSchema>;

type StoredThresholds = Partial<AlertRuleDraft & Record<ThresholdName, number>>;

const DEFAULT_DISTANCES = {
  km: { maxDepthKm: '5', radiusKm: '25' },
  mi: { maxDepthKm: '3', radiusKm: '15' },
};

export function isQuakeRuleType(type: AlertRuleType): boolean {
  return type === 'mag' || type === 'depth' || type === 'proximity';
}

/** Returns the regions that a rule can select. Swarms are detected only in Hawaii. */
export function listRuleRegions(type: AlertRuleType): readonly RegionId[] {
  if (type === 'swarm') return REGION_IDS.filter((region) => region !== 'world');
  return type === 'mag' || type === 'depth' ? REGION_IDS : [];
}

export function resolveRuleRegion(type: AlertRuleType, region: RegionId): RegionId {
  return listRuleRegions(type).includes(region) ? region : DEFAULT_ALERT_REGION;
}

function listThresholdNames({ type, hasMinMag }: AlertFormValues): ThresholdName[] {
  const optionalNames: ThresholdName[] = hasMinMag ? ['minMag'] : [];
  if (type === 'depth') return ['maxDepthKm', ...optionalNames];
  if (type === 'proximity') return ['radiusKm', ...optionalNames];
  if (type === 'tilt') return ['tiltDeltaMicrorad'];
  return type === 'mag' ? ['minMag'] : [];
}

/** Validates only the fields that the selected type uses. */
export function createAlertFormSchema({
  units,
  homePoint,
}: Pick<Settings, 'units' | 'homePoint'>): ZodType<AlertFormValues, AlertFormValues> {
  return formValuesSchema.superRefine((values, context) => {
    const addIssue = (field: keyof AlertFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (values.type === 'proximity' && homePoint === null) addIssue('type', HOME_POINT_MESSAGE);
    for (const name of listThresholdNames(values)) {
      const { min, max } = getDisplayedRange(name, units);
      const value = parseDecimal(values[name]);
      if (value >= min && value <= max) continue;
      addIssue(
        name,
        `Enter a number from ${min} to ${max} ${getThresholdUnit(name, units)}`.trim(),
      );
    }
    if (values.hasQuietHours && values.quietStart === values.quietEnd) {
      addIssue('quietEnd', 'Choose different start and end times');
    }
  });
}

/** Returns the values that display `rule`, or those of a new rule. */
export function createFormValues(rule: AlertRuleDraft | undefined, units: Units): AlertFormValues {
  const thresholds: StoredThresholds = rule ?? {};
  function formatField(name: ThresholdName, defaultText: string): string {
    const storedValue = thresholds[name];
    return storedValue === undefined ? defaultText : formatThreshold(name, storedValue, units);
  }
  return {
    type: rule?.type ?? 'mag',
    region: rule?.region ?? DEFAULT_ALERT_REGION,
    minMag: formatField('minMag', '3.0'),
    maxDepthKm: formatField('maxDepthKm', DEFAULT_DISTANCES[units].maxDepthKm),
    radiusKm: formatField('radiusKm', DEFAULT_DISTANCES[units].radiusKm),
    tiltDeltaMicrorad: formatField('tiltDeltaMicrorad', '2'),
    hasMinMag: thresholds.minMag !== undefined,
    hasQuietHours: rule?.quietStart !== undefined,
    quietStart: rule?.quietStart ?? '22:00',
    quietEnd: rule?.quietEnd ?? '06:00',
    hasQuietOverride: rule?.hasQuietOverride ?? false,
  };
}

function createCriteria(
  values: AlertFormValues,
  units: Units,
  thresholds: StoredThresholds,
): AlertCriteria {
  const { type } = values;
  const region = resolveRuleRegion(type, values.region);
  function readField(name: ThresholdName): number {
    const storedValue = thresholds[name];
    // The text is rounded, so parsing an unedited field would turn 25 km into 24.9 km.
    const isUnedited =
      storedValue !== undefined && formatThreshold(name, storedValue, units) === values[name];
    return isUnedited ? storedValue : convertToStored(name, parseDecimal(values[name]), units);
  }
  const minMag = values.hasMinMag ? readField('minMag') : undefined;
  switch (type) {
    case 'mag':
      return { type, region, minMag: readField('minMag') };
    case 'depth':
      return { type, region, minMag, maxDepthKm: readField('maxDepthKm') };
    case 'proximity':
      return { type, region, minMag, radiusKm: readField('radiusKm') };
    case 'tilt':
      return { type, region, tiltDeltaMicrorad: readField('tiltDeltaMicrorad') };
    default:
      return { type, region };
  }
}

/** `values` must have passed `createAlertFormSchema`. */
export function createRuleDraft(
  values: AlertFormValues,
  units: Units,
  editedRule?: AlertRuleDraft,
): AlertRuleDraft {
  const criteria = createCriteria(values, units, editedRule ?? {});
  if (!values.hasQuietHours) return criteria;
  const { quietStart, quietEnd, hasQuietOverride } = values;
  return { ...criteria, quietStart, quietEnd, hasQuietOverride };
}
