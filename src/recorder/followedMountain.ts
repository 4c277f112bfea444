import type { Fix, LiftOffset, MountainIndex, RunPiste, TrackPoint } from '@ski/engine';
import type { Database } from '../db/database';
import { mountainOver } from '../db/resortMaps';

/** The maps that are read reach much further than a rider or a car gets in this time. */
const READ_EVERY_MS = 30_000;

/** The stored maps around a recording as it goes on, since it may begin at home, and a map may arrive in the middle. */
export class FollowedMountain implements MountainIndex {
  private mountain: MountainIndex | null = null;
  private readAtT: number = -Infinity;

  constructor(private readonly database: Database) {}

  /** Call it with the fixes that the engine is about to get. */
  async follow(fixes: readonly Fix[]): Promise<void> {
    const newest = fixes[fixes.length - 1];
    if (!newest || Math.abs(newest.t - this.readAtT) < READ_EVERY_MS) return;
    this.readAtT = newest.t;
    this.mountain = await this.database.read((db) => mountainOver(db, [fixes[0], newest]));
  }

  liftsNear(position: Pick<TrackPoint, 'lat' | 'lon'>, radiusM: number): LiftOffset[] {
    return this.mountain?.liftsNear(position, radiusM) ?? [];
  }

  pistesAlong(points: readonly TrackPoint[]): RunPiste[] {
    return this.mountain?.pistesAlong(points) ?? [];
  }
}
