import type { Equipment, Stance, Units } from '@ski/contract';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

/** An account and its profile, under one id. */
export const riders = pgTable('riders', {
  id: uuid().primaryKey().defaultRandom(),
  /** These three are null for a demo rider, as whom nobody can sign in. */
  email: text().unique(),
  passwordHash: text(),
  recoveryCodeHash: text(),
  /** Of the code that the last reset used, so that a reset whose answer was lost can be repeated. */
  spentCodeHash: text(),
  displayName: text().notNull(),
  birthYear: smallint(),
  country: text(),
  units: text().$type<Units>().notNull(),
  equipment: text().$type<Equipment>(),
  stance: text().$type<Stance>(),
  publicOnBoards: boolean().notNull(),
  /** The operator has taken the rider off the boards. */
  isBarred: boolean().notNull().default(false),
  /** The database was restored from a backup, and the rider stays off the boards until they sign in. */
  awaitsSignIn: boolean().notNull().default(false),
  /** What the rider's runs and deletion marks take of the quota. */
  storedBytes: doublePrecision().notNull().default(0),
  timesHidden: integer().notNull().default(0),
  /** The number given to the newest change of this rider's runs. */
  lastChange: doublePrecision().notNull().default(0),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    riderId: uuid()
      .notNull()
      .references(() => riders.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('tokens_by_rider').on(table.riderId)],
);

/** Recent tries at an account's password. Kept here so that every instance counts the same ones. */
export const attempts = pgTable(
  'attempts',
  { key: text().primaryKey(), count: integer().notNull(), expiresAt: timestamp({ withTimezone: true }).notNull() },
  (table) => [index('attempts_by_expiry').on(table.expiresAt)],
);
