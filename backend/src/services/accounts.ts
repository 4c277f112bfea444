import type { Account, ProfileChange } from '@ski/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../core/database';
import { notSignedIn } from '../core/errors';
import { riders } from '../models/riders';
import { forgetAllAttempts } from './attempts';
import { rebuildEntries } from './boardEntries';
import { beginChange } from './riderLock';

/** The profile fields that decide which boards a rider is on. */
const BOARD_FIELDS = ['publicOnBoards', 'country', 'birthYear'] as const;

export async function getAccount(db: Database, riderId: string): Promise<Account> {
  const [rider] = await db.select().from(riders).where(eq(riders.id, riderId));
  if (!rider?.email) throw notSignedIn();
  const { id, email, timesHidden, displayName, birthYear, country, units, publicOnBoards } = rider;
  const gear = { equipment: rider.equipment ?? undefined, stance: rider.stance ?? undefined };
  return { id, email, timesHidden, profile: { displayName, birthYear, country, units, publicOnBoards, ...gear } };
}

export async function accountExists(db: Database, riderId: string): Promise<boolean> {
  return (await db.$count(riders, eq(riders.id, riderId))) > 0;
}

export function putProfile(db: Database, riderId: string, change: ProfileChange): Promise<Account> {
  return db.transaction(async (tx) => {
    await beginChange(tx, riderId);
    const before = await getAccount(tx, riderId);
    const { timesHidden: heardOf = before.timesHidden, ...fields } = change;
    // A request can wait on a phone for days, and must not undo a hiding that came after it.
    if (fields.publicOnBoards && heardOf !== before.timesHidden) delete fields.publicOnBoards;
    const profile = { ...before.profile, ...fields };
    const timesHidden = before.timesHidden + Number(fields.publicOnBoards === false);
    await tx
      .update(riders)
      .set({ ...profile, timesHidden })
      .where(eq(riders.id, riderId));
    if (BOARD_FIELDS.some((field) => profile[field] !== before.profile[field])) await rebuildEntries(tx, riderId);
    return { ...before, profile, timesHidden };
  });
}

/** Tokens, runs, deletion marks and board entries follow by their foreign keys. */
export function deleteAccount(db: Database, riderId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const [rider] = await tx.delete(riders).where(eq(riders.id, riderId)).returning({ email: riders.email });
    if (rider?.email) await forgetAllAttempts(tx, rider.email);
  });
}
