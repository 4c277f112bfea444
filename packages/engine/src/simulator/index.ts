export { simulateDay, type DayOptions } from './day';
export { SIMULATED_RESORT } from './resort';
export { SIMULATED_MAP } from './resortMap';
export { simulateRide, type SimulatedRide } from './ride';
export { FAULTS, type Fault } from './faults';
export type { Descent, Habits, Level, RideOptions, Rider, Segment } from './script';
export type { TrueTurn } from './truth';
