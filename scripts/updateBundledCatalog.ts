import { parseArgs } from 'node:util';
import { USGS_URL } from '../src/services/http/officialLinks';
import { FDSN_REQUEST_INTERVAL_MS } from '../src/services/quakes/fetchFdsnPages';
import { fetchBundledQuakes, writeBundledCatalog } from './catalog/bundledCatalog';
import { readNotableQuakes } from './catalog/readNotableQuakes';

async function updateBundledCatalog(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      'from-table': { type: 'boolean', default: false },
      'usgs-url': { type: 'string', default: USGS_URL },
      output: { type: 'string', default: 'assets/catalog/hawaii-since-1900.db' },
    },
  });
  const quakes = options['from-table']
    ? await readNotableQuakes()
    : await fetchBundledQuakes(options['usgs-url'], FDSN_REQUEST_INTERVAL_MS);
  await writeBundledCatalog(quakes, options.output);
  console.log(`Wrote ${quakes.length} quakes to ${options.output}`);
}

updateBundledCatalog().catch((error: Error) => {
  console.error(`Cannot update the bundled catalog: ${error.message}`);
  process.exitCode = 1;
});
