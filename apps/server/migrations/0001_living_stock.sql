CREATE TABLE "sales" (
	"id" uuid PRIMARY KEY NOT NULL,
	"vendor_id" uuid NOT NULL,
	"sold_by_id" uuid NOT NULL,
	"show_id" uuid,
	"walk_up" boolean NOT NULL,
	"item_id" uuid,
	"copy" json NOT NULL,
	"qty" integer NOT NULL,
	"restocked" integer DEFAULT 0 NOT NULL,
	"price" numeric(12, 2),
	"sold_at" timestamp(3) with time zone NOT NULL,
	"undone_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "stock_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"place" integer GENERATED ALWAYS AS IDENTITY (sequence name "stock_imports_place_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"vendor_id" uuid NOT NULL,
	"item_count" integer NOT NULL,
	"lists" json NOT NULL,
	"items" "bytea" NOT NULL,
	"identified_with" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stock_items" (
	"list_key" integer NOT NULL,
	"id" uuid NOT NULL,
	"vendor_id" uuid NOT NULL,
	"listing" json NOT NULL,
	"cert" text,
	"location" text,
	"sku" text,
	"card_id" uuid,
	"possible_card_ids" json,
	"name_hash" integer NOT NULL,
	"category" text,
	"picked" boolean DEFAULT false NOT NULL,
	"qty" integer NOT NULL,
	"sold" integer DEFAULT 0 NOT NULL,
	"file_price" numeric(12, 2),
	"typed_price" numeric(12, 2),
	"rev" integer DEFAULT 0 NOT NULL,
	"shown" boolean NOT NULL,
	"hidden_qty" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "stock_items_list_key_id_pk" PRIMARY KEY("list_key","id")
);
--> statement-breakpoint
CREATE TABLE "stock_lists" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "stock_lists_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"vendor_id" uuid NOT NULL,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"at_show" boolean DEFAULT true NOT NULL,
	"price_rule" json,
	"item_count" integer DEFAULT 0 NOT NULL,
	"rev" integer DEFAULT 0 NOT NULL,
	"identified_with" text NOT NULL,
	"import_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stock_unlisted_parts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"list_key" integer NOT NULL,
	"cards" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_sold_by_id_users_id_fk" FOREIGN KEY ("sold_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_imports" ADD CONSTRAINT "stock_imports_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_lists" ADD CONSTRAINT "stock_lists_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_unlisted_parts" ADD CONSTRAINT "stock_unlisted_parts_list_key_stock_lists_key_fk" FOREIGN KEY ("list_key") REFERENCES "public"."stock_lists"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sales_vendor_id_sold_at_index" ON "sales" USING btree ("vendor_id","sold_at");--> statement-breakpoint
CREATE INDEX "sales_show_id_vendor_id_index" ON "sales" USING btree ("show_id","vendor_id");--> statement-breakpoint
CREATE INDEX "sales_item_id_index" ON "sales" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "stock_imports_vendor_id_place_index" ON "stock_imports" USING btree ("vendor_id","place");--> statement-breakpoint
CREATE INDEX "stock_items_by_card" ON "stock_items" USING btree ("card_id","vendor_id") WHERE "stock_items"."shown" and "stock_items"."card_id" is not null;--> statement-breakpoint
CREATE INDEX "stock_items_by_name" ON "stock_items" USING btree ("name_hash","shown",("card_id" is null),"vendor_id");--> statement-breakpoint
CREATE INDEX "stock_items_changed" ON "stock_items" USING btree ("list_key","id","rev") WHERE "stock_items"."rev" > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "stock_lists_current" ON "stock_lists" USING btree ("vendor_id","name") WHERE "stock_lists"."status" = 'current';--> statement-breakpoint
CREATE INDEX "stock_lists_spare" ON "stock_lists" USING btree ("vendor_id") WHERE "stock_lists"."status" <> 'current';--> statement-breakpoint
CREATE INDEX "stock_unlisted_parts_list_key_index" ON "stock_unlisted_parts" USING btree ("list_key");--> statement-breakpoint
-- Each vendor's confirmed import becomes their one list. A job identifies its items, since no version matches ''.
INSERT INTO "stock_lists" ("key", "vendor_id", "name", "status", "item_count", "rev", "identified_with", "import_id", "created_at")
OVERRIDING SYSTEM VALUE
SELECT "key", "vendor_id", 'Main', 'current',
	(SELECT count(*) FROM "inventory_rows" WHERE "import_key" = "key" AND "sold" < "qty"),
	1, '', "id", coalesce("confirmed_at", "created_at")
FROM "inventory_imports" WHERE "status" = 'current';--> statement-breakpoint
SELECT setval('stock_lists_key_seq', coalesce(max("key"), 0) + 1, false) FROM "stock_lists";--> statement-breakpoint
-- The app makes the same ids from the rows that it has stored.
CREATE FUNCTION "item_id_of"("import_key" integer, "place" integer) RETURNS uuid LANGUAGE sql IMMUTABLE
AS $$ SELECT (lpad(to_hex("import_key"), 8, '0') || '-0000-4000-8000-' || lpad(to_hex("place"), 12, '0'))::uuid $$;--> statement-breakpoint
INSERT INTO "stock_items" ("list_key", "id", "vendor_id", "listing", "name_hash", "category", "qty", "sold", "file_price", "shown", "hidden_qty")
SELECT "import_key", "item_id_of"("import_key", "position"), "vendor_id", "words"::json, "name_hash", "words" ->> 'category',
	"left", "sold", "price", "left" > 0 AND "place" <= 8,
	CASE WHEN "place" > 1 THEN 0 ELSE coalesce(sum("left") FILTER (WHERE "place" > 8) OVER (PARTITION BY "import_key", "words"), 0) END
FROM (
	SELECT *, row_number() OVER (PARTITION BY "import_key", "words" ORDER BY "left" = 0, "price", "position") AS "place"
	FROM (
		SELECT "import_key", "position", "vendor_id", "name_hash", "qty" - "sold" AS "left", "sold",
			"listing"::jsonb - 'price' - 'knownAs' AS "words", ("listing" ->> 'price')::numeric AS "price"
		FROM "inventory_rows" JOIN "stock_lists" ON "key" = "import_key"
	) "stored"
) "placed";--> statement-breakpoint
INSERT INTO "sales" ("id", "vendor_id", "sold_by_id", "show_id", "walk_up", "item_id", "copy", "qty", "price", "sold_at")
SELECT "deals"."id", "vendor_id", "vendor_id", "deals"."show_id", false,
	"item_id_of"(split_part("sold_row_id", ':', 1)::integer, split_part("sold_row_id", ':', 3)::integer),
	json_build_object('cardId', "card" -> 'id', 'name', "card" -> 'name', 'set', "card" -> 'set', 'number', "card" -> 'number',
		'variant', "variant", 'condition', NULL, 'grade', "grade"),
	1, "price", "sold_at"
FROM "deals" JOIN "pings" ON "pings"."id" = "ping_id" WHERE "sold_at" IS NOT NULL;--> statement-breakpoint
DROP FUNCTION "item_id_of";--> statement-breakpoint
DROP TABLE "inventory_imports" CASCADE;--> statement-breakpoint
DROP TABLE "inventory_rows" CASCADE;--> statement-breakpoint
DROP TABLE "inventory_unlisted" CASCADE;