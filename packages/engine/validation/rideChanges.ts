// Changes to one simulated ride that should leave its turns and G-Rank as they were.
import { analyzeRide, type ScoredRun } from '../src';
import { simulateRide, type RideOptions, type TrueTurn } from '../src/simulator';
import { matchTurns, type TurnMatch } from './matchTurns';

export type RideChange = Partial<RideOptions>;

export const LEVELS = ['beginner', 'intermediate', 'expert'] as const;

/** Each with the G-Rank points that it may cost or earn. */
export const RIDE_CHANGES: [name: string, change: RideChange, points: number][] = [
  ['another orientation', { phone: { orientationDeg: [33, -71, 158] } }, 0.5],
  ['a chest pocket', { phone: { pocket: 'chest' } }, 3],
  ['a phone that slips', { phone: { slipAtS: 50 } }, 3],
  ['25 Hz', { sensors: { rateHz: 25 } }, 3],
  ['10 Hz', { sensors: { rateHz: 10 } }, 3],
  ['jitter', { sensors: { jitterMs: 8 } }, 3],
  ['5 % of samples lost', { sensors: { lostShare: 0.05 } }, 3],
  ['a change from 50 to 10 Hz', { sensors: { rateChange: { atS: 50, rateHz: 10 } } }, 3],
  ['no attitude', { sensors: { hasAttitude: false } }, 2],
  ['no attitude and a gyroscope bias of 1°/s', { sensors: { hasAttitude: false, gyroBiasDegS: 1 } }, 2],
  ['20 s without GPS', { sensors: { gpsOutages: [{ fromS: 40, toS: 60 }] } }, 1],
];

/** The one run of a simulated ride, of 60 turns by default, matched with the truth. */
export function matchedRun(options: RideChange): ScoredRun & { match: TurnMatch<TrueTurn> } {
  const { samples, truth } = simulateRide({
    segments: [
      { kind: 'rest', durationS: 5 },
      { kind: 'descent', turns: 60 },
    ],
    ...options,
  });
  const { runs } = analyzeRide(samples);
  if (runs.length !== 1) throw new Error(`One descent gave ${runs.length} runs.`);
  return { ...runs[0], match: matchTurns(truth.descents[0].turns, runs[0].turns) };
}
