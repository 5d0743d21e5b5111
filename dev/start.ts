import { spawn, type ChildProcess } from 'node:child_process';
import { parseArgs } from 'node:util';
import { enqueueScheduledJobs } from '../server/src/jobs/startJobRunner';
import { dropDatabase } from './devDatabase';
import { DEFAULT_APP_PORT, getDevUrls } from './devUrls';
import { startMockProviders } from './providers/startMockProviders';
import { startDevServer } from './startDevServer';

/** A temporary database refetches the history at every start, so it gets a short one. */
const TEMPORARY_HISTORY_QUAKE_COUNT = 8000;

const { values: options } = parseArgs({
  options: {
    live: { type: 'boolean', default: false },
    phone: { type: 'boolean', default: false },
    optimized: { type: 'boolean', default: false },
    port: { type: 'string', default: String(DEFAULT_APP_PORT) },
    'temporary-database': { type: 'boolean', default: false },
  },
});

function startBundler(): ChildProcess {
  const entryArguments = options.phone
    ? ['dev/phone', '--dev-client', '--scheme', 'olai']
    : ['dev/browser', '--web'];
  if (options.optimized) entryArguments.push('--no-dev');
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...entryArguments, '--port', options.port],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_METRO_LAZY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Headless mode skips a DevTools download, and also the QR code that a phone needs.
        EXPO_UNSTABLE_HEADLESS: options.phone ? '0' : '1',
        BROWSER: 'none',
        EXPO_PUBLIC_DATA_MODE: options.live ? 'live' : 'simulated',
      },
    },
  );
}

async function selectDatabaseName(): Promise<string> {
  if (!options['temporary-database']) return options.live ? 'olai_dev_live' : 'olai_dev';
  const databaseName = `olai_temporary_${options.port}`;
  await dropDatabase(databaseName);
  return databaseName;
}

async function startDevelopment(): Promise<void> {
  const host = options.phone ? '0.0.0.0' : '127.0.0.1';
  const { appUrl, serverUrl, providersUrl } = getDevUrls('localhost', Number(options.port));
  const providers = options.live
    ? null
    : await startMockProviders({ host, port: Number(new URL(providersUrl).port) });
  if (providers && options['temporary-database']) {
    providers.fdsn.historyQuakeCount = TEMPORARY_HISTORY_QUAKE_COUNT;
  }

  const databaseName = await selectDatabaseName();
  const environment = {
    ...providers?.serverEnvironment,
    HOST: host,
    PORT: new URL(serverUrl).port,
  };
  const server = await startDevServer(databaseName, environment).catch((error: Error) => {
    console.warn(
      `\n${error.message}\nStarting the app without its server; earthquakes still work.`,
    );
    return null;
  });
  if (server) providers?.addSimulationListener(() => enqueueScheduledJobs(server.runner));

  const bundler = startBundler();
  if (!options.phone) console.log(`\nŌlaʻi is at ${appUrl}\n`);
  // Expo's own shutdown waits for as long as a browser tab is connected.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => bundler.kill('SIGKILL'));
  bundler.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

void startDevelopment();
