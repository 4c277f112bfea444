import { cellAt, resortAt } from '@ski/contract';
import { boundsOverlap } from '@ski/engine';
import { group } from 'd3-array';
import type { Database } from '../../db/database';
import { listMapCovers, markRunsMatched, mountainOver } from '../../db/resortMaps';
import { countBoundaries, listResortsInCell } from '../../db/resorts';
import {
  getRunTracks,
  listRunsNear,
  readUnnamedRuns,
  setResortOfRuns,
  setRunPistes,
  surroundingsOf,
  type RunPlace,
} from '../../db/runPlaces';

/** About a day's runs. Between two writes, the screens and the recorder get their turn at the database. */
const RUNS_PER_WRITE = 25;

async function nameResorts(database: Database, cell: string, runs: RunPlace[]): Promise<void> {
  if (runs.length === 0) return;
  const known = await database.read((db) => listResortsInCell(db, cell));
  for (const [resort, placed] of group(runs, ({ start }) => resortAt(known, start))) {
    const runIds = placed.map(({ id }) => id);
    if (resort) await database.write((db) => setResortOfRuns(db, runIds, resort.id));
  }
}

async function namePistes(database: Database, runs: RunPlace[]): Promise<void> {
  for (let i = 0; i < runs.length; i += RUNS_PER_WRITE) {
    const some = runs.slice(i, i + RUNS_PER_WRITE);
    const mountain = await database.read((db) =>
      mountainOver(
        db,
        some.map(({ start }) => start),
      ),
    );
    const tracks = await database.read((db) =>
      getRunTracks(
        db,
        some.map(({ id }) => id),
      ),
    );
    const matched = tracks
      .map((track) => ({ track, pistes: mountain?.pistesAlong(track.points) ?? [] }))
      .filter(({ pistes }) => pistes.length > 0);
    if (matched.length === 0) continue;
    await database.write(async (db) => {
      for (const { track, pistes } of matched) await setRunPistes(db, track, pistes);
    });
  }
}

/** Gives earlier runs their resort and pistes, from what the phone has stored. */
export async function nameRuns(database: Database): Promise<void> {
  const maps = await database.read(listMapCovers);
  if (maps.length === 0 && (await database.read(countBoundaries)) === 0) return;
  for (const { version, bounds } of maps.filter((map) => !map.areRunsMatched)) {
    await namePistes(database, await database.read((db) => listRunsNear(db, bounds)));
    await database.write((db) => markRunsMatched(db, version));
  }

  const unnamed = await readUnnamedRuns(database);
  const isOnMap = ({ start }: RunPlace): boolean =>
    maps.some(({ bounds }) => boundsOverlap(bounds, surroundingsOf(start)));
  for (const [cell, runs] of group(unnamed, ({ start }) => cellAt(start))) {
    await nameResorts(
      database,
      cell,
      runs.filter((run) => run.resortId === null),
    );
    await namePistes(
      database,
      runs.filter((run) => run.lacksPistes && isOnMap(run)),
    );
  }
}
