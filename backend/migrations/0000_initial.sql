CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."announcement_status" AS ENUM('draft', 'submitted', 'published', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."missionary_kind" AS ENUM('fullTime', 'service', 'senior', 'military', 'servingHere');--> statement-breakpoint
CREATE TYPE "public"."ward_group" AS ENUM('RS', 'EQ', 'YM', 'YW');--> statement-breakpoint
CREATE TYPE "public"."invite_status" AS ENUM('pending', 'accepted', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('member', 'auxiliary', 'editor', 'admin');--> statement-breakpoint
CREATE TABLE "rate_events" (
	"key" text NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hmac" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"failure_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "program_revisions" (
	"program_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"content" jsonb NOT NULL,
	"saved_at" timestamp with time zone NOT NULL,
	"saved_by" uuid,
	"superseded" boolean NOT NULL,
	CONSTRAINT "program_revisions_program_id_revision_pk" PRIMARY KEY("program_id","revision")
);
--> statement-breakpoint
CREATE TABLE "programs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ward_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"saved_at" timestamp with time zone NOT NULL,
	"saved_by" uuid,
	"date" date NOT NULL,
	"content" jsonb NOT NULL,
	"status_changed_at" timestamp with time zone,
	CONSTRAINT "programs_ward_date" UNIQUE("ward_id","date"),
	CONSTRAINT "programs_hymn_numbers" CHECK (not jsonb_path_exists("programs"."content", '$.items[*].hymnNumber ? (@ < 1 || @ > 9999)'))
);
--> statement-breakpoint
CREATE TABLE "publications" (
	"program_id" uuid PRIMARY KEY NOT NULL,
	"ward_id" uuid NOT NULL,
	"date" date NOT NULL,
	"revision" integer NOT NULL,
	"content" jsonb NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	CONSTRAINT "publications_ward_date" UNIQUE("ward_id","date"),
	CONSTRAINT "publications_has_items" CHECK (jsonb_array_length("publications"."content" -> 'items') > 0)
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"user_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"ward_id" uuid NOT NULL,
	"session_token_hash" text NOT NULL,
	"platform" "push_platform" NOT NULL,
	"push_token" text,
	"choices" jsonb NOT NULL,
	CONSTRAINT "devices_user_id_device_id_ward_id_pk" PRIMARY KEY("user_id","device_id","ward_id")
);
--> statement-breakpoint
CREATE TABLE "push_deliveries" (
	"announcement_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"claimed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "push_deliveries_announcement_id_device_id_pk" PRIMARY KEY("announcement_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ward_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"saved_at" timestamp with time zone NOT NULL,
	"saved_by" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone,
	"location" text NOT NULL,
	"phone" text,
	"whole_ward" boolean NOT NULL,
	"groups" "ward_group"[] NOT NULL,
	"status" "announcement_status" NOT NULL,
	"reject_reason" text,
	"author_id" uuid,
	"published_at" timestamp with time zone,
	CONSTRAINT "announcements_audience" CHECK ("announcements"."whole_ward" or cardinality("announcements"."groups") > 0),
	CONSTRAINT "announcements_interval" CHECK ("announcements"."ends_at" >= "announcements"."starts_at"),
	CONSTRAINT "announcements_published_at" CHECK (("announcements"."status" = 'published') = ("announcements"."published_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "missionaries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ward_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"saved_at" timestamp with time zone NOT NULL,
	"saved_by" uuid,
	"name" text NOT NULL,
	"mission" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"write_note" text NOT NULL,
	"kind" "missionary_kind" NOT NULL,
	"email" text,
	"mailing_address" text,
	"phone" text,
	"came_home" boolean NOT NULL,
	CONSTRAINT "missionaries_interval" CHECK ("missionaries"."end_date" >= "missionaries"."start_date")
);
--> statement-breakpoint
CREATE TABLE "people" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ward_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"saved_at" timestamp with time zone NOT NULL,
	"saved_by" uuid,
	"name" text NOT NULL,
	"groups" "ward_group"[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ward_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"saved_at" timestamp with time zone NOT NULL,
	"saved_by" uuid,
	"name" text NOT NULL,
	"title" text NOT NULL,
	"no_meeting" boolean NOT NULL,
	"items" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ward_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "write_receipts" (
	"user_id" uuid NOT NULL,
	"write_id" uuid NOT NULL,
	"ward_id" uuid NOT NULL,
	"reply" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "write_receipts_user_id_write_id_pk" PRIMARY KEY("user_id","write_id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ward_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" "role" NOT NULL,
	"aux_group" "ward_group",
	"status" "invite_status" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invites_aux_group" CHECK (("invites"."role" = 'auxiliary') = ("invites"."aux_group" is not null))
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"ward_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"aux_group" "ward_group",
	"joined_at" timestamp with time zone NOT NULL,
	"last_viewed_program_id" uuid,
	"last_viewed_at" timestamp with time zone,
	"notification_choices" jsonb,
	CONSTRAINT "memberships_ward_id_user_id_pk" PRIMARY KEY("ward_id","user_id"),
	CONSTRAINT "memberships_aux_group" CHECK (("memberships"."role" = 'auxiliary') = ("memberships"."aux_group" is not null))
);
--> statement-breakpoint
CREATE TABLE "removals" (
	"ward_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "removals_ward_id_user_id_pk" PRIMARY KEY("ward_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "ward_codes" (
	"code" text PRIMARY KEY NOT NULL,
	CONSTRAINT "ward_codes_format" CHECK ("ward_codes"."code" ~ '^[A-Z2-9]{6}$')
);
--> statement-breakpoint
CREATE TABLE "wards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"meeting_weekday" smallint NOT NULL,
	"meeting_time" text NOT NULL,
	"time_zone" text NOT NULL,
	"hymn_url_pattern" text,
	"created_by" uuid,
	"content_version" text NOT NULL,
	"workspace_version" text NOT NULL,
	CONSTRAINT "wards_code_unique" UNIQUE("code"),
	CONSTRAINT "wards_location_pair" CHECK (("wards"."lat" is null) = ("wards"."lng" is null)),
	CONSTRAINT "wards_location_range" CHECK (abs("wards"."lat") <= 90 and abs("wards"."lng") <= 180),
	CONSTRAINT "wards_meeting_weekday" CHECK ("wards"."meeting_weekday" between 0 and 6),
	CONSTRAINT "wards_meeting_time" CHECK ("wards"."meeting_time" ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
	CONSTRAINT "wards_hymn_url_pattern" CHECK ("wards"."hymn_url_pattern" like 'http%{n}%')
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_revisions" ADD CONSTRAINT "program_revisions_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_revisions" ADD CONSTRAINT "program_revisions_saved_by_users_id_fk" FOREIGN KEY ("saved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programs" ADD CONSTRAINT "programs_ward_id_wards_id_fk" FOREIGN KEY ("ward_id") REFERENCES "public"."wards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programs" ADD CONSTRAINT "programs_saved_by_users_id_fk" FOREIGN KEY ("saved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_ward_id_wards_id_fk" FOREIGN KEY ("ward_id") REFERENCES "public"."wards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_membership_fk" FOREIGN KEY ("ward_id","user_id") REFERENCES "public"."memberships"("ward_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_announcement_id_announcements_id_fk" FOREIGN KEY ("announcement_id") REFERENCES "public"."announcements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_ward_id_wards_id_fk" FOREIGN KEY ("ward_id") REFERENCES "public"."wards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_saved_by_users_id_fk" FOREIGN KEY ("saved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missionaries" ADD CONSTRAINT "missionaries_ward_id_wards_id_fk" FOREIGN KEY ("ward_id") REFERENCES "public"."wards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missionaries" ADD CONSTRAINT "missionaries_saved_by_users_id_fk" FOREIGN KEY ("saved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_ward_id_wards_id_fk" FOREIGN KEY ("ward_id") REFERENCES "public"."wards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_saved_by_users_id_fk" FOREIGN KEY ("saved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_ward_id_wards_id_fk" FOREIGN KEY ("ward_id") REFERENCES "public"."wards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_saved_by_users_id_fk" FOREIGN KEY ("saved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_ward_id_wards_id_fk" FOREIGN KEY ("ward_id") REFERENCES "public"."wards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_receipts" ADD CONSTRAINT "write_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_receipts" ADD CONSTRAINT "write_receipts_ward_id_wards_id_fk" FOREIGN KEY ("ward_id") REFERENCES "public"."wards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_ward_id_wards_id_fk" FOREIGN KEY ("ward_id") REFERENCES "public"."wards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_ward_id_wards_id_fk" FOREIGN KEY ("ward_id") REFERENCES "public"."wards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_ward_id_wards_id_fk" FOREIGN KEY ("ward_id") REFERENCES "public"."wards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wards" ADD CONSTRAINT "wards_code_ward_codes_code_fk" FOREIGN KEY ("code") REFERENCES "public"."ward_codes"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wards" ADD CONSTRAINT "wards_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rate_events_key_occurred_at_index" ON "rate_events" USING btree ("key","occurred_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "program_revisions_saved_by_index" ON "program_revisions" USING btree ("saved_by");--> statement-breakpoint
CREATE INDEX "programs_saved_by_index" ON "programs" USING btree ("saved_by");--> statement-breakpoint
CREATE INDEX "devices_ward_id_user_id_index" ON "devices" USING btree ("ward_id","user_id");--> statement-breakpoint
CREATE INDEX "devices_session_token_hash_index" ON "devices" USING btree ("session_token_hash");--> statement-breakpoint
CREATE INDEX "devices_push_token_index" ON "devices" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "push_deliveries_claimed_at_index" ON "push_deliveries" USING btree ("claimed_at");--> statement-breakpoint
CREATE INDEX "announcements_ward_id_starts_at_id_index" ON "announcements" USING btree ("ward_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "announcements_author_id_index" ON "announcements" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "announcements_saved_by_index" ON "announcements" USING btree ("saved_by");--> statement-breakpoint
CREATE INDEX "missionaries_ward_id_index" ON "missionaries" USING btree ("ward_id");--> statement-breakpoint
CREATE INDEX "missionaries_saved_by_index" ON "missionaries" USING btree ("saved_by");--> statement-breakpoint
CREATE INDEX "people_ward_id_index" ON "people" USING btree ("ward_id");--> statement-breakpoint
CREATE INDEX "people_saved_by_index" ON "people" USING btree ("saved_by");--> statement-breakpoint
CREATE INDEX "templates_ward_id_index" ON "templates" USING btree ("ward_id");--> statement-breakpoint
CREATE INDEX "templates_saved_by_index" ON "templates" USING btree ("saved_by");--> statement-breakpoint
CREATE INDEX "tombstones_ward_id_index" ON "tombstones" USING btree ("ward_id");--> statement-breakpoint
CREATE INDEX "write_receipts_ward_id_index" ON "write_receipts" USING btree ("ward_id");--> statement-breakpoint
CREATE INDEX "write_receipts_created_at_index" ON "write_receipts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "write_receipts_author_id_index" ON "write_receipts" USING btree (("reply" ->> 'authorId'));--> statement-breakpoint
CREATE INDEX "write_receipts_updated_by_index" ON "write_receipts" USING btree (("reply" ->> 'updatedBy'));--> statement-breakpoint
CREATE INDEX "invites_email_index" ON "invites" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_pending_index" ON "invites" USING btree ("ward_id","email") WHERE "invites"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "removals_user_id_index" ON "removals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "wards_created_by_index" ON "wards" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "wards_location_index" ON "wards" USING gist (point("lng", "lat"));