import { readFile } from 'node:fs/promises';
import { digitizeTiltPlot } from '../../server/src/providers/tilt/digitizeTiltPlot';
import { decodeImage } from '../../server/src/providers/tilt/rasterImage';
import type { TiltSample } from '../../src/types/observatory';

export async function inspectTilt([filePath]: string[]): Promise<{ samples: TiltSample[] }> {
  const { samples } = digitizeTiltPlot(await decodeImage(await readFile(filePath)));
  return { samples };
}
