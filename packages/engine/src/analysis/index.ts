export type { Caveat } from './caveats';
export { leadOver } from './compareWindows';
export * from './explainRun';
export * from './nearestTurn';
export { steadySpeedMps, type ProfilePoint } from './profile';
export type { Tip } from './tip';
export { middleT, type TurnAverages } from './turnAverages';
export { overlayShape, type WindowShape } from './windowShape';
