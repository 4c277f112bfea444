import { toPolyline } from '@ski/contract';
import { pairs, sort } from 'd3-array';
import { expect, test } from 'vitest';
import { toScreen } from './camera';
import { clusterTracks, drawTrack } from './trackClusters';

function track(gRank: number, lon: number) {
  const polyline = toPolyline([46.801, 46.8].map((lat) => ({ lat, lon })));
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

test('at no zoom does one label cover another, and every rider is under one', () => {
  const tracks = Array.from({ length: 60 }, (_, i) => track(i, 9.8 + 0.00002 * i * i));
  const groupsAt = clusterTracks(tracks, 19);
  for (let zoom = 8; zoom <= 19; zoom++) {
    const groups = groupsAt(zoom);
    const across = groups.map(({ position }) => toScreen({ x: 0, y: 0, zoom }, { width: 0, height: 0 }, position).x);
    for (const [left, right] of pairs(sort(across))) expect(right - left).toBeGreaterThan(80);
    expect(groups.flatMap((group) => group.tracks)).toHaveLength(60);
  }
});
