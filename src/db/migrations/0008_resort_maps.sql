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
	`map` text NOT NULL,
	FOREIGN KEY (`resort_id`) REFERENCES `resorts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `resorts` ADD `map_version` text;--> statement-breakpoint
ALTER TABLE `resorts` ADD `is_map_removed` integer DEFAULT false NOT NULL;