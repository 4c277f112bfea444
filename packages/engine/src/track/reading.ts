import type { Fix } from '../samples';

/** A kept fix with the barometer's word. It is the track's own copy, and its altitudes are mended in place. */
export interface Reading extends Fix {
  /** Unsmoothed, in the standard atmosphere. */
  barometerAltM: number | null;
}
