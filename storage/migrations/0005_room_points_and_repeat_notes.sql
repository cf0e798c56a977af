ALTER TABLE `points_events` ADD `room_id` text REFERENCES rooms(id) ON DELETE set null;--> statement-breakpoint
UPDATE `points_events` SET `room_id` = (
	SELECT `checklists`.`room_id` FROM `tasks`
	JOIN `checklists` ON `checklists`.`id` = `tasks`.`checklist_id`
	WHERE `tasks`.`id` = `points_events`.`ref_id`
);--> statement-breakpoint
CREATE INDEX `points_events_room_index` ON `points_events` (`room_id`,`logical_date`);--> statement-breakpoint
ALTER TABLE `plan_entries` ADD `is_note_only` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `routine_runs_routine_index` ON `routine_runs` (`routine_id`,`date`);