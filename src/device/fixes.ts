import type { Fix } from '@ski/engine';
import type { LocationObject } from 'expo-location';

function ifPositive(value: number | null | undefined): number | null {
  return typeof value === 'number' && value > 0 ? value : null;
}

function unlessNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** iOS marks what it does not know with a negative number. A negative accuracy voids the position itself. */
export function iosFix({ timestamp, coords }: LocationObject): Fix | null {
  const hAccM = unlessNegative(coords.accuracy);
  if (hAccM === null) return null;
  const vAccM = ifPositive(coords.altitudeAccuracy);
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altM: vAccM === null ? null : coords.altitude,
    hAccM,
    vAccM,
    speedMs: unlessNegative(coords.speed),
    courseDeg: unlessNegative(coords.heading),
  };
}

/** For Home's indicator. expo-location gives 0 for what Android does not know. */
export function androidFix({ timestamp, coords, mocked }: LocationObject): Fix {
  return {
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    altM: coords.altitude === 0 ? null : coords.altitude,
    hAccM: ifPositive(coords.accuracy),
    vAccM: ifPositive(coords.altitudeAccuracy),
    speedMs: ifPositive(coords.speed),
    courseDeg: ifPositive(coords.heading),
    ...(mocked && { mocked }),
  };
}
