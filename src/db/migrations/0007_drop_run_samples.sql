DROP TABLE `run_samples`;--> statement-breakpoint
ALTER TABLE `sessions` DROP COLUMN `last_run_ended_at`;--> statement-breakpoint
ALTER TABLE `sessions` DROP COLUMN `missed_descents`;