import type { Camera, CameraGroupId } from '../../types/observatory';
import { HOUR_MS } from '../time/durations';

const MAX_FRAME_AGE_MS = HOUR_MS;

export const CAMERA_GROUPS: { id: CameraGroupId; title: string }[] = [
  { id: 'kilauea', title: 'Kīlauea' },
  { id: 'maunaLoa', title: 'Mauna Loa' },
  { id: 'maunaKea', title: 'Mauna Kea' },
  { id: 'nationalPark', title: 'National park' },
];

export function isCameraStale({ image }: Camera, now: number): boolean {
  return image !== null && now - image.capturedAt > MAX_FRAME_AGE_MS;
}
