import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7_000_000;
const BUNDLE_DIRECTORY = 'build/export/_expo/static/js';

/** Throws if the exported bundle of `platform` is too large or contains a module from `dev/`. */
function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const mapFilename = readdirSync(directory).find((filename) => filename.endsWith('.map'));
  if (mapFilename === undefined) throw new Error(`${directory} has no source map`);
  const mapPath = path.join(directory, mapFilename);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const appSource = sources.find((source) => source.endsWith('src/App.tsx'));
  if (appSource === undefined) throw new Error(`${mapPath} does not list src/App.tsx`);
  const devPrefix = appSource.replace('src/App.tsx', 'dev/');
  const devSources = sources.filter((source) => source.startsWith(devPrefix));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }

  const byteCount = statSync(mapPath.replace(/\.map$/, '')).size;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/`);
}

checkBundle('ios');
checkBundle('android');
