UPDATE `sessions` SET `account_id` = (SELECT `account_id` FROM `runs` WHERE `session_id` = `sessions`.`id` ORDER BY `started_at` DESC LIMIT 1);--> statement-breakpoint
UPDATE `accounts` SET `state` = 'replaced' WHERE `id` != (SELECT `id` FROM `accounts` AS `last` ORDER BY `state` = 'signedOut', (SELECT max(`started_at`) FROM `runs` WHERE `account_id` = `last`.`id`) DESC LIMIT 1);
