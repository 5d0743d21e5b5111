import { createAlertFormSchema, createFormValues, createRuleDraft } from './alertForm';
import { ALERT_RULE_TYPES, alertRuleSchema } from './alertRuleSchema';
import { createRule } from './editAlertRules';

function createValues(overrides, units = 'km') {
  return { ...createFormValues(undefined, units), ...overrides };
}

function listErrors(overrides, units = 'km') {
  const schema = createAlertFormSchema({ units, homePoint: { lat: 19.4, lon: -155.2 } });
  return (
    schema.safeParse(createValues(overrides)).error?.issues.map(({ message }) => message) ?? []
  );
}

it.each([
  [{ minMag: '9.1' }, 'Enter a number from 0 to 9'],
  [{ minMag: '' }, 'Enter a number from 0 to 9'],
  [{ minMag: '-1' }, 'Enter a number from 0 to 9'],
  [{ minMag: '1e0' }, 'Enter a number from 0 to 9'],
  [{ type: 'depth', maxDepthKm: '701' }, 'Enter a number from 0 to 700 km'],
  [{ type: 'depth', hasMinMag: true, minMag: '3.4.5' }, 'Enter a number from 0 to 9'],
  [{ type: 'proximity', radiusKm: '0.9' }, 'Enter a number from 1 to 500 km'],
  [{ type: 'tilt', tiltDeltaMicrorad: '0,4' }, 'Enter a number from 0.5 to 50 µrad'],
  [{ hasQuietHours: true, quietEnd: '22:00' }, 'Choose different start and end times'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(listErrors(overrides)).toEqual([expectedMessage]);
});

it('states the range in miles', () => {
  const errors = listErrors({ type: 'proximity', radiusKm: '311' }, 'mi');

  expect(errors).toEqual(['Enter a number from 0.6 to 310.7 mi']);
});

it('ignores the fields of other rule types', () => {
  expect(listErrors({ type: 'fountain', minMag: 'x' })).toEqual([]);
});

it('accepts a decimal comma', () => {
  expect(createRuleDraft(createValues({ minMag: ' 3,5' }), 'km')).toMatchObject({ minMag: 3.5 });
});

it.each([
  ['10', 16.09344],
  ['310.7', 500],
])('stores %s mi as %d km', (radiusKm, expectedKm) => {
  const draft = createRuleDraft(createValues({ type: 'proximity', radiusKm }), 'mi');

  expect(draft.radiusKm).toBeCloseTo(expectedKm, 5);
});

it('keeps the exact radius of a rule that is saved again in other units', () => {
  const rule = { type: 'proximity', region: 'hawaii', radiusKm: 25 };

  expect(createRuleDraft(createFormValues(rule, 'mi'), 'mi', rule).radiusKm).toBe(25);
});

it('keeps a swarm rule in Hawaii', () => {
  const draft = createRuleDraft(createValues({ type: 'swarm', region: 'world' }), 'km');

  expect(draft.region).toBe('bigIslandLoihi');
});

it.each(ALERT_RULE_TYPES)('shows a stored %s rule as it was entered', (type) => {
  const values = createValues({ type, hasQuietHours: true, hasMinMag: type === 'mag' }, 'mi');
  const rule = createRule(createRuleDraft(values, 'mi'), crypto.randomUUID(), 0);

  expect(createFormValues(alertRuleSchema.parse(rule), 'mi')).toEqual(values);
});
