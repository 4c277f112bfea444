import { unbrokenParts, type Fix, type PressureSample, type TimeSpan } from '@ski/engine';
import { XMLBuilder } from 'fast-xml-parser';
import { OWN_CREATOR, OWN_NAMESPACE, formatPressureReadings } from './ownExtensions';

/** Characters that XML 1.0 cannot hold, even escaped. */
const NOT_XML = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true, indentBy: '' });

type GpxPoint = Omit<Fix, 'vAccM' | 'courseDeg'> & Partial<Fix>;

export interface GpxTrack {
  /** Null for the way between two runs. */
  name: string | null;
  points: GpxPoint[];
  /** Marks the track as a run with these times, which then reads back as one. */
  run?: TimeSpan;
}

/** The builder leaves out what is undefined. */
function toTrkpt(
  { t, lat, lon, altM, hAccM, vAccM, speedMs, courseDeg, resumed }: GpxPoint,
  pressure: PressureSample[],
): object {
  const motion = { 'gpxtpx:speed': speedMs?.toFixed(2), 'gpxtpx:course': courseDeg?.toFixed(1) };
  const extensions = {
    'gpxtpx:TrackPointExtension': Object.values(motion).some(Boolean) ? motion : undefined,
    'ski:hAcc': hAccM ?? undefined,
    'ski:vAcc': vAccM ?? undefined,
    'ski:pressureReadings': formatPressureReadings(pressure, t) || undefined,
    'ski:resumed': resumed ? 1 : undefined,
  };
  return {
    '@lat': lat.toFixed(7),
    '@lon': lon.toFixed(7),
    ele: altM?.toFixed(2),
    time: new Date(t).toISOString(),
    extensions: Object.values(extensions).some(Boolean) ? extensions : undefined,
  };
}

/** GPX 1.1, with a new segment after each gap in the fixes. The tracks and `pressure` are in time order. */
export function writeGpx(tracks: readonly GpxTrack[], pressure: readonly PressureSample[] = []): string {
  let writtenCount = 0;
  function takePressureUntil(t: number): PressureSample[] {
    const from = writtenCount;
    while (writtenCount < pressure.length && pressure[writtenCount].t <= t) writtenCount++;
    return pressure.slice(from, writtenCount);
  }

  return builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': OWN_CREATOR,
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      '@xmlns:gpxtpx': 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2',
      '@xmlns:ski': OWN_NAMESPACE,
      trk: tracks
        .filter(({ points }) => points.length > 0)
        .map(({ name, points, run }) => ({
          name: name?.replace(NOT_XML, ' '),
          extensions: run && { 'ski:run': { '@startedAt': run.startedAt, '@endedAt': run.endedAt } },
          trkseg: unbrokenParts(points).map((segment) => ({
            trkpt: segment.map((point) => toTrkpt(point, takePressureUntil(point.t))),
          })),
        })),
    },
  });
}
