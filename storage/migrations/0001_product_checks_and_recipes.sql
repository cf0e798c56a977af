CREATE TABLE `product_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`product_name` text,
	`label_text` text NOT NULL,
	`pet_rating` text NOT NULL,
	`child_rating` text NOT NULL,
	`flagged` text NOT NULL,
	`findings` text NOT NULL,
	`unknown_ingredients` text NOT NULL,
	`look_for` text NOT NULL,
	`tips` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `product_checks_created_at_index` ON `product_checks` (`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`category` text NOT NULL,
	`surface` text,
	`avoid` text NOT NULL,
	`title` text NOT NULL,
	`ingredients` text NOT NULL,
	`steps` text NOT NULL,
	`tips` text NOT NULL,
	`warnings` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `recipes_created_at_index` ON `recipes` (`created_at`);