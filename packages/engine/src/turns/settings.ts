import { MOTION_SETTINGS, type MotionSettings } from '../motion/settings';

export interface TurnSettings extends MotionSettings {
  /** The signals are compared and weighed over this long: several turns. */
  fusionWindowS: number;
  /** How far a rider leans for each g changes slowly, and a long mean of it holds little of the shaking. */
  leanScaleWindowS: number;
  /** Over this long, a rider's mean lean and acceleration must be those that the heading shows. */
  offsetWindowS: number;
  /** The heading gets half its full weight where the shaking is this share of the lateral acceleration. */
  headingShakeShare: number;
  /** The acceleration always keeps a say, so that twisting alone never makes a turn. */
  maxHeadingWeight: number;

  /** A change of side must change the sideways velocity by this, in g·s: half of a 0.6 s turn of 0.2 g. */
  minSwingGS: number;
  /** It must also outweigh this many seconds of the turns around it. Less is a wobble within one turn. */
  wobbleS: number;
  /** And this many seconds of the shaking, some of which passes the filter. */
  shakeS: number;
  /** A swing this brief, within a turn this long, and with under this share of that turn's area, is part of it. */
  counterSwing: { belowS: number; leastTurnS: number; areaShare: number };
  /** Under this share of its peak, a turn has become a traverse. */
  traverseShare: number;
  /** A traverse this long separates two turns to the same side. */
  traverseS: number;

  /** The tightest circle that a rider's body can follow. It bounds the g at a given speed. */
  minRadiusM: number;
}

export const TURN_SETTINGS: TurnSettings = {
  ...MOTION_SETTINGS,
  fusionWindowS: 13,
  leanScaleWindowS: 100,
  offsetWindowS: 6,
  headingShakeShare: 0.05,
  maxHeadingWeight: 0.8,
  minSwingGS: 0.04,
  wobbleS: 0.15,
  shakeS: 0.2,
  counterSwing: { belowS: 2, leastTurnS: 4.5, areaShare: 0.14 },
  traverseShare: 0.12,
  traverseS: 4,
  minRadiusM: 2,
};
