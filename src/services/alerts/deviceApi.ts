import { z } from 'zod';
import { coordinatesSchema } from '../storage/settingsRecord';
import { alertEventSchema } from './log/alertEventSchema';
import { alertRuleSchema, MAX_RULE_COUNT } from './rules/alertRuleSchema';
import { ALERT_SOURCES } from './triggers/alertSources';
import { swarmTrackingSchema } from './triggers/swarmTrackingSchema';

export const DEVICES_PATH = '/devices';
export const TEST_PUSH_PATH = '/devices/test';

/** The most events in one request or response. The rest follow in later ones. */
export const MAX_SYNC_EVENT_COUNT = 200;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const pushTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  /** The character class keeps an APNs token from changing the URL path that contains it. */
  token: z.string().regex(/^[\w:-]{1,1024}$/),
});

export const installationSchema = z.object({ installationId: z.uuid() });

/** The body of `POST /devices`. An empty `rules` deletes the device. */
export const deviceRequestSchema = installationSchema.extend({
  ...pushTokenSchema.shape,
  /** Increases with each change, so that a delayed request cannot undo a later one. */
  revision: z.int32().min(0),
  rules: z.array(alertRuleSchema).max(MAX_RULE_COUNT),
  homePoint: coordinatesSchema.nullable(),
  units: z.enum(['km', 'mi']),
  timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone'),
  /** The events that the app has logged since the last response, from either side. */
  events: z.array(alertEventSchema).max(MAX_SYNC_EVENT_COUNT),
});

export const deviceResponseSchema = z.object({
  /** The sources whose rules the server notifies for. The app notifies for the others. */
  monitoredSources: z.array(z.enum(ALERT_SOURCES)),
  /** When the server last completed a monitoring cycle. */
  checkedAt: z.number().nullable(),
  /** The server's events that no request has listed yet. */
  events: z.array(alertEventSchema),
  /** For a swarm rule: lets the app take over without mistaking an old swarm for a new one. */
  swarmTracking: swarmTrackingSchema.optional(),
});

export type DeviceRequest = z.infer<typeof deviceRequestSchema>;

export type DeviceResponse = z.infer<typeof deviceResponseSchema>;
