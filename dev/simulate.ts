import { parseArgs } from 'node:util';
import { fetchResponse } from '../src/services/http/fetchResponse';
import { DEFAULT_APP_PORT, getDevUrls } from './devUrls';

const SCENARIOS = ['quake', 'swarm', 'tilt', 'lava', 'fountain', 'pause'];
const USAGE = `Usage: npm run simulate -- ${SCENARIOS.join('|')} [--mag MAGNITUDE] [--port APP_PORT]`;

async function runSimulation(): Promise<string> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      mag: { type: 'string' },
      port: { type: 'string', default: String(DEFAULT_APP_PORT) },
    },
  });
  const [scenario] = positionals;
  if (positionals.length !== 1 || !SCENARIOS.includes(scenario)) throw new Error(USAGE);
  if (options.mag !== undefined && !/^\d(\.\d+)?$/.test(options.mag)) {
    throw new Error(`--mag must be in [0, 10); received ${options.mag}`);
  }

  const { providersUrl } = getDevUrls('127.0.0.1', Number(options.port));
  const url = `${providersUrl}/simulate/${scenario}${options.mag ? `?mag=${options.mag}` : ''}`;
  const response = await fetchResponse(fetch, url, { method: 'POST' }).catch((cause: Error) => {
    throw new Error(`POST ${url} failed (${cause.message}). Start \`npm run dev\` first.`);
  });
  const { message }: { message: string } = await response.json();
  return message;
}

runSimulation().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
