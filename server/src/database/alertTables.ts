import type { ColumnType, Generated } from 'kysely';
import type { AlertEvent, AlertSource, SwarmTracking } from '../../../src/types/alertEvent';
import type { AlertProfile } from '../../../src/types/alertRule';
import type { EventNotification, PushPlatform } from '../../../src/types/push';

type Json<Value> = ColumnType<Value, string, string>;

/** What one monitoring cycle passes to the next. */
export interface MonitorSnapshot {
  /** The time of the first cycle. Nothing earlier fires a rule. */
  startedAt: number;
  swarmTracking: SwarmTracking;
  /** Identifies the triggers that every device has been evaluated against. */
  triggerKeys: string[];
}

export interface AlertTables {
  devices: {
    /** The SHA-256 of the installation id, which is the device's only credential. */
    id: string;
    revision: number;
    platform: PushPlatform;
    token: string | null;
    token_registered_at: Date;
    token_disabled_at: Date | null;
    /** When a push last failed, unless a later one succeeded. */
    push_failed_at: Date | null;
    profile: Json<AlertProfile>;
    topics: string[];
    /** Whether the device has changed since it was evaluated against every current trigger. */
    needs_evaluation: boolean;
    seen_at: Date;
  };
  /** Keeps a delayed request from recreating a deleted device. */
  device_tombstones: {
    id: string;
    revision: number;
    deleted_at: Date;
  };
  alert_events: {
    device_id: string;
    id: string;
    event: Json<AlertEvent>;
    /** Whether the app has listed the event in a request. */
    is_acknowledged: boolean;
    recorded_at: Generated<Date>;
  };
  push_deliveries: {
    id: Generated<string>;
    device_id: string;
    event_id: string;
    notification: Json<EventNotification>;
    attempt_count: Generated<number>;
    next_attempt_at: Generated<Date>;
  };
  alert_monitors: {
    id: number;
    snapshot: Json<MonitorSnapshot>;
    current_sources: AlertSource[];
    checked_at: Date;
  };
}
