CREATE TABLE `drafts` (
	`scope_id` integer NOT NULL,
	`part_id` text NOT NULL,
	`draft` text NOT NULL,
	PRIMARY KEY(`scope_id`, `part_id`)
);
--> statement-breakpoint
CREATE TABLE `local_state` (
	`scope_id` integer NOT NULL,
	`key` text NOT NULL,
	`value` text,
	PRIMARY KEY(`scope_id`, `key`)
);
--> statement-breakpoint
CREATE TABLE `mutations` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`scope_id` integer NOT NULL,
	`collection` text NOT NULL,
	`record_id` text NOT NULL,
	`record` text NOT NULL,
	`idempotency_key` text,
	`status` text DEFAULT 'waiting' NOT NULL,
	`refusal` text,
	`server_error_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `mutations_record` ON `mutations` (`scope_id`,`collection`,`record_id`);--> statement-breakpoint
CREATE INDEX `mutations_status` ON `mutations` (`scope_id`,`status`);--> statement-breakpoint
CREATE TABLE `name_suffixes` (
	`suffix` text NOT NULL,
	`entry_id` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `name_suffixes_suffix` ON `name_suffixes` (`suffix`,`entry_id`);--> statement-breakpoint
CREATE INDEX `name_suffixes_entry` ON `name_suffixes` (`entry_id`);--> statement-breakpoint
CREATE TABLE `own_versions` (
	`scope_id` integer NOT NULL,
	`collection` text NOT NULL,
	`record_id` text NOT NULL,
	`from_version` integer NOT NULL,
	`to_version` integer NOT NULL,
	PRIMARY KEY(`scope_id`, `collection`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `part_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`scope_id` integer NOT NULL,
	`part_id` text NOT NULL,
	`search_name` text NOT NULL,
	`material_id` text,
	`edited_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `part_entries_part` ON `part_entries` (`scope_id`,`part_id`);--> statement-breakpoint
CREATE INDEX `part_entries_recency` ON `part_entries` (`scope_id`,`edited_at_ms`);--> statement-breakpoint
CREATE INDEX `part_entries_material` ON `part_entries` (`material_id`);--> statement-breakpoint
CREATE TABLE `records` (
	`scope_id` integer NOT NULL,
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`part_id` text,
	`server_copy` text,
	`is_stale` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`scope_id`, `collection`, `id`)
);
--> statement-breakpoint
CREATE INDEX `records_part` ON `records` (`scope_id`,`collection`,`part_id`);--> statement-breakpoint
CREATE TABLE `scopes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`shop_id` text NOT NULL,
	`user_id` text NOT NULL,
	`cursor` text,
	`is_loaded` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `scopes_identity` ON `scopes` (`shop_id`,`user_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
