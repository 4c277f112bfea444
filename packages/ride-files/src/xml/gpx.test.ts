import type { TrackPoint } from '@ski/engine';
import { XMLParser } from 'fast-xml-parser';
import { describe, expect, it } from 'vitest';
import { RideFileError, createRideFileReader, readRideFile, writeGpx } from '../index';

const T = Date.UTC(2025, 0, 15, 9);
const trkpt = (time: string, more = '') =>
  `<trkpt lat="46.5" lon="8.25"><ele>2100.5</ele><time>${time}</time>${more}</trkpt>`;
const gpx = (...tracks: string[]) =>
  `<?xml version="1.0"?>\n<gpx>${tracks.map((points) => `<trk><trkseg>${points}</trkseg></trk>`).join('')}</gpx>`;
const CLEAN = gpx(trkpt('2025-01-15T09:00:00Z'));

describe('reading GPX', () => {
  it('leaves unknown what the file does not say', () => {
    expect(readRideFile(`\ufeff${CLEAN}`).fixes).toEqual([
      { t: T, lat: 46.5, lon: 8.25, altM: 2100.5, hAccM: null, vAccM: null, speedMs: null, courseDeg: null },
    ]);
  });

  it.each(['2025-01-15T10:00:00+01:00', '2025-01-15T02:00:00-0700', '2025-01-15T09:00:00.000Z', '2025-01-15T09:00:00'])(
    'reads %s as the same instant',
    (time) => expect(readRideFile(gpx(trkpt(time))).fixes[0].t).toBe(T),
  );

  it.each([
    '<speed>7.5</speed>',
    '<extensions><x:TrackPointExtension><x:speed>7.5</x:speed></x:TrackPointExtension></extensions>',
    '<extensions><x:gps speed="7.5"/></extensions>',
  ])('finds the speed in %s', (more) => {
    expect(readRideFile(gpx(trkpt('2025-01-15T09:00:00Z', more))).fixes[0].speedMs).toBe(7.5);
  });

  it('takes a speed of 0 on every point as unknown, and on some as standing still', () => {
    const speedsOf = (...speeds: number[]) =>
      readRideFile(
        gpx(...speeds.map((speed, i) => trkpt(`2025-01-15T09:00:0${i}Z`, `<speed>${speed}</speed>`))),
      ).fixes.map((fix) => fix.speedMs);
    expect(speedsOf(0, 0)).toEqual([null, null]);
    expect(speedsOf(0, 3)).toEqual([0, 3]);
  });

  it('joins tracks in time order', () => {
    const { fixes } = readRideFile(gpx(trkpt('2025-01-15T09:00:01Z'), trkpt('2025-01-15T09:00:00Z')));
    expect(fixes.map((fix) => fix.t)).toEqual([T, T + 1000]);
  });

  it.each([
    [CLEAN.slice(0, -30), 'the file is truncated'],
    [CLEAN.replace('</ele>', ''), 'line 2: the file is not well-formed'],
    [gpx(), 'no track points'],
    [CLEAN.replace(/<time>.*<\/time>/, ''), 'no times'],
    [CLEAN.replace(/<ele>.*<\/ele>/, ''), 'no elevations'],
    [CLEAN.replace('8.25', '188.25'), 'track point 1: lon "188.25" is outside -180 to 180'],
    [CLEAN.replace('lat="46.5"', ''), 'track point 1: lat is missing'],
    [CLEAN.replace('2100.5', '2,100'), 'ele "2,100" may have a thousands separator'],
    [gpx(trkpt('01/02/2025 09:00')), 'time "01/02/2025 09:00" is not a time'],
  ])('refuses bad file %# and names the cause', (text, cause) => {
    expect(() => readRideFile(text)).toThrow(RideFileError);
    expect(() => readRideFile(text)).toThrow(cause);
  });

  it('refuses a file over the limit from its first piece', () => {
    expect(() => createRideFileReader(101e6).push(CLEAN.padEnd(100_000))).toThrow('larger than the limit of 100 MB');
  });
});

describe('writing GPX', () => {
  const points: TrackPoint[] = [0, 1.5, 60, 61].map((seconds, i) => ({
    t: T + seconds * 1000,
    lat: -33.1234567,
    lon: i,
    altM: 2100.25 - i,
    hAccM: null,
    speedMs: i === 0 ? null : 7.25,
  }));

  it('reads back to the same points', () => {
    expect(readRideFile(writeGpx([{ name: 'Run 1', points }])).fixes).toMatchObject(points);
  });

  it('starts a segment after a gap in the fixes', () => {
    expect(writeGpx([{ name: 'Run 1', points }]).match(/<trkseg>/g)).toHaveLength(2);
  });

  it('keeps a name as text', () => {
    const name = `</name><b a="1">Tom &amp; Zoë's ]]> ⛷`;
    const { trk } = new XMLParser().parse(writeGpx([{ name: `${name}\u0007`, points }])).gpx;
    expect(trk.name).toBe(name);
  });
});
