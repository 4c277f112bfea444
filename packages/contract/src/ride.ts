// What is known of a ride besides its samples.

/** Where the samples came from: this phone's sensors, a file, or the browser preview's player. */
export const RIDE_SOURCES = ['recorded', 'imported', 'replayed'] as const;
export type RideSource = (typeof RIDE_SOURCES)[number];

/**
 * Why a run counts, or no longer does. One that does not count keeps its id and name, so that it can come back.
 * `found` by the engine, `counted` at the rider's word, `dismissed` by the rider, `lapsed` when deriving no longer gives it.
 */
export const RUN_STANDINGS = ['found', 'counted', 'dismissed', 'lapsed'] as const;
export type RunStanding = (typeof RUN_STANDINGS)[number];

export function isCounting(standing: RunStanding): boolean {
  return standing === 'found' || standing === 'counted';
}

export const EQUIPMENT = ['ski', 'snowboard'] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const STANCES = ['regular', 'goofy'] as const;
export type Stance = (typeof STANCES)[number];

export interface Gear {
  equipment: Equipment;
  stance: Stance;
}
