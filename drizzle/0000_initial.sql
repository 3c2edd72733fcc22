CREATE TABLE `calendar_changes` (
	`id` integer PRIMARY KEY NOT NULL,
	`visit_id` text NOT NULL,
	`retry_at` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `calendar_events` (
	`visit_id` text PRIMARY KEY NOT NULL,
	`event_id` text,
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL,
	`signature` text
);
--> statement-breakpoint
CREATE TABLE `calendar_periods` (
	`id` integer PRIMARY KEY NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer
);
--> statement-breakpoint
CREATE TABLE `health_days` (
	`date` text PRIMARY KEY NOT NULL,
	`steps` integer,
	`active_kcal` real
);
--> statement-breakpoint
CREATE TABLE `sleep_segments` (
	`id` text PRIMARY KEY NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL,
	`stage` text NOT NULL,
	`date` text NOT NULL,
	CONSTRAINT "sleep_segments_end_after_start" CHECK("sleep_segments"."end_at" > "sleep_segments"."start_at"),
	CONSTRAINT "sleep_segments_stage" CHECK("sleep_segments"."stage" in ('awake', 'deep', 'rem', 'core', 'asleep', 'inBed'))
);
--> statement-breakpoint
CREATE INDEX `sleep_segments_date` ON `sleep_segments` (`date`,`start_at`,`end_at`,`stage`);--> statement-breakpoint
CREATE TABLE `covered_cells` (
	`cell_id` text PRIMARY KEY NOT NULL,
	`first_visit` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `places` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`radius_m` integer DEFAULT 75 NOT NULL,
	`country_code` text,
	`region` text,
	`city` text,
	`geo_ref` text,
	`time_zone` text NOT NULL,
	`cell_id` text NOT NULL,
	`default_activity_id` text,
	`last_chosen_at` integer,
	`lookup_status` text DEFAULT 'pending' NOT NULL,
	`lookup_attempt_count` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`default_activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "places_lat_range" CHECK("places"."lat" between -90 and 90),
	CONSTRAINT "places_lon_range" CHECK("places"."lon" between -180 and 180),
	CONSTRAINT "places_radius_range" CHECK("places"."radius_m" between 1 and 1000)
);
--> statement-breakpoint
CREATE INDEX `places_lat` ON `places` (`lat`);--> statement-breakpoint
CREATE INDEX `places_cell` ON `places` (`cell_id`);--> statement-breakpoint
CREATE INDEX `places_pending_lookup` ON `places` (`lookup_attempt_count`,created_at desc) WHERE lookup_status = 'pending';--> statement-breakpoint
CREATE TABLE `transport_rules` (
	`first_place_id` text NOT NULL,
	`second_place_id` text NOT NULL,
	`tag_id` text NOT NULL,
	PRIMARY KEY(`first_place_id`, `second_place_id`),
	FOREIGN KEY (`first_place_id`) REFERENCES `places`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`second_place_id`) REFERENCES `places`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tag_id`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "transport_rules_order" CHECK("transport_rules"."first_place_id" <= "transport_rules"."second_place_id")
);
--> statement-breakpoint
CREATE TABLE `trip_cells` (
	`trip_id` text NOT NULL,
	`cell_id` text NOT NULL,
	`start_at` integer NOT NULL,
	PRIMARY KEY(`trip_id`, `cell_id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `trip_cells_cell` ON `trip_cells` (`cell_id`,`start_at`);--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL,
	`start_offset_min` integer NOT NULL,
	`end_offset_min` integer NOT NULL,
	`from_visit_id` text,
	`to_visit_id` text,
	`distance_m` integer NOT NULL,
	`transport_tag_id` text NOT NULL,
	`is_transport_chosen` integer DEFAULT false NOT NULL,
	`automatic_transport` text NOT NULL,
	`path_json` text NOT NULL,
	FOREIGN KEY (`from_visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`to_visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`transport_tag_id`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "trips_end_after_start" CHECK("trips"."end_at" > "trips"."start_at"),
	CONSTRAINT "trips_distance" CHECK("trips"."distance_m" >= 0)
);
--> statement-breakpoint
CREATE INDEX `trips_start` ON `trips` (`start_at`);--> statement-breakpoint
CREATE INDEX `trips_from_visit` ON `trips` (`from_visit_id`);--> statement-breakpoint
CREATE INDEX `trips_to_visit` ON `trips` (`to_visit_id`);--> statement-breakpoint
CREATE INDEX `trips_transport` ON `trips` (`transport_tag_id`,`start_at`,`end_at`,`distance_m`);--> statement-breakpoint
CREATE TABLE `visit_tags` (
	`visit_id` text NOT NULL,
	`tag_id` text NOT NULL,
	PRIMARY KEY(`visit_id`, `tag_id`),
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tag_id`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `visit_tags_tag` ON `visit_tags` (`tag_id`);--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`place_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer,
	`start_offset_min` integer NOT NULL,
	`end_offset_min` integer,
	`is_end_estimated` integer DEFAULT false NOT NULL,
	`activity_id` text NOT NULL,
	`is_activity_chosen` integer DEFAULT false NOT NULL,
	`rating` integer,
	`note` text DEFAULT '' NOT NULL,
	`source` text NOT NULL,
	`weather_id` text,
	`weather_status` text DEFAULT 'pending' NOT NULL,
	`weather_attempt_count` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`place_id`) REFERENCES `places`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`weather_id`) REFERENCES `weather`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "visits_end_after_start" CHECK("visits"."end_at" > "visits"."start_at"),
	CONSTRAINT "visits_end_offset" CHECK(("visits"."end_at" is null) = ("visits"."end_offset_min" is null)),
	CONSTRAINT "visits_rating_range" CHECK("visits"."rating" between 1 and 5),
	CONSTRAINT "visits_note_length" CHECK(length("visits"."note") between 0 and 5000),
	CONSTRAINT "visits_source" CHECK("visits"."source" in ('auto', 'manual'))
);
--> statement-breakpoint
CREATE INDEX `visits_start` ON `visits` (`start_at`);--> statement-breakpoint
CREATE INDEX `visits_place` ON `visits` (`place_id`,`start_at`,`end_at`,`deleted`);--> statement-breakpoint
CREATE INDEX `visits_activity` ON `visits` (`activity_id`,`deleted`,`start_at`,`end_at`);--> statement-breakpoint
CREATE INDEX `visits_with_note` ON `visits` (`start_at`) WHERE note <> '' and deleted = 0;--> statement-breakpoint
CREATE UNIQUE INDEX `visits_one_open` ON `visits` (`deleted`) WHERE end_at is null and deleted = 0;--> statement-breakpoint
CREATE INDEX `visits_pending_weather` ON `visits` (`weather_attempt_count`,start_at desc) WHERE weather_status = 'pending' and deleted = 0;--> statement-breakpoint
CREATE TABLE `weather` (
	`id` text PRIMARY KEY NOT NULL,
	`condition` text NOT NULL,
	`temp_c` real NOT NULL,
	`humidity_pct` real NOT NULL,
	`wind_kph` real NOT NULL,
	`fetched_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `travelogue_blocks` (
	`id` text PRIMARY KEY NOT NULL,
	`travelogue_id` text NOT NULL,
	`position` integer NOT NULL,
	`type` text NOT NULL,
	`text` text,
	`photo_uri` text,
	`photo_aspect_ratio` real,
	`visit_id` text,
	FOREIGN KEY (`travelogue_id`) REFERENCES `travelogues`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "travelogue_blocks_type" CHECK("travelogue_blocks"."type" in ('text', 'photo', 'visit'))
);
--> statement-breakpoint
CREATE INDEX `travelogue_blocks_order` ON `travelogue_blocks` (`travelogue_id`,`position`);--> statement-breakpoint
CREATE TABLE `travelogues` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`from_date` text NOT NULL,
	`to_date` text NOT NULL,
	`cover_uri` text,
	`updated_at` integer NOT NULL,
	CONSTRAINT "travelogues_title_length" CHECK(length("travelogues"."title") between 1 and 100),
	CONSTRAINT "travelogues_date_order" CHECK("travelogues"."from_date" <= "travelogues"."to_date")
);
--> statement-breakpoint
CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`symbol` text NOT NULL,
	`color` text NOT NULL,
	`is_default` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `activities_one_default` ON `activities` (`is_default`) WHERE is_default = 1;--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`kind` text NOT NULL,
	`color` text NOT NULL,
	`built_in_transport` text,
	CONSTRAINT "tags_name_length" CHECK(length("tags"."name") between 1 and 40),
	CONSTRAINT "tags_kind" CHECK("tags"."kind" in ('general', 'person', 'transport'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_kind_name` ON `tags` (`kind`,`name_key`);--> statement-breakpoint
CREATE TABLE `detector_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`last_sample_id` integer NOT NULL,
	`state_json` text NOT NULL,
	CONSTRAINT "detector_state_single_row" CHECK("detector_state"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE `location_samples` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`uuid` text NOT NULL,
	`ts` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real,
	`speed_mps` real,
	`event` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `location_samples_uuid_unique` ON `location_samples` (`uuid`);--> statement-breakpoint
CREATE INDEX `location_samples_ts` ON `location_samples` (`ts`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`storage_mode` text DEFAULT 'local' NOT NULL,
	`calendar_sync` integer DEFAULT false NOT NULL,
	`calendar_id` text,
	`calendar_notice` text,
	`health_sync` integer DEFAULT false NOT NULL,
	`last_score_table_at` integer,
	`is_recording_paused` integer DEFAULT false NOT NULL,
	`name_lookup` integer DEFAULT true NOT NULL,
	`weather_lookup` integer DEFAULT true NOT NULL,
	`distance_unit` text,
	`temperature_unit` text,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_storage_mode" CHECK("settings"."storage_mode" in ('local', 'cloud'))
);
--> statement-breakpoint
CREATE TABLE `shortcut_commands` (
	`id` text PRIMARY KEY NOT NULL,
	`action` text NOT NULL,
	`timestamp` integer NOT NULL,
	`outcome` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `widget_configs` (
	`id` text PRIMARY KEY NOT NULL,
	`metric` text NOT NULL,
	`target_id` text NOT NULL,
	`range` text NOT NULL,
	CONSTRAINT "widget_configs_metric" CHECK("widget_configs"."metric" in ('activity', 'place', 'tag')),
	CONSTRAINT "widget_configs_range" CHECK("widget_configs"."range" in ('day', 'week', 'month', 'year'))
);
