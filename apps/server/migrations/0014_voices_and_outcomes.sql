CREATE TABLE "missing_copies" (
	"vendor_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"reported_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "missing_copies_vendor_id_item_id_pk" PRIMARY KEY("vendor_id","item_id")
);--> statement-breakpoint
ALTER TABLE "deals" ADD COLUMN "vendor_says" text;--> statement-breakpoint
ALTER TABLE "deals" ADD COLUMN "collector_says" text;--> statement-breakpoint
ALTER TABLE "deals" ADD COLUMN "collector_paid" numeric(12, 2);--> statement-breakpoint
ALTER TABLE "ratings" ADD COLUMN "reasons" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "ratings" ADD COLUMN "unanswered" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "missing_copies" ADD CONSTRAINT "missing_copies_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deals_show_id_id_index" ON "deals" USING btree ("show_id","id");--> statement-breakpoint
CREATE INDEX "ratings_voice" ON "ratings" USING btree ("rated_id","rater_id","role") WHERE "ratings"."stars" is not null;--> statement-breakpoint
CREATE INDEX "ratings_unanswered" ON "ratings" USING btree ("rated_id","show_id") WHERE "ratings"."unanswered";--> statement-breakpoint
CREATE INDEX "sales_show_id_id_index" ON "sales" USING btree ("show_id","id");--> statement-breakpoint
CREATE INDEX "pings_show_id_id_index" ON "pings" USING btree ("show_id","id");--> statement-breakpoint
CREATE INDEX "attendances_show_id_role_user_id_index" ON "attendances" USING btree ("show_id","role","user_id");--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "collector_stars", DROP COLUMN "vendor_stars";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "collector_stars" jsonb DEFAULT '{"count":0,"spread":[0,0,0,0,0],"parts":0,"reasons":{}}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "vendor_stars" jsonb DEFAULT '{"count":0,"spread":[0,0,0,0,0],"parts":0,"reasons":{}}'::jsonb NOT NULL;--> statement-breakpoint
WITH "voices" AS (
	SELECT "rated_id", "role", count(*) AS "given", avg("stars") AS "mean"
	FROM "ratings" WHERE "stars" IS NOT NULL GROUP BY "rated_id", "role", "rater_id"
), "tallies" AS (
	SELECT "rated_id", "role", jsonb_build_object(
		'count', sum("given"), 'parts', sum(round("mean" * 232792560)), 'reasons', '{}'::jsonb,
		'spread', jsonb_build_array(
			count(*) FILTER (WHERE round("mean") = 1),
			count(*) FILTER (WHERE round("mean") = 2),
			count(*) FILTER (WHERE round("mean") = 3),
			count(*) FILTER (WHERE round("mean") = 4),
			count(*) FILTER (WHERE round("mean") = 5))) AS "tally"
	FROM "voices" GROUP BY "rated_id", "role"
)
UPDATE "users" SET
	"vendor_stars" = coalesce("by_rater" -> 'collector', "vendor_stars"),
	"collector_stars" = coalesce("by_rater" -> 'vendor', "collector_stars")
FROM (SELECT "rated_id", jsonb_object_agg("role", "tally") AS "by_rater" FROM "tallies" GROUP BY "rated_id") "rated"
WHERE "users"."id" = "rated_id";--> statement-breakpoint
UPDATE "ratings" SET "unanswered" = true
WHERE "stars" IS NOT NULL AND NOT EXISTS (
	SELECT FROM "ratings" "other"
	WHERE "other"."deal_id" = "ratings"."deal_id" AND "other"."role" <> "ratings"."role" AND "other"."stars" IS NOT NULL);
