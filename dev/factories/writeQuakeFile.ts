import { appendFileSync, writeFileSync } from 'node:fs';
import { getEventPageUrl } from '../../src/services/http/officialLinks';
import { DAY_MS } from '../../src/services/time/durations';
import { createUsgsFeature } from '../providers/usgs/createUsgsFeature';
import { simulateQuakes } from './simulateQuakes';

const BATCH_QUAKE_COUNT = 250;
/** Longer than the time that a batch spans, so the file is newest first like a USGS reply. */
const BATCH_INTERVAL_MS = 6 * DAY_MS;

export interface FileLayout {
  header: string;
  separator: string;
  footer: string;
  formatFeature(feature: ReturnType<typeof createUsgsFeature>, featureIndex: number): string;
}

const COMPACT_LAYOUT: FileLayout = {
  header: '{"type":"FeatureCollection","features":[',
  separator: ',\n',
  footer: ']}',
  formatFeature: (feature) => JSON.stringify(feature),
};

/** Writes simulated USGS features until the file has `minByteCount` bytes. Returns their count. */
export function writeQuakeFile(
  filePath: string,
  minByteCount: number,
  layout: Partial<FileLayout> = {},
): number {
  const { header, separator, footer, formatFeature } = { ...COMPACT_LAYOUT, ...layout };
  const templateQuakes = simulateQuakes(BATCH_QUAKE_COUNT);

  function formatBatch(batchIndex: number): string {
    const texts = templateQuakes.map((quake, index) => {
      const featureIndex = batchIndex * BATCH_QUAKE_COUNT + index;
      const id = `hv${70_000_000 + featureIndex}`;
      const time = quake.time - batchIndex * BATCH_INTERVAL_MS;
      const url = getEventPageUrl(id);
      return formatFeature(createUsgsFeature({ ...quake, id, ids: [id], time, url }), featureIndex);
    });
    return (batchIndex > 0 ? separator : '') + texts.join(separator);
  }

  writeFileSync(filePath, header);
  let batchCount = 0;
  for (let byteCount = 0; byteCount < minByteCount; batchCount++) {
    const bytes = Buffer.from(formatBatch(batchCount));
    appendFileSync(filePath, bytes);
    byteCount += bytes.length;
  }
  appendFileSync(filePath, footer);
  return batchCount * BATCH_QUAKE_COUNT;
}
