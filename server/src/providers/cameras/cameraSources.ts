import type { Camera, CameraGroupId } from '../../../../src/types/observatory';

export interface CameraSource extends Omit<Camera, 'image'> {
  /** Relative to the origin of the operator. */
  path: string;
}

function defineHvoCamera(
  id: string,
  group: CameraGroupId,
  name: string,
  viewpoint: string,
): CameraSource {
  const volcano = group === 'nationalPark' ? 'kilauea' : group;
  return {
    id,
    name,
    viewpoint,
    volcano,
    group,
    operator: 'USGS',
    path: `/cams/${id}/images/M.jpg`,
  };
}

/** In display order. HVO's retired cameras still return an image, so this is an allowlist. */
export const CAMERA_SOURCES: CameraSource[] = [
  defineHvoCamera('V1cam', 'kilauea', 'Halemaʻumaʻu', 'Northwest rim'),
  defineHvoCamera('V2cam', 'kilauea', 'Halemaʻumaʻu', 'Northeast rim'),
  defineHvoCamera('V3cam', 'kilauea', 'Halemaʻumaʻu', 'South rim'),
  defineHvoCamera('F1cam', 'kilauea', 'Thermal view', 'West rim'),
  defineHvoCamera('KWcam', 'kilauea', 'Summit caldera', 'West rim'),
  defineHvoCamera('B1cam', 'kilauea', 'Caldera floor', 'Down-dropped block'),
  defineHvoCamera('KOcam', 'kilauea', 'East Rift Zone', 'Upper rift'),
  defineHvoCamera('PEcam', 'kilauea', 'Puʻuʻōʻō', 'East flank'),
  defineHvoCamera('MLcam', 'maunaLoa', 'Mokuʻāweoweo', 'Summit caldera'),
  defineHvoCamera('MSPcam', 'maunaLoa', 'Mauna Loa', 'From South Point'),
  defineHvoCamera('M2cam', 'maunaLoa', 'Southwest Rift', 'Middle rift'),
  defineHvoCamera('M3cam', 'maunaLoa', 'Southwest Rift', 'Upper rift'),
  {
    id: 'MLOnorth',
    name: 'Mauna Kea',
    viewpoint: 'From Mauna Loa',
    volcano: 'maunaKea',
    group: 'maunaKea',
    operator: 'NOAA',
    path: '/webdata/mlo/webcam/northcam.jpg',
  },
  defineHvoCamera('MK2cam', 'maunaKea', 'Toward Mauna Loa', 'From Mauna Kea'),
  defineHvoCamera('K2cam', 'nationalPark', 'Kīlauea caldera', 'From Uēkahuna'),
  defineHvoCamera('KPcam', 'nationalPark', 'Kīlauea summit', 'From Mauna Loa Road'),
  defineHvoCamera('MUcam', 'nationalPark', 'Maunaulu', 'Upper East Rift Zone'),
  defineHvoCamera('HPcam', 'nationalPark', 'Hōlei Pali', 'South flank'),
];
