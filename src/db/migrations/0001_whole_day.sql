CREATE TABLE `recording_parts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`session_id` text NOT NULL,
	`first_t` integer NOT NULL,
	`last_t` integer NOT NULL,
	`samples` blob NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `recording_parts_by_session` ON `recording_parts` (`session_id`,`first_t`);--> statement-breakpoint
CREATE TABLE `segments` (
	`session_id` text NOT NULL,
	`day_key` text NOT NULL,
	`kind` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`vertical_m` real NOT NULL,
	`distance_m` real NOT NULL,
	`turn_count` integer,
	`is_descent` integer NOT NULL,
	`lift` text,
	`outline` text NOT NULL,
	PRIMARY KEY(`session_id`, `started_at`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `segments_by_day` ON `segments` (`day_key`,`kind`);--> statement-breakpoint
ALTER TABLE `runs` ADD `source` text DEFAULT 'recorded' NOT NULL;--> statement-breakpoint
ALTER TABLE `runs` ADD `standing` text DEFAULT 'found' NOT NULL;--> statement-breakpoint
ALTER TABLE `runs` ADD `trim` text;--> statement-breakpoint
ALTER TABLE `runs` ADD `equipment` text;--> statement-breakpoint
ALTER TABLE `runs` ADD `stance` text;--> statement-breakpoint
ALTER TABLE `runs` ADD `utc_offset_min` integer;--> statement-breakpoint
ALTER TABLE `runs` ADD `pistes` text;--> statement-breakpoint
ALTER TABLE `runs` ADD `revision` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `runs` ADD `synced_revision` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `account_id` text;--> statement-breakpoint
ALTER TABLE `sessions` ADD `source` text DEFAULT 'recorded' NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `equipment` text;--> statement-breakpoint
ALTER TABLE `sessions` ADD `stance` text;--> statement-breakpoint
ALTER TABLE `sessions` ADD `utc_offset_min` integer;--> statement-breakpoint
ALTER TABLE `sessions` ADD `derived_version` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
UPDATE `sessions` SET `account_id` = (SELECT `account_id` FROM `runs` WHERE `session_id` = `sessions`.`id` ORDER BY `started_at` DESC LIMIT 1);--> statement-breakpoint
UPDATE `accounts` SET `state` = 'replaced' WHERE `id` != (SELECT `id` FROM `accounts` AS `last` ORDER BY `state` = 'signedOut', (SELECT max(`started_at`) FROM `runs` WHERE `account_id` = `last`.`id`) DESC LIMIT 1);
--> statement-breakpoint
ALTER TABLE `runs` ADD `revised_in` text DEFAULT '{"name":0,"gear":0,"correction":0,"figures":0}' NOT NULL;
--> statement-breakpoint
CREATE TABLE `run_digests` (
	`run_id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`lat` real,
	`lon` real,
	`offsets_m` text,
	`g_force_points` real,
	`rhythm_points` real,
	`habits` text NOT NULL,
	`chosen_focus` text,
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `run_digests_by_place` ON `run_digests` (`lat`,`lon`);
--> statement-breakpoint
CREATE TABLE `disk_reserve` (
	`zeros` blob NOT NULL
);
--> statement-breakpoint
ALTER TABLE `sessions` ADD `derived_until_t` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `kept_until_t` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
-- The preview stored simulated runs with their samples and no session.
INSERT INTO sessions (id, profile_id, source, started_at, ended_at, state, resort_id, day_key)
SELECT session_id, '', 'replayed', min(started_at), max(ended_at), 'finished', min(resort_id), min(day_key)
FROM runs JOIN run_samples ON run_id = id
WHERE session_id NOT IN (SELECT id FROM sessions)
GROUP BY session_id;
--> statement-breakpoint
UPDATE runs SET source = 'replayed' WHERE session_id IN (SELECT id FROM sessions WHERE source = 'replayed');
--> statement-breakpoint
-- A session is its newest run's account's. An open one without a run is the account's that is signed in.
UPDATE sessions SET account_id = CASE
  WHEN id IN (SELECT session_id FROM runs)
  THEN (SELECT account_id FROM runs WHERE session_id = sessions.id ORDER BY started_at DESC LIMIT 1)
  WHEN state != 'finished' THEN (SELECT id FROM accounts WHERE state IN ('signedIn', 'expired'))
END;
--> statement-breakpoint
-- Each run kept 120 s before it and 60 s after. Two runs divide what they share, and a hole of 1 ms keeps them apart,
-- since the rider may have paused there.
INSERT INTO recording_parts (session_id, first_t, last_t, samples)
SELECT session_id, max(started_at - 120000, coalesce(lag(last_t) OVER by_start + 1, 0)), last_t, samples
FROM (
  SELECT session_id, started_at, samples, min(ended_at + 60000, max(
    ended_at + 1,
    min(ended_at + 15000, (ended_at + next_t) / 2),
    next_t - 120001
  )) AS last_t
  FROM (
    SELECT session_id, runs.started_at, runs.ended_at, samples, coalesce(
      lead(runs.started_at) OVER (PARTITION BY session_id ORDER BY runs.started_at),
      CASE WHEN state = 'recording' THEN replay_from_t END,
      runs.ended_at + 200000
    ) AS next_t
    FROM runs JOIN run_samples ON run_id = runs.id JOIN sessions ON sessions.id = session_id
    WHERE NOT deleted
  )
)
WINDOW by_start AS (PARTITION BY session_id ORDER BY started_at);
--> statement-breakpoint
UPDATE sessions SET derived_until_t = last_run_ended_at, kept_until_t = max(
  coalesce((SELECT max(last_t) + 1 FROM recording_parts WHERE session_id = sessions.id), 0),
  CASE WHEN state = 'recording' THEN max(resumed_at, last_run_ended_at + 1, replay_from_t - 60000) ELSE active_at END
);
--> statement-breakpoint
-- Of a descent that missed a rule, only the times were kept.
INSERT OR IGNORE INTO segments (session_id, day_key, kind, started_at, ended_at, vertical_m, distance_m, is_descent, outline)
SELECT sessions.id, day_key, CASE value ->> 'reason' WHEN 'ride' THEN 'lift' ELSE 'practice' END,
  value ->> 'startedAt', value ->> 'endedAt', 0, 0, true, '[]'
FROM sessions, json_each(missed_descents);
--> statement-breakpoint
DROP TABLE `run_samples`;--> statement-breakpoint
ALTER TABLE `sessions` DROP COLUMN `last_run_ended_at`;--> statement-breakpoint
ALTER TABLE `sessions` DROP COLUMN `missed_descents`;
--> statement-breakpoint
CREATE TABLE `resort_cells` (
	`cell` text PRIMARY KEY NOT NULL,
	`fetched_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `resort_maps` (
	`resort_id` text PRIMARY KEY NOT NULL,
	`version` text NOT NULL,
	`west` real NOT NULL,
	`south` real NOT NULL,
	`east` real NOT NULL,
	`north` real NOT NULL,
	`piste_count` integer NOT NULL,
	`lift_count` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`are_runs_matched` integer DEFAULT false NOT NULL,
	`map` text NOT NULL,
	FOREIGN KEY (`resort_id`) REFERENCES `resorts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `resorts` ADD `map_version` text;--> statement-breakpoint
ALTER TABLE `resorts` ADD `is_map_removed` integer DEFAULT false NOT NULL;
--> statement-breakpoint
UPDATE `runs` SET `revision` = `revision` + 1, `revised_in` = json_set(`revised_in`, '$.name', `revision` + 1) WHERE `rename_pending`;--> statement-breakpoint
CREATE TABLE `unconfirmed_codes` (
	`email` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `accounts` ADD `profile` text;--> statement-breakpoint
ALTER TABLE `runs` DROP COLUMN `rename_pending`;
--> statement-breakpoint
DROP INDEX `runs_by_day`;--> statement-breakpoint
CREATE INDEX `runs_by_day` ON `runs` (`day_key`,`started_at`,`account_id`,`deleted`,`standing`,`g_rank`);--> statement-breakpoint
CREATE INDEX `run_digests_by_version` ON `run_digests` (`version`,`run_id`);
--> statement-breakpoint
ALTER TABLE `sessions` ADD `deleted_spans` text DEFAULT '[]' NOT NULL;
