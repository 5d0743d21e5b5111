import { z } from 'zod';
import { USGS_URL } from '../../src/services/http/officialLinks';
import { FDSN_REQUEST_INTERVAL_MS } from '../../src/services/quakes/fetchFdsnPages';
import { PURCHASE_SETTINGS } from './purchases/purchaseSettings';
import { PUSH_SETTINGS } from './push/pushSettings';

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** Addresses whose X-Forwarded-For is trusted. A public client cannot forge its address. */
  TRUSTED_PROXIES: z.string().default('loopback,linklocal,uniquelocal'),
  /** Per client address and instance. A carrier puts many phones behind one address. */
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  USGS_URL: z.url().default(USGS_URL),
  HVO_URL: z.url().default('https://volcanoes.usgs.gov'),
  NOAA_URL: z.url().default('https://gml.noaa.gov'),
  FDSN_REQUEST_INTERVAL_MS: z.coerce.number().min(0).default(FDSN_REQUEST_INTERVAL_MS),
  ...PURCHASE_SETTINGS,
  ...PUSH_SETTINGS,
});

export type ServerConfig = z.infer<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

export function parseConfig(environment: Environment): ServerConfig {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
