import FitParser, { type ParsedFit } from 'fit-file-parser';
import { commonSport, noFacts, sportNamed, type Sport } from './rideFacts';
import { RideFileError } from './rideFileError';
import type { WholeRide } from './sampleReader';
import { createTrackCollector } from './tracks/trackCollector';

const QUARTER_HOUR_MS = 900_000;
const MAX_OFFSET_MS = 14 * 3_600_000;
/** The format keeps the times before this for a clock that counts from when the device was switched on. */
const FIRST_DATE_T = Date.UTC(1998, 6, 3);

const timeOf = (date: Date | undefined): number => (date instanceof Date ? date.getTime() : NaN);

function sportOf({ sessions = [], sports = [] }: ParsedFit): Sport | null {
  return commonSport([...sessions, ...sports].map(({ sport }) => sportNamed(String(sport))));
}

/** A watch writes the end of an activity in both UTC and local time. One that does not know its zone writes UTC twice. */
function utcOffsetMinOf({ activity }: ParsedFit): number | null {
  const offsetMs = timeOf(activity?.local_timestamp) - timeOf(activity?.timestamp);
  return (Math.abs(offsetMs) <= MAX_OFFSET_MS && Math.round(offsetMs / QUARTER_HOUR_MS) * 15) || null;
}

/** Garmin's binary format, which most sports watches write. One file may hold several, end to end. */
export async function readFit(bytes: Uint8Array<ArrayBuffer>): Promise<WholeRide> {
  let files: ParsedFit[];
  try {
    files = await new FitParser().parseFilesAsync(bytes.slice().buffer);
  } catch {
    throw new RideFileError('damaged', 'the FIT file is damaged or truncated');
  }
  if (files[0].file_ids?.[0]?.type === 'course') {
    throw new RideFileError('noTimes', 'the FIT file is a planned course, not a recording');
  }
  const collector = createTrackCollector('FIT file');
  for (const record of files.flatMap(({ records = [] }) => records)) {
    if (timeOf(record.timestamp) < FIRST_DATE_T) {
      if (record.position_lat) collector.addBad("the device's clock was not set, so it has no date");
      continue;
    }
    collector.add({
      t: timeOf(record.timestamp),
      lat: record.position_lat ?? NaN,
      lon: record.position_long ?? NaN,
      altM: record.enhanced_altitude ?? record.altitude ?? NaN,
      hAccM: record.gps_accuracy ?? NaN,
      vAccM: NaN,
      speed: record.enhanced_speed ?? record.speed ?? NaN,
      courseDeg: NaN,
    });
  }
  return {
    pieces: collector.finish(),
    facts: { ...noFacts(), sport: commonSport(files.map(sportOf)), utcOffsetMin: utcOffsetMinOf(files[0]) },
  };
}
