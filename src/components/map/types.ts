import type { LatLon } from '@ski/contract';
import type { Camera, Size } from '../../services/map/camera';
import type { MapLine } from '../../services/map/lines';
import type { MountainShape } from '../../services/map/mountainShapes';

export interface MapMarker {
  id: string;
  position: LatLon;
  kind: 'start' | 'end' | 'selection' | 'badge';
  /** A badge's few characters: a score, a count or a run's number. */
  text?: string;
  /** A badge's fill, under dark text. */
  color?: string;
  /** Spoken. Only a marker that has one is a button, and reaches `onMarkerPress`. */
  label?: string;
}

/** What draws a `RouteMap`: map tiles, or plain SVG. */
export interface SurfaceProps {
  camera: Camera;
  size: Size;
  /** The stored pistes and lifts of the area. */
  mountain: readonly MountainShape[];
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  label: string;
  isInteractive: boolean;
  onCameraChange: (camera: Camera) => void;
  onTap: (position: LatLon) => void;
  onMarkerPress?: (id: string) => void;
}
