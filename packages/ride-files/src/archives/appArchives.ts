// Slopes' `.slopes` and Ski Tracks' `.skiz`: zips that hold a table of fixes without a header, and an XML description.
import type { PressureSample, RideSamples } from '@ski/engine';
import Papa from 'papaparse';
import { parseIsoTime, parseUtcOffsetMin } from '../isoTime';
import { PRESSURE, rangeFault } from '../quantities';
import { noFacts, sportNamed } from '../rideFacts';
import { quoted } from '../rideFileError';
import type { WholeRide } from '../sampleReader';
import { createTrackCollector } from '../tracks/trackCollector';
import { rootAttributes } from '../xml/xmlWalker';

const HPA_PER_KPA = 10;
const SLOPES_SNOWBOARD = '1';

/** The text of one of the archive's files, by its name in lower case. Empty where there is no such file. */
type TextOf = (name: string) => Promise<string>;

const toNumber = (cell: string = ''): number => (cell.trim() === '' ? NaN : Number(cell));
/** Unix seconds, or an ISO time. */
const toTime = (cell: string): number => parseIsoTime(cell.trim())?.t ?? Math.round(toNumber(cell) * 1000);

function rowsOf(text: string): string[][] {
  return Papa.parse<string[]>(text, { skipEmptyLines: 'greedy', delimitersToGuess: [',', '|', ';', '\t'] }).data;
}

function readTrack(text: string, format: string, pressure?: PressureSample[]): Iterable<RideSamples> {
  const collector = createTrackCollector(format);
  for (const [time, ...cells] of rowsOf(text)) {
    const t = toTime(time);
    const [lat = NaN, lon = NaN, altM = NaN, courseDeg = NaN, speed = NaN, hAccM = NaN, vAccM = NaN] = cells.map(
      (cell) => toNumber(cell),
    );
    if (Number.isNaN(t)) collector.addBad(`${quoted(time)} is not a time`);
    else collector.add({ t, lat, lon, altM, courseDeg, speed, hAccM, vAccM });
  }
  return collector.finish(pressure);
}

function readPressure(text: string): PressureSample[] {
  return rowsOf(text)
    .map(([time, kPa]) => ({ t: toTime(time), pressureHpa: toNumber(kPa) * HPA_PER_KPA }))
    .filter(({ t, pressureHpa }) => Number.isFinite(t) && rangeFault(pressureHpa, PRESSURE) === null);
}

async function readSlopes(textOf: TextOf): Promise<WholeRide> {
  // GPS.csv is Slopes' own smoothing of the raw fixes.
  const table = (await textOf('rawgps.csv')).trim() || (await textOf('gps.csv'));
  const { sport, start = '' } = rootAttributes(await textOf('metadata.xml'));
  return {
    pieces: readTrack(table, 'Slopes file'),
    facts: {
      ...noFacts(),
      sport: sport === SLOPES_SNOWBOARD ? 'snowboard' : 'snow',
      utcOffsetMin: parseIsoTime(start)?.utcOffsetMin ?? null,
    },
  };
}

async function readSkiTracks(textOf: TextOf): Promise<WholeRide> {
  const pressure = readPressure(await textOf('relativealtitudesensor.csv'));
  const { activity = '', tz: offsetText = '' } = rootAttributes(await textOf('track.xml'));
  return {
    pieces: readTrack(await textOf('nodes.csv'), 'Ski Tracks file', pressure),
    facts: { ...noFacts(), sport: sportNamed(activity) ?? 'snow', utcOffsetMin: parseUtcOffsetMin(offsetText) },
  };
}

/** The reader for a folder with these file names, in lower case. Null where it is neither app's. */
export function appReaderFor(has: (name: string) => boolean): ((textOf: TextOf) => Promise<WholeRide>) | null {
  if (has('rawgps.csv') || (has('gps.csv') && has('metadata.xml'))) return readSlopes;
  return has('nodes.csv') ? readSkiTracks : null;
}
