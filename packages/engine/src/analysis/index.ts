export type { GRankBreakdown } from './breakdown';
export type { Caveat } from './caveats';
export * from './explainRun';
export * from './nearestTurn';
export { steadySpeedMs, type ProfilePoint } from './profile';
export type { Sides, SideVerdict } from './sides';
export type { Tip } from './tip';
export { middleT, type TurnAverages } from './turnAverages';
export { overlayShape, type WindowShape } from './windowShape';
