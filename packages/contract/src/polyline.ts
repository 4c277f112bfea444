import { decode, encode } from '@googlemaps/polyline-codec';
import type { LatLon } from './resort';

export function encodePolyline(positions: readonly LatLon[]): string {
  return encode(positions.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(polyline: string): LatLon[] {
  return decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}
