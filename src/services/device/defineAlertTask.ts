import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import type { AppServices } from '../../types/services';
import type { RecordStore } from '../../types/storage';
import { checkAlerts } from '../alerts/monitoring/checkAlerts';
import { registrationRecord } from '../alerts/monitoring/monitoringRecords';
import { alertRulesRecord } from '../alerts/rules/alertRulesRecord';

const TASK_NAME = 'check-alerts';
/** The shortest interval that Android allows. Both platforms treat it as a lower bound. */
const INTERVAL_MINUTES = 15;

/** A registration without an enabled rule is a deletion that the server has not confirmed. */
function isTaskNeeded(recordStore: RecordStore): boolean {
  const hasEnabledRule = recordStore.getRecord(alertRulesRecord).some(({ enabled }) => enabled);
  return hasEnabledRule || recordStore.getRecord(registrationRecord) !== null;
}

function setTaskRegistered(isRegistered: boolean): Promise<void> {
  return isRegistered
    ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK_NAME);
}

/** Keeps the task registered only while it has work, so that the system does not wake an idle app. */
async function trackTaskRegistration(recordStore: RecordStore): Promise<void> {
  let isRegistered: boolean | undefined;
  let lastUpdate = Promise.resolve();

  async function applyRegistration(): Promise<void> {
    const isNeeded = isTaskNeeded(recordStore);
    if (isNeeded !== isRegistered) await setTaskRegistered(isNeeded);
    isRegistered = isNeeded;
  }

  function enqueueUpdate(): void {
    // After a failure `isRegistered` is unchanged, so the next record change retries.
    lastUpdate = lastUpdate.then(applyRegistration).catch(() => undefined);
  }

  await recordStore.loadRecords();
  recordStore.subscribe(enqueueUpdate);
  enqueueUpdate();
}

/** Must be called at module scope, because the system runs the task without rendering the app. */
export function defineAlertTask(services: AppServices): void {
  TaskManager.defineTask(TASK_NAME, () =>
    checkAlerts(services).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  void trackTaskRegistration(services.recordStore);
}
