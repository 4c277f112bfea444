import codec from 'google-polyline';
import type { LatLon } from './resort';

export function toPolyline(positions: readonly LatLon[]): string {
  return codec.encode(positions.map(({ lat, lon }) => [lat, lon]));
}

export function fromPolyline(polyline: string): LatLon[] {
  return codec.decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}
