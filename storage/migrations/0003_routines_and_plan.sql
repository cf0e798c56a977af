CREATE TABLE `plan_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`routine_id` text,
	`checklist_id` text,
	`note` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`routine_id`) REFERENCES `routines`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`checklist_id`) REFERENCES `checklists`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "plan_entries_target_check" CHECK((routine_id is null) <> (checklist_id is null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plan_entries_date_index` ON `plan_entries` (`date`,`routine_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `plan_entries_checklist_index` ON `plan_entries` (`checklist_id`,`date`);--> statement-breakpoint
CREATE TABLE `routine_runs` (
	`id` text PRIMARY KEY NOT NULL,
	`routine_id` text NOT NULL,
	`date` text NOT NULL,
	`checklist_id` text NOT NULL,
	FOREIGN KEY (`routine_id`) REFERENCES `routines`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`checklist_id`) REFERENCES `checklists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `routine_runs_date_index` ON `routine_runs` (`date`,`routine_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `routine_runs_checklist_index` ON `routine_runs` (`checklist_id`);--> statement-breakpoint
CREATE TABLE `routine_skips` (
	`id` text PRIMARY KEY NOT NULL,
	`routine_id` text NOT NULL,
	`date` text NOT NULL,
	FOREIGN KEY (`routine_id`) REFERENCES `routines`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `routine_skips_date_index` ON `routine_skips` (`date`,`routine_id`);--> statement-breakpoint
CREATE TABLE `routine_tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`routine_id` text NOT NULL,
	`position` integer NOT NULL,
	`title` text NOT NULL,
	`detail` text NOT NULL,
	`est_minutes` integer NOT NULL,
	`member_id` text,
	FOREIGN KEY (`routine_id`) REFERENCES `routines`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `routine_tasks_routine_index` ON `routine_tasks` (`routine_id`,`position`);--> statement-breakpoint
CREATE INDEX `routine_tasks_member_index` ON `routine_tasks` (`member_id`);--> statement-breakpoint
CREATE TABLE `routines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`repeat_days` text NOT NULL,
	`interval_weeks` integer NOT NULL,
	`start_date` text NOT NULL,
	`reminder_time` text,
	`created_at` integer NOT NULL
);
