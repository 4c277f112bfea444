import type { LatLon, RidersApi } from '@ski/contract';
import { haversineM } from '@ski/engine';
import type { Database } from '../../db/database';
import { findKnownResort, rememberResort } from '../../db/resorts';
import { ApiError } from '../ridersApiError';

/** About the way from a car park to the first lift. */
const SAME_PLACE_M = 250;
const MIN_INTERVAL_MS = 30_000;

/**
 * Makes a function that stores the resort at a position. The position leaves the phone only if no stored boundary
 * contains it and the server has not already answered for that place.
 */
export function createResortLookup(
  database: Database,
  api: Pick<RidersApi, 'resolveResort'>,
): (position: LatLon) => Promise<void> {
  const answeredPlaces: LatLon[] = [];
  let askedAt = -Infinity;

  return async ({ lat, lon }) => {
    const position = { lat, lon };
    if (answeredPlaces.some((place) => haversineM(place, position) < SAME_PLACE_M)) return;
    if (await database.read((db) => findKnownResort(db, position))) return;
    if (Math.abs(Date.now() - askedAt) < MIN_INTERVAL_MS) return;
    askedAt = Date.now();
    try {
      const resort = await api.resolveResort(position);
      if (resort) await database.write((db) => rememberResort(db, resort));
      else answeredPlaces.push(position);
    } catch (error) {
      // A later fix asks again.
      if (!(error instanceof ApiError)) throw error;
    }
  };
}
