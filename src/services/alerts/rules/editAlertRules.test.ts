import { applyRuleDraft, createRule, setRuleEnabled, upsertRule } from './editAlertRules';

const draft = { type: 'mag', minMag: 3, region: 'hawaii' };
const rule = createRule(draft, 'second', 100);

it('restarts a rule whose threshold changes', () => {
  expect(applyRuleDraft(rule, { ...draft, minMag: 2 }, 200).activeSince).toBe(200);
});

it('does not restart a rule whose quiet hours change', () => {
  const quietDraft = { ...draft, quietStart: '22:00', quietEnd: '06:00' };

  expect(applyRuleDraft(rule, quietDraft, 200).activeSince).toBe(100);
});

it('restarts a rule that is enabled again', () => {
  expect(setRuleEnabled({ ...rule, enabled: false }, true, 200).activeSince).toBe(200);
});

it('restores a deleted rule at its former index', () => {
  const otherRules = [createRule(draft, 'first', 50), createRule(draft, 'third', 150)];

  expect(upsertRule(otherRules, rule).map(({ id }) => id)).toEqual(['first', 'second', 'third']);
});
