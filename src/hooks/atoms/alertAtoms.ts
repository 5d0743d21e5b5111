import { atom } from 'jotai';
import { alertLogRecord } from '../../services/alerts/log/alertLogRecord';
import { getMonitoringState } from '../../services/alerts/monitoring/getMonitoringState';
import {
  lastCheckRecord,
  registrationRecord,
} from '../../services/alerts/monitoring/monitoringRecords';
import { alertRulesRecord } from '../../services/alerts/rules/alertRulesRecord';
import { createRecordAtom } from './createRecordAtom';
import { isOnlineAtom } from './deviceAtoms';

const registrationAtom = createRecordAtom(registrationRecord);
const logEntriesAtom = createRecordAtom(alertLogRecord);

export const alertRulesAtom = createRecordAtom(alertRulesRecord);

export const alertLogAtom = atom((get) => get(logEntriesAtom).map(({ event }) => event));

export const lastAlertCheckAtom = createRecordAtom(lastCheckRecord);

/** Whether the last check rejected. That is not stored, because the usual cause is full storage. */
export const hasAlertCheckFailedAtom = atom(false);

export const monitoringStateAtom = atom((get) =>
  get(hasAlertCheckFailedAtom)
    ? 'failed'
    : getMonitoringState(
        get(alertRulesAtom),
        get(registrationAtom),
        get(lastAlertCheckAtom),
        get(isOnlineAtom),
      ),
);

const checkRequestCountAtom = atom(0);

/** Writing it starts an alert check. */
export const alertCheckRequestAtom = atom(
  (get) => get(checkRequestCountAtom),
  (_get, set) => set(checkRequestCountAtom, (requestCount) => requestCount + 1),
);
