CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`state` text NOT NULL,
	`run_cursor` integer DEFAULT 0 NOT NULL,
	`times_hidden` integer DEFAULT 0 NOT NULL,
	`profile_edits` text DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `purged_runs` (
	`account_id` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`account_id`, `id`),
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `resorts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`country` text,
	`center_lat` real NOT NULL,
	`center_lon` real NOT NULL,
	`area_m2` real,
	`boundary` text
);
--> statement-breakpoint
CREATE TABLE `run_details` (
	`run_id` text PRIMARY KEY NOT NULL,
	`polyline` text NOT NULL,
	`quality` text NOT NULL,
	`best_window_trace` text,
	`turns` text NOT NULL,
	`points` text NOT NULL,
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `run_samples` (
	`run_id` text PRIMARY KEY NOT NULL,
	`samples` blob NOT NULL,
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `runs` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`name` text,
	`day_key` text NOT NULL,
	`resort_id` text,
	`algorithm_version` integer NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`distance_m` real NOT NULL,
	`vertical_m` real NOT NULL,
	`max_speed_ms` real NOT NULL,
	`turn_count` integer NOT NULL,
	`g_rank` real,
	`best_window_start_turn` integer,
	`account_id` text,
	`sync_state` text DEFAULT 'local' NOT NULL,
	`rejection_reason` text,
	`rename_pending` integer DEFAULT false NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `runs_by_day` ON `runs` (`day_key`,`started_at`);--> statement-breakpoint
CREATE INDEX `runs_by_start` ON `runs` (`started_at`);--> statement-breakpoint
CREATE INDEX `runs_by_g_rank` ON `runs` ("g_rank" desc,`started_at`);--> statement-breakpoint
CREATE TABLE `sample_journal` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`last_t` integer NOT NULL,
	`samples` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`state` text NOT NULL,
	`resort_id` text,
	`day_key` text NOT NULL,
	`recorded_ms` integer DEFAULT 0 NOT NULL,
	`resumed_at` integer,
	`pause_reason` text,
	`active_at` integer DEFAULT 0 NOT NULL,
	`replay_from_t` integer DEFAULT 0 NOT NULL,
	`last_run_ended_at` integer DEFAULT 0 NOT NULL,
	`has_warned_of_battery` integer DEFAULT false NOT NULL,
	`missed_descents` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_day` ON `sessions` (`day_key`);