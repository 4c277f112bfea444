CREATE TABLE `disk_reserve` (
	`zeros` blob NOT NULL
);
--> statement-breakpoint
ALTER TABLE `sessions` ADD `derived_until_t` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `kept_until_t` integer DEFAULT 0 NOT NULL;