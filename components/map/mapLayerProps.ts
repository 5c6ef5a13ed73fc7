import type { Camera, MapPin } from '@/types/map';

/** What the Yandex map and the plain ground have in common. */
export interface MapLayerProps {
  camera: Camera;
  pins: MapPin[];
  /** The height that controls cover at the top. The camera is centred in the area below it. */
  topInset: number;
  /** Called when the user has moved the map. */
  onCameraChange: (camera: Camera) => void;
  onPinPress?: (pinId: string) => void;
}
