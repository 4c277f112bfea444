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