import { defineListRecord } from '../../storage/defineListRecord';
import { alertRuleSchema } from './alertRuleSchema';

/** In ascending order of `createdAt`. */
export const alertRulesRecord = defineListRecord('alertRules', 1, alertRuleSchema);
