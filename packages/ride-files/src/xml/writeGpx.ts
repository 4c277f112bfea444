import { unbrokenParts, type TrackPoint } from '@ski/engine';
import { XMLBuilder } from 'fast-xml-parser';

/** Characters that XML 1.0 cannot hold, even escaped. */
const NOT_XML = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true, indentBy: ' ' });

function toTrkpt({ t, lat, lon, altM, speedMs }: TrackPoint): object {
  return {
    '@lat': lat.toFixed(7),
    '@lon': lon.toFixed(7),
    ele: altM.toFixed(2),
    time: new Date(t).toISOString(),
    ...(speedMs !== null && { extensions: { 'gpxtpx:TrackPointExtension': { 'gpxtpx:speed': speedMs.toFixed(2) } } }),
  };
}

/** GPX 1.1 with one track for each run, and a new segment after each stretch without fixes. */
export function writeGpx(tracks: { name: string; points: TrackPoint[] }[]): string {
  return builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Ski Run Tracker',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      '@xmlns:gpxtpx': 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2',
      trk: tracks.map(({ name, points }) => ({
        name: name.replace(NOT_XML, ' '),
        trkseg: unbrokenParts(points).map((segment) => ({ trkpt: segment.map(toTrkpt) })),
      })),
    },
  });
}
