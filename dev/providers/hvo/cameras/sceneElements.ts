import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Point } from '../../../../src/types/geometry';
import type { PhaseStatement } from '../../../../src/types/observatory';
import type { Palette } from './palettes';

// Each `draw` function returns SVG markup.

export const FRAME_SIZE = { width: 1280, height: 720 };

export interface Scene {
  palette: Palette;
  phase: PhaseStatement['phase'];
  /** Seeded per camera, in [0, 1). */
  getRandom(): number;
}

export function repeatElement(count: number, drawElement: (index: number) => string): string {
  return range(count).map(drawElement).join('');
}

/** Returns a bell curve of `x` that is 1 at `center`. */
export function computeBell(x: number, center: number, width: number): number {
  return Math.exp(-(((x - center) / width) ** 2));
}

export function drawSky({ palette, getRandom }: Scene): string {
  const { sky, cloud, hasStars } = palette;
  const drawStar = (): string =>
    `<circle cx="${getRandom() * 1280}" cy="${getRandom() ** 2 * 300}" r="${0.6 + getRandom() * 1.3}" fill="#fff" opacity="${0.3 + getRandom() * 0.7}"/>`;
  const drawCirrus = (): string =>
    `<ellipse cx="${getRandom() * 1280}" cy="${70 + getRandom() * 190}" rx="${140 + getRandom() * 220}" ry="${7 + getRandom() * 13}" fill="url(#cloud)" opacity="0.4"/>`;
  return `<defs>
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset="0.27" stop-color="${sky[1]}"/><stop offset="0.5" stop-color="${sky[2]}"/></linearGradient>
    <radialGradient id="cloud"><stop offset="0.35" stop-color="${cloud}"/><stop offset="1" stop-color="${cloud}" stop-opacity="0"/></radialGradient>
    <radialGradient id="glow"><stop stop-color="#FFD27A"/><stop offset="0.22" stop-color="#FF7A2E" stop-opacity="0.7"/><stop offset="1" stop-color="#E0301E" stop-opacity="0"/></radialGradient>
    </defs><rect width="100%" height="100%" fill="url(#sky)"/>
    ${hasStars ? repeatElement(140, drawStar) : repeatElement(8, drawCirrus)}`;
}

/** Fills the frame below a rough outline. `proximity` is 0 at the horizon and 1 at the camera. */
export function drawTerrain(
  { palette, getRandom }: Scene,
  proximity: number,
  getOutlineY: (x: number) => number,
): string {
  const getColor = scaleLinear([0, 1], palette.terrain).clamp(true);
  let roughness = 0;
  const points = range(0, FRAME_SIZE.width + 1, 8).map((x) => {
    roughness = 0.88 * roughness + (getRandom() - 0.5) * (1 + 11 * proximity);
    return `${x},${getOutlineY(x) + roughness}`;
  });
  const gradientId = `terrain${Math.round(proximity * 100)}`;
  return `<linearGradient id="${gradientId}" x2="0" y2="1"><stop stop-color="${getColor(proximity + 0.06)}"/><stop offset="0.45" stop-color="${getColor(proximity - 0.1)}"/></linearGradient>
    <path d="M0,720L${points.join('L')}L1280,720z" fill="url(#${gradientId})"/>`;
}

export function drawCloudBank({ getRandom }: Scene, y: number): string {
  return repeatElement(
    46,
    (index) =>
      `<ellipse cx="${index * 29}" cy="${y + getRandom() * 46}" rx="${70 + getRandom() * 80}" ry="${18 + getRandom() * 22}" fill="url(#cloud)" opacity="0.6"/>`,
  );
}

export function drawPlume({ getRandom }: Scene, vent: Point, height: number): string {
  const drift = (vent.x < FRAME_SIZE.width / 2 ? 1 : -1) * height * 0.8;
  return repeatElement(38, (index) => {
    const rise = index / 38;
    const x = vent.x + drift * rise ** 2 + (getRandom() - 0.5) * height * 0.22 * rise;
    const radius = height * (0.035 + 0.2 * rise) * (0.7 + getRandom() * 0.6);
    return `<circle cx="${x}" cy="${vent.y - height * rise}" r="${radius}" fill="url(#cloud)" opacity="${0.42 - 0.3 * rise}"/>`;
  });
}

function drawLavaChannels({ getRandom }: Scene, vent: Point, count: number, width: number): string {
  return repeatElement(count, () => {
    const heading = (getRandom() - 0.5) * 80;
    const steps = repeatElement(
      9,
      () => `l${heading + (getRandom() - 0.5) * 64},${2 + getRandom() * 17}`,
    );
    const path = `d="M${vent.x},${vent.y}${steps}" fill="none" stroke-linejoin="round" stroke-linecap="round"`;
    return `<path ${path} stroke="#F0441E" stroke-width="${width * 3.5}" opacity="0.4"/><path ${path} stroke="#FFB347" stroke-width="${width}" opacity="0.9"/>`;
  });
}

function drawFountain({ getRandom }: Scene, vent: Point): string {
  const getColor = scaleLinear([0, 0.5, 1], ['#FFF3C4', '#FF9A2E', '#D8301A']);
  return repeatElement(900, (index) => {
    const spread = 1 - index / 900;
    const flightFraction = getRandom();
    const x = vent.x + (getRandom() - 0.5) * (30 + 230 * spread) * flightFraction;
    const y = vent.y - 4 * flightFraction * (1 - flightFraction) * (170 + getRandom() * 210);
    return `<circle cx="${x}" cy="${y}" r="${1.5 + getRandom() * (9 - 6 * spread)}" fill="${getColor(spread)}" opacity="0.85"/>`;
  });
}

/** Draws a glowing vent, with the flows or the fountain of the current phase. */
export function drawVent(scene: Scene, vent: Point): string {
  const isErupting = scene.phase !== 'inactive';
  const glowRadius = isErupting ? 420 : 250;
  return [
    drawPlume(scene, vent, 440),
    `<ellipse cx="${vent.x}" cy="${vent.y}" rx="${glowRadius}" ry="${glowRadius * 0.62}" fill="url(#glow)" opacity="0.85"/>`,
    isErupting ? drawLavaChannels(scene, vent, 16, 4) : drawLavaChannels(scene, vent, 6, 1.1),
    `<ellipse cx="${vent.x}" cy="${vent.y}" rx="30" ry="6" fill="#FFE9A8"/>`,
    scene.phase === 'fountaining' ? drawFountain(scene, vent) : '',
  ].join('');
}

/** Draws the silhouette of an ʻōhiʻa tree that is rooted below the frame. */
export function drawTree({ palette, getRandom }: Scene, x: number, height: number): string {
  const color = palette.terrain[1];
  return repeatElement(7, () => {
    const tip = {
      x: x + (getRandom() - 0.5) * height * 0.75,
      y: 720 - height * (0.6 + getRandom() * 0.4),
    };
    const leaves = repeatElement(
      26,
      () =>
        `<circle cx="${tip.x + (getRandom() - getRandom()) * height * 0.17}" cy="${tip.y + (getRandom() - getRandom()) * height * 0.07}" r="${height * (0.012 + getRandom() * 0.022)}" fill="${color}"/>`,
    );
    return `<path d="M${x},730Q${x},${tip.y + height * 0.25} ${tip.x},${tip.y}" fill="none" stroke="${color}" stroke-width="${height / 55}"/>${leaves}`;
  });
}
