export { simulateDay, type DayOptions } from './day';
export { SIMULATED_RESORT } from './resort';
export { simulateRide, type SimulatedRide } from './ride';
export type { Descent, Level, RideOptions, Rider, Segment } from './script';
export type { TrueTurn } from './truth';
