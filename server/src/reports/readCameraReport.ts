import { max } from 'd3-array';
import type { CameraReport } from '../../../src/types/observatory';
import type { ServerContext } from '../createServerContext';
import type { ProviderCopy } from '../database/providerStateRepository';
import { CAMERA_SOURCES } from '../providers/cameras/cameraSources';
import { readCameraFrame, type CameraFrame } from '../providers/cameras/refreshCamera';

/** Resolves to null until a fetch has succeeded. */
export async function readCameraReport({ database }: ServerContext): Promise<CameraReport | null> {
  const frames: (ProviderCopy<CameraFrame> | null)[] = [];
  for (const { id } of CAMERA_SOURCES) frames.push(await readCameraFrame(database, id));
  const fetchedAt = max(frames, (frame) => frame?.fetchedAt);
  if (fetchedAt === undefined) return null;
  const cameras = CAMERA_SOURCES.map(({ path: _path, ...camera }, index) => ({
    ...camera,
    image: frames[index]?.data.image ?? null,
  }));
  return { fetchedAt, cameras };
}
