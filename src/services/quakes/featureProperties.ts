const PROPERTY_NAMES = [
  ...['mag', 'magnitude', 'magtype', 'magnitudetype'],
  ...['time', 'origintime', 'timestamp', 'datetime', 'date', 'updated'],
  ...['depth', 'depthkm', 'lat', 'latitude'],
  ...['id', 'eventid', 'publicid', 'ids'],
  ...['place', 'locality', 'location', 'flynnregion', 'region'],
  ...['url', 'type', 'status'],
] as const;

const MAX_CACHED_KEY_COUNT = 1000;
const DECIMAL_PATTERN = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;

type PropertyName = (typeof PROPERTY_NAMES)[number];

export type FeatureProperties = Partial<Record<PropertyName, unknown>>;

// Features repeat the same keys, and normalizing a key costs more than parsing it.
const propertyNameByKey = new Map<string, PropertyName | null>();

function resolvePropertyName(key: string): PropertyName | null {
  const normalizedKey = key.toLowerCase().replace(/[\s_()/#-]/g, '');
  const propertyName = PROPERTY_NAMES.find((name) => name === normalizedKey) ?? null;
  if (propertyNameByKey.size >= MAX_CACHED_KEY_COUNT) propertyNameByKey.clear();
  propertyNameByKey.set(key, propertyName);
  return propertyName;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns the member of `value` whose key is `lowercaseKey` in any letter case. */
export function getMember(value: unknown, lowercaseKey: string): unknown {
  if (!isObject(value)) return undefined;
  const member = value[lowercaseKey];
  if (member !== undefined) return member;
  for (const key in value) {
    if (key.length === lowercaseKey.length && key.toLowerCase() === lowercaseKey) return value[key];
  }
  return undefined;
}

/** Returns the recognized, non-empty properties. Names ignore letter case and word separators. */
export function readFeatureProperties(feature: unknown): FeatureProperties {
  const source = getMember(feature, 'properties');
  const properties: FeatureProperties = {};
  if (!isObject(source)) return properties;
  for (const key in source) {
    const cachedName = propertyNameByKey.get(key);
    const name = cachedName === undefined ? resolvePropertyName(key) : cachedName;
    if (name === null) continue;
    const value = source[key];
    if (value !== null && value !== '') properties[name] = value;
  }
  return properties;
}

/** Returns a finite number or the value of a decimal string, else null. */
export function parseNumber(value: unknown): number | null {
  const number = typeof value === 'string' && DECIMAL_PATTERN.test(value) ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

/** Returns a string or the digits of a number, else the empty string. */
export function parseText(value: unknown): string {
  if (typeof value === 'string') return value;
  return typeof value === 'number' ? String(value) : '';
}
