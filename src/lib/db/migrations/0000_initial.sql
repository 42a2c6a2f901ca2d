CREATE TABLE `care_tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`plant_id` text,
	`type` text NOT NULL,
	`due_at` text NOT NULL,
	`repeat` text NOT NULL,
	`repeat_n` integer,
	`repeat_end_date` text,
	`series_id` text,
	`reminder` integer NOT NULL,
	`done_at` text,
	`is_skipped` integer NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `care_tasks_by_due_time` ON `care_tasks` (`due_at`);--> statement-breakpoint
CREATE INDEX `care_tasks_by_series` ON `care_tasks` (`series_id`,`due_at`);--> statement-breakpoint
CREATE INDEX `care_tasks_by_plant` ON `care_tasks` (`plant_id`);--> statement-breakpoint
CREATE TABLE `competitions` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`date` text NOT NULL,
	`place` text NOT NULL,
	`pumpkin_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`season_year` integer NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`plant_id` text,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `expenses_by_season` ON `expenses` (`season_year`,`date`);--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`plant_id` text,
	`date` text NOT NULL,
	`text` text NOT NULL,
	`photo_ids` text NOT NULL,
	`kind` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `journal_entries_by_date` ON `journal_entries` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `journal_entries_by_plant` ON `journal_entries` (`plant_id`,`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`pumpkin_id` text NOT NULL,
	`date` text NOT NULL,
	`cc_in` real NOT NULL,
	`ss_in` real NOT NULL,
	`st_in` real NOT NULL,
	`source` text NOT NULL,
	`confidence` real,
	`photo_ids` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `measurements_by_pumpkin` ON `measurements` (`pumpkin_id`,`source`,`date`);--> statement-breakpoint
CREATE INDEX `measurements_with_photos` ON `measurements` (`photo_ids`) WHERE photo_ids <> '[]';--> statement-breakpoint
CREATE TABLE `milestones` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`plant_id` text NOT NULL,
	`pumpkin_id` text,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL,
	`photo_ids` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `milestones_by_plant` ON `milestones` (`plant_id`);--> statement-breakpoint
CREATE INDEX `milestones_by_pumpkin` ON `milestones` (`pumpkin_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`local_uri` text,
	`upload_state` text NOT NULL,
	`remote_key` text,
	`taken_at` text NOT NULL,
	`plant_id` text,
	`pumpkin_id` text,
	`tags` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_plant` ON `photos` (`plant_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `photos_by_pumpkin` ON `photos` (`pumpkin_id`,`taken_at`);--> statement-breakpoint
CREATE TABLE `plants` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`season_year` integer NOT NULL,
	`seed_label` text,
	`seed_id` text,
	`sow_date` text,
	`transplant_date` text,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `plants_by_season` ON `plants` (`season_year`);--> statement-breakpoint
CREATE TABLE `pumpkins` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`plant_id` text NOT NULL,
	`label` text NOT NULL,
	`pollination_date` text,
	`vine_position` text,
	`pollinator_label` text,
	`status` text NOT NULL,
	`actual_weight_lb` real,
	`goal_weight_lb` real,
	`weigh_off_date` text,
	`result_type` text
);
--> statement-breakpoint
CREATE INDEX `pumpkins_by_plant` ON `pumpkins` (`plant_id`);--> statement-breakpoint
CREATE TABLE `seeds` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`label` text NOT NULL,
	`source` text NOT NULL,
	`year` integer,
	`quantity` integer NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`entity_type` text NOT NULL,
	`updated_at` text NOT NULL,
	`rejection_message` text
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`owner_id` text,
	`cursor` text,
	`clock_offset_ms` integer NOT NULL,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`entity_type` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tombstones_by_entity_type` ON `tombstones` (`entity_type`,`id`);