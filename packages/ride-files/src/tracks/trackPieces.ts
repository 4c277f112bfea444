import { sliceSamples, type Fix, type PressureSample, type RideSamples } from '@ski/engine';
import { noSamples } from '../sampleReader';
import { convertSpeeds, createSpeedCheck } from './speedUnit';

/** A longer break parts two days on the snow. */
export const NIGHT_MS = 6 * 3_600_000;
/** About an hour: few enough for a phone to work through between two frames of a progress bar. */
const FIXES_IN_PIECE = 4000;

/** A track in time order, whose fixes are made when they are asked for. */
export interface Track {
  length: number;
  timeAt(place: number): number;
  fixAt(place: number): Fix;
}

function endOfDay({ length, timeAt }: Track, start: number): number {
  let end = start + 1;
  while (end < length && timeAt(end) - timeAt(end - 1) < NIGHT_MS) end++;
  return end;
}

/** The unit of speed is found day by day, since a file of many days may join what several apps wrote. */
export function* trackPieces(track: Track, pressure: PressureSample[]): Iterable<RideSamples> {
  const readings = { ...noSamples(), pressure: pressure.sort((a, b) => a.t - b.t) };
  for (let start = 0, end = 0; start < track.length; start = end) {
    end = endOfDay(track, start);
    const check = createSpeedCheck();
    for (let place = start; place < end; place++) check.add(track.fixAt(place));
    const unit = check.unit();
    for (let from = start; from < end; from += FIXES_IN_PIECE) {
      const until = Math.min(from + FIXES_IN_PIECE, end);
      const fixes: Fix[] = [];
      for (let place = from; place < until; place++) fixes.push(track.fixAt(place));
      convertSpeeds(fixes, unit);
      const [fromT, untilT] = [
        from === 0 ? -Infinity : fixes[0].t,
        until < track.length ? track.timeAt(until) : Infinity,
      ];
      yield { ...sliceSamples(readings, fromT, untilT), fixes };
    }
  }
}
