// Made-up rides, laid out as other apps write theirs.
import type { Fix, RideSamples } from '@ski/engine';
import { strToU8, zipSync } from 'fflate';
import { FitBaseType, FitEncoder } from 'fit-file-parser';

const iso = (t: number): string => new Date(t).toISOString();

export const plainPoint = ({ t, altM }: Fix): string => `<ele>${altM?.toFixed(2)}</ele><time>${iso(t)}</time>`;

interface GpxLayout {
  creator?: string;
  type?: string;
  point?: (fix: Fix, index: number) => string;
}

export function gpxFile(
  tracks: Fix[][],
  { creator = 'Another app', type, point = plainPoint }: GpxLayout = {},
): string {
  const trkpt = (fix: Fix, index: number): string =>
    `<trkpt lat="${fix.lat.toFixed(7)}" lon="${fix.lon.toFixed(7)}">${point(fix, index)}</trkpt>\n`;
  const trk = (fixes: Fix[]): string =>
    `<trk><name>My day</name>${type ? `<type>${type}</type>` : ''}<trkseg>\n${fixes.map(trkpt).join('')}</trkseg></trk>`;
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="${creator}">${tracks.map(trk).join('')}</gpx>\n`;
}

export function tcxFile(fixes: Fix[], sport: string = 'Other'): string {
  const trackpoint = ({ t, lat, lon, altM, speedMs }: Fix): string =>
    `<Trackpoint><Time>${iso(t)}</Time><Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>` +
    `<AltitudeMeters>${altM}</AltitudeMeters><HeartRateBpm><Value>120</Value></HeartRateBpm>` +
    `<Extensions><ns3:TPX><ns3:Speed>${speedMs}</ns3:Speed></ns3:TPX></Extensions></Trackpoint>\n`;
  const beforeFirstFix = `<Trackpoint><Time>${iso(fixes[0].t - 1000)}</Time></Trackpoint>`;
  // Strava's begin with spaces.
  return `          <?xml version="1.0"?><TrainingCenterDatabase><Activities><Activity Sport="${sport}"><Lap><Track>${beforeFirstFix}${fixes.map(trackpoint).join('')}</Track></Lap></Activity></Activities></TrainingCenterDatabase>`;
}

export const FIT_SPORTS = { cycling: 2, alpineSkiing: 13, snowboarding: 14 };

export function fitFile(fixes: Fix[], sport: number = FIT_SPORTS.alpineSkiing, utcOffsetMin: number = 60): Uint8Array {
  const encoder = new FitEncoder();
  const field = (number: number, value: number, baseType = FitBaseType.Uint32) => ({
    number,
    size: baseType === FitBaseType.Enum ? 1 : 4,
    baseType,
    value: Math.round(value),
  });
  const seconds = (t: number): number => FitEncoder.toFitTimestamp(new Date(t));
  const semicircles = (degrees: number): number => (degrees / 180) * 2 ** 31;
  encoder.writeMessage(0, [field(0, 4, FitBaseType.Enum)]);
  for (const { t, lat, lon, altM, speedMs } of fixes) {
    encoder.writeMessage(20, [
      field(253, seconds(t)),
      field(0, semicircles(lat), FitBaseType.Sint32),
      field(1, semicircles(lon), FitBaseType.Sint32),
      field(78, ((altM ?? 0) + 500) * 5),
      field(73, (speedMs ?? 0) * 1000),
    ]);
  }
  const endS = seconds(fixes[fixes.length - 1].t);
  encoder.writeMessage(18, [field(253, endS), field(5, sport, FitBaseType.Enum)]);
  encoder.writeMessage(34, [field(253, endS), field(5, endS + utcOffsetMin * 60)]);
  return encoder.close();
}

export function zipFile(files: Record<string, string | Uint8Array>): Uint8Array {
  const entries = Object.entries(files).map(([name, file]) => [name, typeof file === 'string' ? strToU8(file) : file]);
  return zipSync(Object.fromEntries(entries), { mtime: '2025-01-15' });
}

function fixTable(fixes: Fix[]): string {
  return fixes
    .map((fix) => [fix.t / 1000, fix.lat, fix.lon, fix.altM, fix.courseDeg ?? -1, fix.speedMs ?? -1, fix.hAccM, 3])
    .join('\n');
}

export function slopesFiles(fixes: Fix[]): Record<string, string> {
  return {
    'RawGPS.csv': fixTable(fixes),
    'GPS.csv': fixTable(fixes.slice(0, 2)),
    'Metadata.xml': '<Activity sport="1" start="2025-01-15 02:00:00 -0700" locationName="R & R"><actions/></Activity>',
  };
}

export function skizFile({ fixes, pressure }: RideSamples): Uint8Array {
  return zipFile({
    'Battery.csv': '2025-01-15T09:00:00.000Z,unplugged,0.94',
    'Nodes.csv': fixTable(fixes),
    'RelativeAltitudeSensor.csv': pressure.map(({ t, pressureHpa }) => [iso(t), pressureHpa / 10, 0]).join('\n'),
    'Track.xml': '<?xml version="1.0"?><!-- A comment --><track tz="+05:30" activity="skiing"><metrics/></track>',
  });
}
