CREATE TABLE "auto_answers" (
	"vendor_id" uuid PRIMARY KEY NOT NULL,
	"settings" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "copy_photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"vendor_id" uuid NOT NULL,
	"item_id" uuid,
	"webp" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mutes" (
	"vendor_id" uuid NOT NULL,
	"collector_id" uuid NOT NULL,
	"place" integer GENERATED ALWAYS AS IDENTITY (sequence name "mutes_place_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "mutes_vendor_id_collector_id_pk" PRIMARY KEY("vendor_id","collector_id")
);
--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "location" text;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "listed_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "coming_until" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "held_until" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "got_it" text;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "photo_id" uuid;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "others_coming" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "spoken_for" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "pings" ADD COLUMN "dealer" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "away" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "auto_answers" ADD CONSTRAINT "auto_answers_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "copy_photos" ADD CONSTRAINT "copy_photos_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutes" ADD CONSTRAINT "mutes_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutes" ADD CONSTRAINT "mutes_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "copy_photos_vendor_id_item_id_index" ON "copy_photos" USING btree ("vendor_id","item_id");--> statement-breakpoint
CREATE INDEX "mutes_collector_id_index" ON "mutes" USING btree ("collector_id");--> statement-breakpoint
CREATE INDEX "offers_claims_by_vendor" ON "offers" USING btree ("vendor_id") WHERE "offers"."ended" is null and not "offers"."sold" and ("offers"."coming_until" is not null or "offers"."held_until" is not null or "offers"."got_it" = 'waiting');--> statement-breakpoint
CREATE INDEX "offers_claims_by_collector" ON "offers" USING btree ("collector_id") WHERE "offers"."ended" is null and not "offers"."sold" and ("offers"."coming_until" is not null or "offers"."held_until" is not null or "offers"."got_it" = 'waiting');--> statement-breakpoint
CREATE INDEX "offers_with_photos" ON "offers" USING btree ("photo_id","collector_id") WHERE "offers"."photo_id" is not null;