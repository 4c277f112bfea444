export * from './results';
export * from './rideEngine';
export * from './samples';
export * from './score';
export type { TurnSignals } from './turns/turnTracker';
