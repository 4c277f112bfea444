import { decodePolyline, type BestTrack, type LatLon } from '@ski/contract';
import Supercluster from 'supercluster';
import type { Bounds } from '../map/camera';

/** In screen points: a little more than a label's tap target. */
const CLUSTER_RADIUS = 52;

export interface DrawnTrack extends BestTrack {
  route: LatLon[];
  /** Where its label stands. */
  position: LatLon;
}

/** One track, or several that would overlap at this zoom, best first. */
export interface TrackGroup {
  position: LatLon;
  tracks: DrawnTrack[];
}

export function drawTrack(track: BestTrack): DrawnTrack {
  const route = decodePolyline(track.polyline);
  return { ...track, route, position: route[Math.floor(route.length / 2)] };
}

/** Makes a function that groups the tracks' labels for a zoom. Tracks ridden on one line share a group at any zoom. */
export function clusterTracks(tracks: readonly DrawnTrack[], maxZoom: number): (zoom: number) => TrackGroup[] {
  const index = new Supercluster<DrawnTrack>({ radius: CLUSTER_RADIUS, maxZoom }).load(
    tracks.map((track) => ({
      type: 'Feature',
      properties: track,
      geometry: { type: 'Point', coordinates: [track.position.lon, track.position.lat] },
    })),
  );
  // A track can cross the view while its label lies outside it, so nothing is left out.
  const world: Bounds = [-180, -90, 180, 90];
  return (zoom) =>
    index.getClusters(world, zoom).map((feature) => {
      const [lon, lat] = feature.geometry.coordinates;
      const members =
        'cluster_id' in feature.properties
          ? index.getLeaves(feature.properties.cluster_id, Infinity).map((leaf) => leaf.properties)
          : [feature.properties];
      return { position: { lat, lon }, tracks: members.sort((a, b) => b.gRank - a.gRank) };
    });
}
