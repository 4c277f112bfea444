import { encodePolyline } from '@ski/contract';
import { expect, test } from 'vitest';
import { clusterTracks, drawTrack } from './trackClusters';

function track(gRank: number, lon: number) {
  const polyline = encodePolyline([46.801, 46.8].map((lat) => ({ lat, lon })));
  return drawTrack({ profileId: String(gRank), displayName: '', gRank, dayKey: null, polyline });
}

test('labels merge when zoomed out and part when zoomed in, except on the very same line', () => {
  const groupsAt = clusterTracks([track(50, 9.8), track(70, 9.8), track(60, 9.805)], 19);
  const scoresAt = (zoom: number) =>
    groupsAt(zoom)
      .map((group) => group.tracks.map(({ gRank }) => gRank))
      .sort();
  expect(scoresAt(10)).toEqual([[70, 60, 50]]);
  expect(scoresAt(19)).toEqual([[60], [70, 50]]);
});
