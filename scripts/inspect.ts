import { inspectFeeds } from './inspect/inspectFeeds';
import { inspectNotices } from './inspect/inspectNotices';
import { inspectQuakes } from './inspect/inspectQuakes';
import { inspectTilt } from './inspect/inspectTilt';

const SUBCOMMANDS = new Map<string, (filePaths: string[]) => Promise<unknown>>([
  ['feeds', inspectFeeds],
  ['quakes', inspectQuakes],
  ['tilt', inspectTilt],
  ['notices', inspectNotices],
]);

async function runSubcommand([name, ...filePaths]: string[]): Promise<unknown> {
  const inspectFiles = SUBCOMMANDS.get(name);
  if (!inspectFiles || filePaths.length === 0) {
    throw new Error(`Usage: npm run -s inspect -- ${[...SUBCOMMANDS.keys()].join('|')} FILE...`);
  }
  return inspectFiles(filePaths);
}

runSubcommand(process.argv.slice(2)).then(
  (result) => console.log(JSON.stringify(result)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
