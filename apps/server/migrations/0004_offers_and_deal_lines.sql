CREATE TABLE "deal_lines" (
	"deal_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"card" jsonb NOT NULL,
	"variant" text,
	"grade" jsonb,
	"price" numeric(12, 2),
	"sale_id" uuid,
	CONSTRAINT "deal_lines_deal_id_offer_id_pk" PRIMARY KEY("deal_id","offer_id")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"show_id" uuid NOT NULL,
	"vendor_id" uuid NOT NULL,
	"collector_id" uuid NOT NULL,
	"ping_id" uuid,
	"offered_by_id" uuid,
	"item_id" uuid,
	"copy" jsonb,
	"price" numeric(12, 2),
	"former_prices" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"accepted" boolean DEFAULT false NOT NULL,
	"accepted_price" numeric(12, 2),
	"sold" boolean DEFAULT false NOT NULL,
	"ended" text,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "deals" ALTER COLUMN "ping_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "deals" ADD COLUMN "taken_back" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "deal_lines" ADD CONSTRAINT "deal_lines_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deal_lines" ADD CONSTRAINT "deal_lines_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deal_lines" ADD CONSTRAINT "deal_lines_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_ping_id_pings_id_fk" FOREIGN KEY ("ping_id") REFERENCES "public"."pings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_offered_by_id_users_id_fk" FOREIGN KEY ("offered_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deal_lines_offer_id_index" ON "deal_lines" USING btree ("offer_id");--> statement-breakpoint
CREATE INDEX "deal_lines_sale_id_index" ON "deal_lines" USING btree ("sale_id");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_ping_id_vendor_id_index" ON "offers" USING btree ("ping_id","vendor_id");--> statement-breakpoint
CREATE INDEX "offers_open" ON "offers" USING btree ("vendor_id","show_id") WHERE "offers"."ended" is null and not "offers"."sold";--> statement-breakpoint
-- Each "have" becomes an offer, and so does each former one that a deal rests on.
INSERT INTO "offers" ("id", "show_id", "vendor_id", "collector_id", "ping_id", "offered_by_id", "item_id", "copy", "price",
	"accepted", "accepted_price", "sold", "ended", "created_at")
SELECT gen_random_uuid(), "pings"."show_id", "answers"."vendor_id", "pings"."collector_id", "pings"."id", "answers"."vendor_id",
	"sales"."item_id", CASE WHEN "sales"."item_id" IS NOT NULL THEN "sales"."copy"::jsonb - 'cardId' END, "answers"."price",
	"answers"."accepted", "deals"."price", "sales"."id" IS NOT NULL,
	CASE
		WHEN "answer" <> 'have' THEN 'withdrawn'
		WHEN "shows"."status" <> 'ended' AND "sales"."id" IS NULL AND NOT EXISTS (
			SELECT FROM "attendances"
			WHERE "user_id" = "answers"."vendor_id" AND "show_id" = "shows"."id" AND "role" = 'vendor' AND "left_at" IS NULL
		) THEN 'vendorLeft'
	END,
	"answers"."created_at"
FROM "ping_responses" "answers"
JOIN "pings" ON "pings"."id" = "answers"."ping_id"
JOIN "shows" ON "shows"."id" = "pings"."show_id"
LEFT JOIN "deals" ON "deals"."ping_id" = "pings"."id" AND "deals"."vendor_id" = "answers"."vendor_id"
LEFT JOIN "sales" ON "sales"."id" = "deals"."id"
WHERE "answer" = 'have' OR "deals"."id" IS NOT NULL;--> statement-breakpoint
INSERT INTO "deal_lines" ("deal_id", "offer_id", "position", "card", "variant", "grade", "price", "sale_id")
SELECT "deals"."id", "offers"."id", 0, "card", "variant", "grade", "deals"."price", CASE WHEN "sold" THEN "deals"."id" END
FROM "deals"
JOIN "pings" ON "pings"."id" = "deals"."ping_id"
JOIN "offers" ON "offers"."ping_id" = "pings"."id" AND "offers"."vendor_id" = "deals"."vendor_id";
