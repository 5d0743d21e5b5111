import { z } from 'zod';
import type { SwarmTracking } from '../../../types/alertEvent';
import type { RecordDefinition } from '../../../types/storage';
import { deviceRequestSchema } from '../deviceApi';
import { ALERT_SOURCES } from '../triggers/alertSources';
import { swarmTrackingSchema } from '../triggers/swarmTrackingSchema';
import { EMPTY_SWARM_TRACKING } from '../triggers/trackSwarms';

const registrationSchema = deviceRequestSchema
  .pick({ installationId: true, revision: true, platform: true, token: true })
  .extend({ deviceId: z.string().nullish(), profileJson: z.string(), isConfirmed: z.boolean() });

export type Registration = z.infer<typeof registrationSchema>;

/** What was last sent to the server. Null while the server holds nothing about this device. */
export const registrationRecord: RecordDefinition<Registration | null> = {
  key: 'alertRegistration',
  version: 1,
  schema: registrationSchema.nullable(),
  defaultValue: null,
};

const checkResultSchema = z.object({
  /** When the rules were last compared with current data, by either side. */
  checkedAt: z.number().nullable(),
  isPermissionDenied: z.boolean(),
  hasSyncFailed: z.boolean(),
  /** The sources that only the app monitors. */
  localSources: z.array(z.enum(ALERT_SOURCES)),
  /** The sources of which neither side has current data. */
  staleSources: z.array(z.enum(ALERT_SOURCES)),
});

export type CheckResult = z.infer<typeof checkResultSchema>;

export const lastCheckRecord: RecordDefinition<CheckResult> = {
  key: 'lastAlertCheck',
  version: 1,
  schema: checkResultSchema,
  defaultValue: {
    checkedAt: null,
    isPermissionDenied: false,
    hasSyncFailed: false,
    localSources: [],
    staleSources: [],
  },
};

export const swarmTrackingRecord: RecordDefinition<SwarmTracking> = {
  key: 'swarmTracking',
  version: 1,
  schema: swarmTrackingSchema,
  defaultValue: EMPTY_SWARM_TRACKING,
};
