import type { Permissions } from '../device/types';

export interface Obstacle {
  kind: 'location' | 'motion';
  state: Exclude<Permissions['location'], 'granted'>;
}

/** The first permission that recording needs and lacks. Notifications are the rider's choice. */
export function obstacleIn({ location, motion }: Permissions): Obstacle | null {
  if (location !== 'granted') return { kind: 'location', state: location };
  return motion === 'granted' ? null : { kind: 'motion', state: motion };
}
