CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text NOT NULL,
	"needs_name" boolean DEFAULT true NOT NULL,
	"roles" text[] DEFAULT '{"collector"}' NOT NULL,
	"xp" integer DEFAULT 0 NOT NULL,
	"collector_stars" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"vendor_stars" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "binders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"show_id" uuid NOT NULL,
	"title" text NOT NULL,
	"region" text NOT NULL,
	"table_id" uuid
);
--> statement-breakpoint
CREATE TABLE "buylist_entries" (
	"entry_id" uuid NOT NULL,
	"slot" integer NOT NULL,
	"card_id" text NOT NULL,
	"card" jsonb NOT NULL,
	CONSTRAINT "buylist_entries_entry_id_slot_pk" PRIMARY KEY("entry_id","slot")
);
--> statement-breakpoint
CREATE TABLE "on_my_ways" (
	"entry_id" uuid NOT NULL,
	"card_id" text NOT NULL,
	"collector_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "on_my_ways_entry_id_card_id_collector_id_pk" PRIMARY KEY("entry_id","card_id","collector_id")
);
--> statement-breakpoint
CREATE TABLE "described_cards" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"card" jsonb NOT NULL,
	CONSTRAINT "described_cards_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "access_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "access_requests_one_each" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "sponsors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	"image_id" uuid,
	"link" text NOT NULL,
	"active_from" timestamp(3) with time zone NOT NULL,
	"active_to" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"venue" text NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"contact" text NOT NULL,
	"show_id" uuid
);
--> statement-breakpoint
CREATE TABLE "facts" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"place" bigint GENERATED ALWAYS AS IDENTITY (sequence name "deals_place_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"ping_id" uuid NOT NULL,
	"vendor_id" uuid NOT NULL,
	"collector_id" uuid NOT NULL,
	"show_id" uuid NOT NULL,
	"price" numeric(12, 2),
	"created_at" timestamp(3) with time zone NOT NULL,
	"sold_at" timestamp(3) with time zone,
	"sold_row_id" text,
	CONSTRAINT "deals_two_people" CHECK ("deals"."vendor_id" <> "deals"."collector_id")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"deal_id" uuid NOT NULL,
	"role" text NOT NULL,
	"place" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ratings_place_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"rater_id" uuid NOT NULL,
	"rated_id" uuid NOT NULL,
	"show_id" uuid NOT NULL,
	"stars" integer,
	"rated_at" timestamp(3) with time zone,
	"rev" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "ratings_deal_id_role_pk" PRIMARY KEY("deal_id","role"),
	CONSTRAINT "ratings_stars" CHECK ("ratings"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "show_tables" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"show_id" uuid NOT NULL,
	"label" text NOT NULL,
	"x" double precision,
	"y" double precision
);
--> statement-breakpoint
CREATE TABLE "table_holders" (
	"entry_id" uuid NOT NULL,
	"table_id" uuid NOT NULL,
	CONSTRAINT "table_holders_entry_id_table_id_pk" PRIMARY KEY("entry_id","table_id")
);
--> statement-breakpoint
CREATE TABLE "table_links" (
	"show_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "table_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"webp" "bytea" NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inventory_imports" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "inventory_imports_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"vendor_id" uuid NOT NULL,
	"status" text NOT NULL,
	"staged" boolean DEFAULT false NOT NULL,
	"format" text NOT NULL,
	"row_count" integer NOT NULL,
	"total_qty" integer NOT NULL,
	"recognised" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"confirmed_at" timestamp(3) with time zone,
	CONSTRAINT "inventory_imports_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "inventory_rows" (
	"import_key" integer NOT NULL,
	"name_hash" integer NOT NULL,
	"position" integer NOT NULL,
	"number_hash" integer NOT NULL,
	"qty" integer NOT NULL,
	"sold" integer DEFAULT 0 NOT NULL,
	"listing" json NOT NULL,
	CONSTRAINT "inventory_rows_import_key_name_hash_position_pk" PRIMARY KEY("import_key","name_hash","position")
);
--> statement-breakpoint
CREATE TABLE "inventory_unlisted" (
	"import_key" integer NOT NULL,
	"part" integer NOT NULL,
	"catalog_version" text NOT NULL,
	"cards" json NOT NULL,
	CONSTRAINT "inventory_unlisted_import_key_part_pk" PRIMARY KEY("import_key","part")
);
--> statement-breakpoint
CREATE TABLE "message_reads" (
	"message_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "message_reads_message_id_user_id_pk" PRIMARY KEY("message_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"show_id" uuid,
	"from_id" uuid,
	"audience" text NOT NULL,
	"to_id" uuid,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "abandoned_pings" (
	"collector_id" uuid NOT NULL,
	"ping_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "abandoned_pings_collector_id_ping_id_pk" PRIMARY KEY("collector_id","ping_id")
);
--> statement-breakpoint
CREATE TABLE "ping_responses" (
	"ping_id" uuid NOT NULL,
	"vendor_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"price" numeric(12, 2),
	"accepted" boolean DEFAULT false NOT NULL,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "ping_responses_ping_id_vendor_id_pk" PRIMARY KEY("ping_id","vendor_id")
);
--> statement-breakpoint
CREATE TABLE "pings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"show_id" uuid NOT NULL,
	"collector_id" uuid NOT NULL,
	"card" jsonb NOT NULL,
	"variant" text,
	"grade" jsonb,
	"condition" text,
	"note" text,
	"status" text NOT NULL,
	"reached" integer NOT NULL,
	"not_count" integer NOT NULL,
	"rev" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"first_have_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "raffle_entries" (
	"raffle_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "raffle_entries_raffle_id_user_id_pk" PRIMARY KEY("raffle_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "raffles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"show_id" uuid NOT NULL,
	"prize" text NOT NULL,
	"status" text NOT NULL,
	"winner_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"changed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "vendor_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"show_id" uuid NOT NULL,
	"email" text NOT NULL,
	"user_id" uuid,
	"business_name" text NOT NULL,
	"status" text NOT NULL,
	"requested_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "attendances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"show_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp(3) with time zone NOT NULL,
	"left_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "removals" (
	"show_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "removals_show_id_user_id_pk" PRIMARY KEY("show_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "shows" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"organizer_id" uuid NOT NULL,
	"name" text NOT NULL,
	"venue" text NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_m" integer NOT NULL,
	"status" text NOT NULL,
	"ended_at" timestamp(3) with time zone,
	"passwordless_from" timestamp(3) with time zone,
	"passwordless_to" timestamp(3) with time zone,
	"vendor_passcode_hash" text,
	"floor_plan_id" uuid,
	CONSTRAINT "shows_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "celebrations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"level" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "xp_awards" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "xp_awards_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"source" text NOT NULL,
	"show_id" uuid NOT NULL,
	"card_name" text,
	"amount" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "xp_awards_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "binders" ADD CONSTRAINT "binders_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "binders" ADD CONSTRAINT "binders_table_id_show_tables_id_fk" FOREIGN KEY ("table_id") REFERENCES "public"."show_tables"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buylist_entries" ADD CONSTRAINT "buylist_entries_entry_id_vendor_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."vendor_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "on_my_ways" ADD CONSTRAINT "on_my_ways_entry_id_vendor_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."vendor_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "on_my_ways" ADD CONSTRAINT "on_my_ways_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "described_cards" ADD CONSTRAINT "described_cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_requests" ADD CONSTRAINT "access_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sponsors" ADD CONSTRAINT "sponsors_image_id_images_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_ping_id_pings_id_fk" FOREIGN KEY ("ping_id") REFERENCES "public"."pings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_rater_id_users_id_fk" FOREIGN KEY ("rater_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_rated_id_users_id_fk" FOREIGN KEY ("rated_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "show_tables" ADD CONSTRAINT "show_tables_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_holders" ADD CONSTRAINT "table_holders_entry_id_vendor_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."vendor_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_holders" ADD CONSTRAINT "table_holders_table_id_show_tables_id_fk" FOREIGN KEY ("table_id") REFERENCES "public"."show_tables"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_links" ADD CONSTRAINT "table_links_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_imports" ADD CONSTRAINT "inventory_imports_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_unlisted" ADD CONSTRAINT "inventory_unlisted_import_key_inventory_imports_key_fk" FOREIGN KEY ("import_key") REFERENCES "public"."inventory_imports"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reads" ADD CONSTRAINT "message_reads_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reads" ADD CONSTRAINT "message_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "abandoned_pings" ADD CONSTRAINT "abandoned_pings_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ping_responses" ADD CONSTRAINT "ping_responses_ping_id_pings_id_fk" FOREIGN KEY ("ping_id") REFERENCES "public"."pings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ping_responses" ADD CONSTRAINT "ping_responses_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pings" ADD CONSTRAINT "pings_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pings" ADD CONSTRAINT "pings_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raffle_entries" ADD CONSTRAINT "raffle_entries_raffle_id_raffles_id_fk" FOREIGN KEY ("raffle_id") REFERENCES "public"."raffles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raffle_entries" ADD CONSTRAINT "raffle_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raffles" ADD CONSTRAINT "raffles_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raffles" ADD CONSTRAINT "raffles_winner_id_users_id_fk" FOREIGN KEY ("winner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendor_entries" ADD CONSTRAINT "vendor_entries_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendor_entries" ADD CONSTRAINT "vendor_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shows" ADD CONSTRAINT "shows_organizer_id_users_id_fk" FOREIGN KEY ("organizer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shows" ADD CONSTRAINT "shows_floor_plan_id_images_id_fk" FOREIGN KEY ("floor_plan_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "celebrations" ADD CONSTRAINT "celebrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "xp_awards" ADD CONSTRAINT "xp_awards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "xp_awards" ADD CONSTRAINT "xp_awards_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "binders_show_id_index" ON "binders" USING btree ("show_id");--> statement-breakpoint
CREATE INDEX "binders_table_id_index" ON "binders" USING btree ("table_id");--> statement-breakpoint
CREATE UNIQUE INDEX "buylist_entries_entry_id_card_id_index" ON "buylist_entries" USING btree ("entry_id","card_id");--> statement-breakpoint
CREATE INDEX "on_my_ways_collector_id_created_at_index" ON "on_my_ways" USING btree ("collector_id","created_at");--> statement-breakpoint
CREATE INDEX "submissions_user_id_index" ON "submissions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "deals_ping_id_vendor_id_index" ON "deals" USING btree ("ping_id","vendor_id");--> statement-breakpoint
CREATE INDEX "deals_vendor_id_place_index" ON "deals" USING btree ("vendor_id","place");--> statement-breakpoint
CREATE INDEX "deals_collector_id_place_index" ON "deals" USING btree ("collector_id","place");--> statement-breakpoint
CREATE INDEX "ratings_waiting" ON "ratings" USING btree ("rater_id","role","show_id","place") WHERE "ratings"."stars" is null;--> statement-breakpoint
CREATE INDEX "ratings_given" ON "ratings" USING btree ("rater_id","role","place") WHERE "ratings"."stars" is not null;--> statement-breakpoint
CREATE INDEX "ratings_received" ON "ratings" USING btree ("rated_id","role","place") WHERE "ratings"."stars" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "show_tables_label" ON "show_tables" USING btree ("show_id",lower("label"));--> statement-breakpoint
CREATE INDEX "table_holders_table_id_index" ON "table_holders" USING btree ("table_id");--> statement-breakpoint
CREATE UNIQUE INDEX "inventory_imports_current" ON "inventory_imports" USING btree ("vendor_id") WHERE "inventory_imports"."status" = 'current';--> statement-breakpoint
CREATE INDEX "inventory_imports_vendor_id_index" ON "inventory_imports" USING btree ("vendor_id");--> statement-breakpoint
CREATE INDEX "inventory_rows_card" ON "inventory_rows" USING btree ("name_hash","number_hash");--> statement-breakpoint
CREATE INDEX "inventory_rows_sold" ON "inventory_rows" USING btree ("import_key") WHERE "inventory_rows"."sold" > 0;--> statement-breakpoint
CREATE INDEX "messages_to_id_index" ON "messages" USING btree ("to_id");--> statement-breakpoint
CREATE INDEX "messages_from_id_show_id_index" ON "messages" USING btree ("from_id","show_id");--> statement-breakpoint
CREATE INDEX "messages_broadcasts" ON "messages" USING btree ("show_id") WHERE "messages"."to_id" is null;--> statement-breakpoint
CREATE INDEX "ping_responses_vendor_id_created_at_index" ON "ping_responses" USING btree ("vendor_id","created_at");--> statement-breakpoint
CREATE INDEX "pings_collector_id_created_at_index" ON "pings" USING btree ("collector_id","created_at");--> statement-breakpoint
CREATE INDEX "pings_live_by_show" ON "pings" USING btree ("show_id") WHERE "pings"."status" in ('open', 'answered');--> statement-breakpoint
CREATE INDEX "pings_live_by_expiry" ON "pings" USING btree ("expires_at") WHERE "pings"."status" in ('open', 'answered');--> statement-breakpoint
CREATE INDEX "raffles_show_id_index" ON "raffles" USING btree ("show_id");--> statement-breakpoint
CREATE UNIQUE INDEX "vendor_entries_show_id_email_index" ON "vendor_entries" USING btree ("show_id","email");--> statement-breakpoint
CREATE UNIQUE INDEX "vendor_entries_show_id_user_id_index" ON "vendor_entries" USING btree ("show_id","user_id");--> statement-breakpoint
CREATE INDEX "vendor_entries_email_index" ON "vendor_entries" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "attendances_open" ON "attendances" USING btree ("user_id","role") WHERE "attendances"."left_at" is null;--> statement-breakpoint
CREATE INDEX "attendances_open_by_show" ON "attendances" USING btree ("show_id","role","user_id") WHERE "attendances"."left_at" is null;--> statement-breakpoint
CREATE INDEX "attendances_user_id_show_id_index" ON "attendances" USING btree ("user_id","show_id");--> statement-breakpoint
CREATE INDEX "shows_status_ends_at_index" ON "shows" USING btree ("status","ends_at");--> statement-breakpoint
CREATE INDEX "shows_organizer_id_index" ON "shows" USING btree ("organizer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "xp_awards_source_user_id_reason_index" ON "xp_awards" USING btree ("source","user_id","reason");--> statement-breakpoint
CREATE INDEX "xp_awards_from_pings" ON "xp_awards" USING btree ("user_id","created_at") WHERE "xp_awards"."reason" = 'answeredPing';