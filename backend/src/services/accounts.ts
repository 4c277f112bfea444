import type { Account, ProfileFields } from '@ski/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../core/database';
import { notSignedIn } from '../core/errors';
import { riders } from '../models/riders';
import { forgetAttempts } from './attempts';
import { rebuildEntries } from './boardEntries';
import { beginChange } from './riderLock';

/** The profile fields that decide which boards a rider is on. */
const BOARD_FIELDS = ['publicOnBoards', 'country', 'birthYear'] as const;

export async function getAccount(db: Database, riderId: string): Promise<Account> {
  const [rider] = await db.select().from(riders).where(eq(riders.id, riderId));
  if (!rider?.email) throw notSignedIn();
  const { id, email, displayName, birthYear, country, units, publicOnBoards } = rider;
  return { id, email, profile: { displayName, birthYear, country, units, publicOnBoards } };
}

export function putProfile(db: Database, riderId: string, profile: ProfileFields): Promise<Account> {
  return db.transaction(async (tx) => {
    await beginChange(tx, riderId);
    const before = await getAccount(tx, riderId);
    await tx.update(riders).set(profile).where(eq(riders.id, riderId));
    if (BOARD_FIELDS.some((field) => profile[field] !== before.profile[field])) await rebuildEntries(tx, riderId);
    return { ...before, profile };
  });
}

/** Tokens, runs, deletion marks and board entries follow by their foreign keys. */
export function deleteAccount(db: Database, riderId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const [rider] = await tx.delete(riders).where(eq(riders.id, riderId)).returning({ email: riders.email });
    if (rider?.email) await forgetAttempts(tx, rider.email);
  });
}
