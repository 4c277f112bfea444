export { simulateDay, type DayOptions } from './day';
export { SIMULATED_RESORT } from './resort';
export { simulateRide, type SimulatedRide } from './ride';
export type { Descent, Level, Phone, RideOptions, Rider, ScriptedTurn, Segment, Sensors } from './script';
export type { RideTruth, TrueDescent, TrueTurn } from './truth';
