CREATE TABLE `checklists` (
	`id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`scan_id` text,
	`room_id` text,
	`title` text NOT NULL,
	`created_at` integer NOT NULL,
	`completed_at` integer,
	`last_active_date` text NOT NULL,
	FOREIGN KEY (`scan_id`) REFERENCES `room_scans`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `checklists_scan_index` ON `checklists` (`scan_id`);--> statement-breakpoint
CREATE INDEX `checklists_room_index` ON `checklists` (`room_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `checklists_last_active_index` ON `checklists` (`last_active_date`);--> statement-breakpoint
CREATE INDEX `checklists_completion_index` ON `checklists` (`completed_at`,`last_active_date`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`checklist_id` text NOT NULL,
	`position` integer NOT NULL,
	`title` text NOT NULL,
	`detail` text NOT NULL,
	`est_minutes` integer NOT NULL,
	`member_id` text,
	`done` integer DEFAULT false NOT NULL,
	`done_at` integer,
	FOREIGN KEY (`checklist_id`) REFERENCES `checklists`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `tasks_checklist_index` ON `tasks` (`checklist_id`,`position`);--> statement-breakpoint
CREATE INDEX `tasks_member_index` ON `tasks` (`member_id`);--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `points_events` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`points` integer NOT NULL,
	`ref_id` text NOT NULL,
	`minutes` integer DEFAULT 0 NOT NULL,
	`logical_date` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `points_events_ref_index` ON `points_events` (`ref_id`,`kind`);--> statement-breakpoint
CREATE INDEX `points_events_date_index` ON `points_events` (`kind`,`logical_date`,`points`);--> statement-breakpoint
CREATE TABLE `room_scans` (
	`id` text PRIMARY KEY NOT NULL,
	`room_id` text NOT NULL,
	`time_budget_min` integer NOT NULL,
	`photo_uri` text NOT NULL,
	`status` text NOT NULL,
	`error_text` text,
	`needs_new_photo` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `room_scans_room_index` ON `room_scans` (`room_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `room_scans_status_index` ON `room_scans` (`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `room_scans_created_at_index` ON `room_scans` (`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL
);
