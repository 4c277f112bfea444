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