// What to simulate. Times within a ride are seconds from its start.
import type { TurnSide } from '../results';

export type Level = 'beginner' | 'intermediate' | 'expert';

/** Metres east and north of the ride's origin, and above it. */
export interface Place {
  eastM: number;
  northM: number;
  upM: number;
}

export interface ScriptedTurn {
  durationMs: number;
  peakLatG: number;
  /** By default the opposite of the turn before, starting with left. */
  direction?: TurnSide;
  /** A straight traverse after the turn. */
  traverseMs?: number;
  /** Where the load peaks, from 0 at the turn's start to 1 at its end. 0.5 by default. */
  peakAt?: number;
  /** The load is half a sine wave to this power: 1 by default, more for a brief push, less for a held one. */
  sharpness?: number;
}

/** Habits of the rider that a coach would work on. They apply to invented turns, not to scripted ones. */
export interface Habits extends Pick<ScriptedTurn, 'traverseMs' | 'peakAt' | 'sharpness'> {
  /** Turns sweep this share of their usual angle: they are cut short, and the speed runs up. */
  sweepShare?: number;
  /** Turns to this side have `share` of the usual peak, and last longer so that the rider stays on course. */
  weakSide?: { side: TurnSide; share: number };
  /** Relative spread of the durations alone, in place of `irregularity`. */
  beatSpread?: number;
}

/**
 * A straight run-in, linked turns, and a stop unless another gliding segment follows. It goes on until each of `turns`,
 * `durationS` and `verticalM` that is given has been reached, and straight once it is out of turns. With none of them,
 * it has 24 turns.
 */
export interface Descent extends Habits {
  kind: 'descent';
  /** Sets the defaults of the options below. By default the rider's. */
  level?: Level;
  /** A count, or each turn exactly. 0 is a straight descent. */
  turns?: number | readonly ScriptedTurn[];
  durationS?: number;
  verticalM?: number;
  /** Raised where a turn would otherwise sweep more than 170°. */
  speedMs?: number;
  /** Drop per horizontal metre along the fall line. */
  grade?: number;
  turnMs?: number;
  peakLatG?: number;
  /** Relative spread of the turns' durations and peaks. At 0 they are all alike. */
  irregularity?: number;
  /** Places to steer past. The descent ends at the last one, which also sets the grade. */
  route?: readonly Place[];
}

export type LiftType = 'chair' | 'tram' | 'ropeTow' | 'gondola' | 'cableCar';

/** Its length comes from `to`, else `durationS`, else `verticalM`, else it takes 5 minutes. */
export interface Lift {
  kind: 'lift';
  /** A chair by default. A cable car crosses a valley: `verticalM` down, then as much up. */
  type?: LiftType;
  /** Negative for a ride down. */
  verticalM?: number;
  durationS?: number;
  speedMs?: number;
  /** It stops halfway for this long, and swings. */
  stopS?: number;
  to?: Place;
}

export type Segment = (
  | Descent
  | Lift
  | { kind: 'rest' | 'walk' | 'skate'; durationS: number }
  | { kind: 'sidestep'; durationS: number; verticalM: number }
  | { kind: 'flat'; durationS: number; speedMs?: number }
  | { kind: 'counterSlope'; verticalM: number }
  /** A tumble, then `durationS` on the snow. */
  | { kind: 'fall'; durationS?: number }
  /** Whole rotations of the body while gliding straight. */
  | { kind: 'spin'; rotations?: number }
  /** A car down a road of hairpins. */
  | { kind: 'drive'; distanceM: number; verticalM: number }
) & {
  /** The rider shakes the phone from side to side, or twists it about the vertical, all through the segment. */
  handling?: { kind: 'shake' | 'twist'; rateHz?: number };
};

export interface Rider {
  /** Intermediate by default. */
  level?: Level;
  /** Skis by default. A regular snowboarder rides left foot first, so that right turns are on the toes. */
  stance?: 'ski' | 'regular' | 'goofy';
}

export interface Phone {
  /** Thigh by default. */
  pocket?: 'thigh' | 'chest';
  /** Turns of the phone about the body's forward, left and up axes. By default drawn from the seed. */
  orientationDeg?: readonly [number, number, number];
  /** The phone slides round by 70° in the pocket at this time. */
  slipAtS?: number;
  /** Scales the shaking. 1 is a snug pocket on groomed snow, 3 a loose pocket on hard snow. */
  vibration?: number;
}

export interface Span {
  fromS: number;
  toS: number;
}

export interface Sensors {
  /** 50 by default. */
  rateHz?: number;
  rateChange?: { atS: number; rateHz: number };
  /** Each motion sample is taken up to this much early or late. Keep it under half the interval. */
  jitterMs?: number;
  /** Share of the motion samples that never arrive. */
  lostShare?: number;
  motionGaps?: readonly Span[];
  hasMotion?: boolean;
  hasGyroscope?: boolean;
  hasAttitude?: boolean;
  gyroBiasDegS?: number;
  gpsOutages?: readonly Span[];
  /** Standard deviation of the position's error on each axis. The altitude's is twice that. */
  gpsNoiseM?: number;
  hasBarometer?: boolean;
  /** The barometer's readings stray by up to this much height. */
  barometerFlutterM?: number;
}

export interface Origin {
  lat: number;
  lon: number;
  altM: number;
}

/** `phone` and `sensors` never change the ride itself, so the same ride can be compared across them. */
export interface Setup {
  seed?: number;
  /** Unix milliseconds. By default a morning in January 2025. */
  startT?: number;
  rider?: Rider;
  phone?: Phone;
  sensors?: Sensors;
}

export interface RideOptions extends Setup {
  segments: readonly Segment[];
  /** By default the summit of the simulated resort. Descents head south and lifts north. */
  origin?: Origin;
}
