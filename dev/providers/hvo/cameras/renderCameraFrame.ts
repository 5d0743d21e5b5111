import { str as computeCrc32 } from 'crc-32';
import { randomLcg } from 'd3-random';
import sharp from 'sharp';
import { formatHst } from '../../../../src/services/formatting/formatTime';
import { HOUR_MS, MINUTE_MS } from '../../../../src/services/time/durations';
import {
  drawActiveCrater,
  drawCoast,
  drawForestedRift,
  drawOverlook,
  drawQuietCaldera,
  drawRiftCones,
  drawShield,
} from './landscapes';
import { PALETTES, type Palette } from './palettes';
import { drawSky, FRAME_SIZE, type Scene } from './sceneElements';

const FRAME_INTERVAL_MS = 10 * MINUTE_MS;
const STALE_CAMERA_ID = 'M3cam';
const STALE_CAPTURE_TIME = Date.now() - 7 * HOUR_MS;

const CAMERA_SCENES: Partial<Record<string, [(scene: Scene) => string[], Palette]>> = {
  V1cam: [drawActiveCrater, PALETTES.dusk],
  V2cam: [drawActiveCrater, PALETTES.dawn],
  V3cam: [drawActiveCrater, PALETTES.night],
  F1cam: [drawActiveCrater, PALETTES.thermal],
  KWcam: [drawActiveCrater, PALETTES.day],
  B1cam: [drawQuietCaldera, PALETTES.dawn],
  KOcam: [drawForestedRift, PALETTES.forest],
  PEcam: [drawRiftCones, PALETTES.dusk],
  MLcam: [drawQuietCaldera, PALETTES.alpine],
  MSPcam: [drawShield, PALETTES.forest],
  M2cam: [drawRiftCones, PALETTES.dawn],
  M3cam: [drawRiftCones, PALETTES.alpine],
  MLOnorth: [drawShield, PALETTES.alpine],
  MK2cam: [drawShield, PALETTES.dusk],
  K2cam: [drawOverlook, PALETTES.dusk],
  KPcam: [drawForestedRift, PALETTES.dawn],
  MUcam: [drawForestedRift, PALETTES.forest],
  HPcam: [drawCoast, PALETTES.dusk],
};

const lastFrameByCameraId = new Map<string, { svg: string; jpeg: Promise<Buffer> }>();

export function getCaptureTime(cameraId: string, now: number): number {
  if (cameraId === STALE_CAMERA_ID) return STALE_CAPTURE_TIME;
  // The checksum staggers the cameras within the interval.
  return now - ((now + Math.abs(computeCrc32(cameraId))) % FRAME_INTERVAL_MS);
}

/** Returns a JPEG illustration of the camera's view, stamped as simulated. */
export function renderCameraFrame(
  cameraId: string,
  phase: Scene['phase'],
  capturedAt: number,
): Promise<Buffer> {
  const [drawLandscape, palette] = CAMERA_SCENES[cameraId] ?? [drawShield, PALETTES.day];
  const scene = { palette, phase, getRandom: randomLcg(computeCrc32(cameraId)) };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_SIZE.width}" height="${FRAME_SIZE.height}">
    ${drawSky(scene)}${drawLandscape(scene).join('')}
    <g fill="#fff" font-family="sans-serif" text-anchor="middle" fill-opacity="0.8">
    <text x="640" y="62" font-size="34" letter-spacing="9">SIMULATED</text>
    <text x="640" y="702" font-size="18">${cameraId} · ${formatHst(capturedAt, 'YYYY-MM-DD HH:mm:ss')} HST</text></g></svg>`;

  const lastFrame = lastFrameByCameraId.get(cameraId);
  if (lastFrame?.svg === svg) return lastFrame.jpeg;
  const jpeg = sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
  lastFrameByCameraId.set(cameraId, { svg, jpeg });
  return jpeg;
}
