ALTER TABLE "vendor_entries" ALTER COLUMN "email" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "vendor_entries" ADD COLUMN "sells" text[] DEFAULT '{}'::text[] NOT NULL;--> statement-breakpoint
ALTER TABLE "vendor_entries" ADD COLUMN "phone" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "vendor_entries" ADD COLUMN "notes" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "vendor_entries" ADD COLUMN "arrived" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shows" ADD COLUMN "co_organizer_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "shows" ADD COLUMN "status_before_end" text;--> statement-breakpoint
CREATE INDEX "messages_show_id_kind_index" ON "messages" USING btree ("show_id","kind");--> statement-breakpoint
CREATE INDEX "shows_co_organizer_ids_index" ON "shows" USING gin ("co_organizer_ids");--> statement-breakpoint
UPDATE "vendor_entries" e SET "arrived" = true
WHERE EXISTS (SELECT FROM "attendances" a WHERE a."user_id" = e."user_id" AND a."show_id" = e."show_id" AND a."role" = 'vendor');--> statement-breakpoint
UPDATE "shows" SET "status_before_end" = 'live' WHERE "status" = 'ended' AND "id" IN (SELECT "show_id" FROM "attendances");
