import { fromPolyline, type BestTrack, type LatLon } from '@ski/contract';
import type { Bounds } from '@ski/engine';
import Supercluster from 'supercluster';
import { toScreen } from './camera';

/** In screen points: a little more than the widest label, and than a label's tap target is high. */
const LABEL_ROOM = { width: 84, height: 50 };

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
  const route = fromPolyline(track.polyline);
  return { ...track, route, position: route[Math.floor(route.length / 2)] };
}

/** A cluster stands at its members' middle, which can bring it onto a neighbour. */
function mergeOverlapping(groups: TrackGroup[], zoom: number): TrackGroup[] {
  const kept: (TrackGroup & { x: number; y: number })[] = [];
  for (const { position, tracks } of groups) {
    const { x, y } = toScreen({ x: 0, y: 0, zoom }, LABEL_ROOM, position);
    const covered = kept.find(
      (other) => Math.abs(other.x - x) < LABEL_ROOM.width && Math.abs(other.y - y) < LABEL_ROOM.height,
    );
    if (covered) covered.tracks.push(...tracks);
    else kept.push({ position, tracks, x, y });
  }
  return kept.map(({ position, tracks }) => ({ position, tracks: tracks.sort((a, b) => b.gRank - a.gRank) }));
}

/** Makes a function that groups the tracks' labels for a zoom. Tracks ridden on one line share a group at any zoom. */
export function clusterTracks(tracks: readonly DrawnTrack[], maxZoom: number): (zoom: number) => TrackGroup[] {
  const index = new Supercluster<DrawnTrack>({ radius: LABEL_ROOM.height, maxZoom }).load(
    tracks.map((track) => ({
      type: 'Feature',
      properties: track,
      geometry: { type: 'Point', coordinates: [track.position.lon, track.position.lat] },
    })),
  );
  // A track can cross the view while its label lies outside it, so nothing is left out.
  const world: Bounds = [-180, -90, 180, 90];
  return (zoom) => {
    const groups = index.getClusters(world, zoom).map((feature) => {
      const [lon, lat] = feature.geometry.coordinates;
      const members =
        'cluster_id' in feature.properties
          ? index.getLeaves(feature.properties.cluster_id, Infinity).map((leaf) => leaf.properties)
          : [feature.properties];
      return { position: { lat, lon }, tracks: members };
    });
    return mergeOverlapping(groups, zoom);
  };
}
