import sharp from 'sharp';
import type { Camera } from '../../../../src/types/observatory';
import type { ServerContext } from '../../createServerContext';
import { computeContentHash, saveImage } from '../../database/imageRepository';
import { readProviderCopy, type ProviderCopy } from '../../database/providerStateRepository';
import type { Database } from '../../database/tables';
import { fetchFromProvider } from '../fetchFromProvider';
import { refreshProviderCopy } from '../refreshProviderCopy';
import type { CameraSource } from './cameraSources';

const THUMBNAIL_WIDTH = 560;

export interface CameraFrame {
  contentHash: string;
  image: NonNullable<Camera['image']>;
}

function getProviderName(cameraId: string): string {
  return `camera:${cameraId}`;
}

export function readCameraFrame(
  database: Database,
  cameraId: string,
): Promise<ProviderCopy<CameraFrame> | null> {
  return readProviderCopy(database, getProviderName(cameraId));
}

function getCaptureTime(response: Response): number {
  const modifiedTime = Date.parse(response.headers.get('Last-Modified') ?? '');
  return Number.isNaN(modifiedTime) ? Date.now() : Math.min(modifiedTime, Date.now());
}

async function fetchFrame(
  { config, database }: ServerContext,
  { id, operator, path }: CameraSource,
): Promise<CameraFrame> {
  const origin = operator === 'NOAA' ? config.NOAA_URL : config.HVO_URL;
  const response = await fetchFromProvider(origin + path);
  const bytes = Buffer.from(await response.arrayBuffer());
  const contentHash = computeContentHash(bytes);
  const previousFrame = (await readCameraFrame(database, id))?.data;
  // A frozen camera republishes one frame with a current Last-Modified header.
  if (previousFrame?.contentHash === contentHash) return previousFrame;

  // Decoding also rejects a truncated download.
  const thumbnail = await sharp(bytes)
    .resize({ width: THUMBNAIL_WIDTH })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  const saveJpeg = (filename: string, jpegBytes: Buffer): Promise<string> =>
    saveImage(database, { filename, content_type: 'image/jpeg', bytes: jpegBytes });
  return {
    contentHash,
    image: {
      imageUrl: await saveJpeg(`${id}.jpg`, bytes),
      thumbnailUrl: await saveJpeg(`${id}-thumbnail.jpg`, thumbnail.data),
      aspectRatio: thumbnail.info.width / thumbnail.info.height,
      capturedAt: getCaptureTime(response),
    },
  };
}

export async function refreshCamera(context: ServerContext, source: CameraSource): Promise<void> {
  await refreshProviderCopy(context, getProviderName(source.id), () => fetchFrame(context, source));
}
