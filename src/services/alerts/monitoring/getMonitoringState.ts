import type { AlertRule } from '../../../types/alertRule';
import { listRuleSources } from '../triggers/alertSources';
import type { CheckResult, Registration } from './monitoringRecords';

export type MonitoringState =
  | 'off'
  /** The check itself rejected. */
  | 'failed'
  | 'denied'
  | 'offline'
  /** Neither side has current data for any rule. */
  | 'stale'
  /** The server has yet to answer a change. */
  | 'pending'
  /** A change could not be sent to the server. */
  | 'unconfirmed'
  /** The server has the rules, but is unreachable or cannot notify for some of them. */
  | 'localOnly'
  | 'active';

export function getMonitoringState(
  rules: AlertRule[],
  registration: Registration | null,
  { isPermissionDenied, hasSyncFailed, localSources, staleSources }: CheckResult,
  isOnline: boolean,
): MonitoringState {
  const sources = listRuleSources(rules.filter(({ enabled }) => enabled));
  if (sources.length === 0 && registration === null) return 'off';
  if (isPermissionDenied) return 'denied';
  if (sources.length === 0 || !registration?.isConfirmed) {
    return hasSyncFailed ? 'unconfirmed' : 'pending';
  }
  if (!isOnline) return 'offline';
  if (sources.every((source) => staleSources.includes(source))) return 'stale';
  return localSources.length > 0 ? 'localOnly' : 'active';
}
