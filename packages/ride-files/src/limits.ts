// Each limit lies above what riders bring. Past one, a file is refused before it can fill the memory or take minutes.

/** A 12-hour day at 100 Hz with every digit written is about 1,000 MB. */
export const MAX_STREAMED_BYTES = 2000e6;
/** The largest text that `readRideFile` takes: about what one JavaScript string holds. */
export const MAX_RIDE_FILE_BYTES = 500e6;
/** About a week at one point a second. All the points of a file are held, since they may come in any order. */
export const MAX_XML_BYTES = 100e6;
/** FIT is parsed whole, and so are the tables of Slopes and Ski Tracks. A long day is under 5 MB. */
export const MAX_WHOLE_FILE_BYTES = 25e6;

/** An account's whole export from Strava or Garmin, with its photos. */
export const MAX_ZIP_BYTES = 20_000e6;
/** A zip inside another archive, or from a pipe, has to be held in memory. */
export const MAX_HELD_ZIP_BYTES = 250e6;
/** Garmin's export holds several small files for each day that the watch was worn. */
export const MAX_ENTRIES = 50_000;
/** A zip of an export, which holds zips of gzipped or `.slopes` files, is 4 deep. */
export const MAX_NESTING = 4;

/** Recordings shrink by 30 times at most when packed. An archive that grows far more holds something else. */
export function maxUnpackedBytes(packedBytes: number): number {
  return 20e6 + 100 * packedBytes;
}
