UPDATE `runs` SET `revision` = `revision` + 1, `revised_in` = json_set(`revised_in`, '$.name', `revision` + 1) WHERE `rename_pending`;--> statement-breakpoint
CREATE TABLE `unconfirmed_codes` (
	`email` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `accounts` ADD `profile` text;--> statement-breakpoint
ALTER TABLE `runs` DROP COLUMN `rename_pending`;