export interface MotionSettings {
  /** Keeps 98 % of a 0.8 s turn, and under 1 % of shaking at 2 Hz. */
  cutoffHz: number;
  /** Long enough for left and right turns to cancel, short enough to follow a gyroscope's drift. */
  verticalWindowS: number;
  /** A gyroscope that is read slowly misses the shaking between readings, and its integral drifts within seconds. */
  slowGyroscope: { stepMs: number; verticalWindowS: number };
  /** How long the phone is taken to lie the same way against the body. */
  postureWindowS: number;
  /** The rider's left is learnt over a few turns, and held by the longer window through straights. */
  leftWindowsS: number[];
  /** The hips turn this long before the edges bite. */
  headingLeadS: number;
}

export const MOTION_SETTINGS: MotionSettings = {
  cutoffHz: 1,
  verticalWindowS: 12,
  slowGyroscope: { stepMs: 60, verticalWindowS: 5 },
  postureWindowS: 6,
  leftWindowsS: [3, 30],
  headingLeadS: 0.2,
};
