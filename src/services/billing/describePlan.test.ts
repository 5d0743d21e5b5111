import { DAY_MS, HOUR_MS } from '../time/durations';
import { describeExpiry } from './describePlan';

const NOW = Date.parse('2027-01-09T08:00:00-10:00');

it.each([
  ['Never expires', { planId: 'lifetime' }],
  ['Ends 11:00 AM HST', { planId: 'daily', accessEndsAt: NOW + 3 * HOUR_MS }],
  ['Ends Jan 10, 8:00 AM HST', { planId: 'daily', accessEndsAt: NOW + DAY_MS }],
  ['Renews Jan 19, 2027', { planId: 'monthly', expiresAt: NOW + 10 * DAY_MS, willRenew: true }],
  ['Ends Jan 19, 2027', { planId: 'monthly', expiresAt: NOW + 10 * DAY_MS, willRenew: false }],
  ['Paid through Jan 10, 2027', { planId: 'monthly', expiresAt: NOW + DAY_MS, willRenew: null }],
  ['Renews until you cancel', { planId: 'monthly', expiresAt: null, willRenew: true }],
  ['Does not renew', { planId: 'monthly', expiresAt: null, willRenew: false }],
  [
    'Renewal not confirmed yet. Works until Jan 11, 2027',
    { planId: 'monthly', expiresAt: NOW - DAY_MS, accessEndsAt: NOW + 2 * DAY_MS },
  ],
])('describes an expiry as "%s"', (expectedText, activePlan) => {
  expect(describeExpiry(activePlan, NOW)).toBe(expectedText);
});
