import { boundaryBounds, cellAt, resortAt, type LatLon, type ResortSummary, type RidersApi } from '@ski/contract';
import { group } from 'd3-array';
import type { Database } from '../../db/database';
import { saveResortMap } from '../../db/resortMaps';
import { getCellFetchedAt, listResortsInCell, rememberCell, type KnownResort } from '../../db/resorts';
import { getUnnamedRunsStamp, readUnnamedRuns } from '../../db/runPlaces';
import { createSerialQueue } from '../../db/serialQueue';
import { RidersApiError } from '../ridersApiError';
import { withLinkedResorts } from './linkedResorts';
import { nameRuns } from './nameRuns';

/** How soon a phone learns of an import on the server. */
const CELL_FRESH_MS = 24 * 3_600_000;
const RETRY_AFTER_MS = 30_000;

interface KeeperParts {
  database: Database;
  /** With no token, so that the server cannot tell who asks. */
  api: Pick<RidersApi, 'getResortsInCell' | 'getResortMap'>;
  isOnline(): boolean;
}

export interface ResortKeeper {
  /** Stores the resorts around the rider, and the maps of the one that the rider is in. */
  visit(position: LatLon): Promise<void>;
  /** Names the runs that lack a resort or pistes, and fetches what they need. It is quick when nothing has changed. */
  catchUp(): Promise<void>;
  /** Stores a resort before a trip. Resolves with whether it has a map, and rejects with an `RidersApiError`. */
  fetchResort(resort: ResortSummary): Promise<boolean>;
}

/** Keeps resorts and maps on the phone. The server is told a cell or a resort, and never a position. */
export function createResortKeeper({ database, api, isOnline }: KeeperParts): ResortKeeper {
  const fetchInTurn = createSerialQueue();
  // Apart from the requests, so that a weak signal holds up no naming.
  const nameInTurn = createSerialQueue();
  let failedAt = -Infinity;
  /** Of the unnamed runs, when last nothing more could be done for them. */
  let namedStamp: string | null = null;
  let fetchedStamp: string | null = null;

  const isWithin = (ageMs: number, time: number | null): boolean =>
    time !== null && Math.abs(Date.now() - time) < ageMs;

  function nameStoredRuns(): Promise<void> {
    return nameInTurn(async () => {
      const before = await database.read(getUnnamedRunsStamp);
      await nameRuns(database);
      namedStamp = (await database.read(getUnnamedRunsStamp)) === before ? before : null;
    });
  }

  async function fetchCell(cell: string, freshMs = CELL_FRESH_MS): Promise<KnownResort[]> {
    if (!isWithin(freshMs, await database.read((db) => getCellFetchedAt(db, cell)))) {
      const listed = await api.getResortsInCell(cell);
      await database.write((db) => rememberCell(db, cell, listed));
      await nameStoredRuns();
    }
    return database.read((db) => listResortsInCell(db, cell));
  }

  async function fetchMaps(resorts: Iterable<KnownResort>): Promise<void> {
    for (const { id, mapVersion, storedVersion } of resorts) {
      if (mapVersion === null || mapVersion === storedVersion) continue;
      const download = await api.getResortMap(id, mapVersion);
      await database.write((db) => saveResortMap(db, id, download));
      await nameStoredRuns();
    }
  }

  /** A failed request is normal on a mountain. A later call asks again, and at once on a new connection. */
  function fetchIfPossible(work: () => Promise<void>): Promise<void> {
    return fetchInTurn(async () => {
      if (!isOnline()) failedAt = -Infinity;
      if (!isOnline() || isWithin(RETRY_AFTER_MS, failedAt)) return;
      await work().catch((error: unknown) => {
        if (!(error instanceof RidersApiError)) throw error;
        failedAt = Date.now();
      });
    });
  }

  async function fetchForRuns(): Promise<void> {
    const stamp = `${await database.read(getUnnamedRunsStamp)} ${Math.floor(Date.now() / CELL_FRESH_MS)}`;
    if (stamp === fetchedStamp) return;
    for (const [cell, runs] of group(await readUnnamedRuns(database), ({ start }) => cellAt(start))) {
      const known = await fetchCell(cell);
      const ridden = new Set(
        runs.flatMap(({ resortId, start }) => known.find(({ id }) => id === resortId) ?? resortAt(known, start) ?? []),
      );
      const needed = [...ridden].flatMap((resort) => (resort.isMapRemoved ? [] : withLinkedResorts(resort, known)));
      await fetchMaps(new Set(needed.filter((resort) => !resort.isMapRemoved)));
    }
    fetchedStamp = stamp;
  }

  return {
    visit: (position) =>
      fetchIfPossible(async () => {
        const known = await fetchCell(cellAt(position));
        const resort = resortAt(known, position);
        if (resort) await fetchMaps(withLinkedResorts(resort, known));
      }),

    async catchUp() {
      if ((await database.read(getUnnamedRunsStamp)) !== namedStamp) await nameStoredRuns();
      await fetchIfPossible(fetchForRuns);
    },

    fetchResort: ({ id, centerLat, centerLon }) =>
      fetchInTurn(async () => {
        const known = await fetchCell(cellAt({ lat: centerLat, lon: centerLon }), 0);
        const resort = known.find((listed) => listed.id === id);
        if (!resort) throw new RidersApiError('notFound');
        await fetchMaps(withLinkedResorts(resort, known));
        // A large resort reaches into other cells, which hold the smaller resorts inside it there.
        const [west, south, east, north] = boundaryBounds(resort.boundary);
        for (const lat of [south, north]) for (const lon of [west, east]) await fetchCell(cellAt({ lat, lon }));
        return resort.mapVersion !== null;
      }),
  };
}
