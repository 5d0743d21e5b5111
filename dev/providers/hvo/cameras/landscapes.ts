import {
  computeBell,
  drawCloudBank,
  drawPlume,
  drawTerrain,
  drawTree,
  drawVent,
  repeatElement,
  type Scene,
} from './sceneElements';

// Each function returns SVG layers from the horizon to the foreground.

function drawCraterWalls(scene: Scene): string[] {
  const summitX = 200 + scene.getRandom() * 880;
  const drawLedge = (index: number): string =>
    drawTerrain(
      scene,
      0.3 + index * 0.07 + (index % 2) * 0.1,
      (x) => 352 + index * 46 - (14 + index * 19) * computeBell(x, 640, 560),
    );
  return [
    drawTerrain(scene, 0.02, (x) => 345 - 105 * computeBell(x, summitX, 480)),
    repeatElement(5, drawLedge),
    drawTerrain(scene, 0.84, (x) => 560 - 78 * computeBell(x, 640, 620)),
  ];
}

function drawNearRim(scene: Scene): string {
  const gapX = 400 + scene.getRandom() * 480;
  return drawTerrain(scene, 1.1, (x) => 540 + 150 * computeBell(x, gapX, 520));
}

export function drawActiveCrater(scene: Scene): string[] {
  const vent = { x: 430 + scene.getRandom() * 420, y: 515 };
  // The rim is computed first, so that its outline does not depend on the phase.
  const [walls, rim] = [drawCraterWalls(scene), drawNearRim(scene)];
  return [...walls, drawVent(scene, vent), rim];
}

export function drawOverlook(scene: Scene): string[] {
  const trees = [drawTree(scene, 120, 430), drawTree(scene, 1190, 300)];
  return [...drawActiveCrater(scene), ...trees];
}

export function drawQuietCaldera(scene: Scene): string[] {
  return [...drawCraterWalls(scene), drawPlume(scene, { x: 760, y: 520 }, 130), drawNearRim(scene)];
}

export function drawShield(scene: Scene): string[] {
  const summitX = 480 + scene.getRandom() * 320;
  const coneX = 150 + scene.getRandom() * 980;
  return [
    drawTerrain(scene, 0.2, (x) => 480 - 235 * computeBell(x, summitX, 520)),
    drawTerrain(scene, 0.32, (x) => 500 - 150 * computeBell(x, summitX + 240, 480)),
    drawCloudBank(scene, 460),
    drawTerrain(scene, 0.68, (x) => 585 - Math.min(92, 115 * computeBell(x, coneX, 130))),
    drawTerrain(scene, 1, (x) => 670 - 80 * computeBell(x, 1280 - coneX, 300)),
  ];
}

export function drawRiftCones(scene: Scene): string[] {
  const firstX = 300 + scene.getRandom() * 600;
  const drawCone = (index: number): string => {
    const [coneX, baseY, height] = [
      (firstX + index * 370) % 1200,
      410 + index * 82,
      66 + index * 20,
    ];
    const cone = drawTerrain(
      scene,
      0.25 + index * 0.24,
      (x) =>
        baseY -
        height *
          (1.35 * computeBell(x, coneX, height * 1.7) -
            0.45 * computeBell(x, coneX, height * 0.55)),
    );
    return (index === 1 ? drawPlume(scene, { x: coneX, y: baseY - height * 0.8 }, 240) : '') + cone;
  };
  return [drawTerrain(scene, 0.02, (x) => 300 + x * 0.06), repeatElement(4, drawCone)];
}

export function drawForestedRift(scene: Scene): string[] {
  const drawForestTree = (): string =>
    drawTree(scene, scene.getRandom() * 1280, 130 + scene.getRandom() * 170);
  return [...drawRiftCones(scene), repeatElement(5, drawForestTree)];
}

export function drawCoast(scene: Scene): string[] {
  const { palette, getRandom } = scene;
  const drawGlint = (index: number): string =>
    `<ellipse cx="${1010 + (getRandom() - 0.5) * (50 + index * 7)}" cy="${366 + index * 6}" rx="${20 + getRandom() * 60}" ry="1.6" fill="${palette.sky[2]}" opacity="0.7"/>`;
  const drawHeadland = (index: number): string =>
    drawTerrain(
      scene,
      0.25 + index * 0.26,
      (x) => 220 + index * 85 + x * 0.07 + 520 / (1 + Math.exp((880 - index * 130 - x) / 110)),
    );
  return [
    '<circle cx="1010" cy="335" r="210" fill="url(#glow)" opacity="0.7"/><circle cx="1010" cy="335" r="34" fill="#FFF0C8"/>',
    `<rect y="360" width="1280" height="360" fill="${palette.sky[1]}"/><rect y="360" width="1280" height="360" fill="${palette.sky[0]}" opacity="0.55"/>`,
    repeatElement(44, drawGlint),
    repeatElement(4, drawHeadland),
  ];
}
