CREATE TABLE "priced_cards" (
	"collector_id" uuid NOT NULL,
	"show_id" uuid NOT NULL,
	"cards" json NOT NULL,
	"secret" uuid NOT NULL,
	CONSTRAINT "priced_cards_collector_id_show_id_pk" PRIMARY KEY("collector_id","show_id")
);
--> statement-breakpoint
CREATE TABLE "shown_wants" (
	"collector_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "want_answers" (
	"offer_id" uuid PRIMARY KEY NOT NULL,
	"want_id" uuid NOT NULL,
	"ask_key" text NOT NULL
);
--> statement-breakpoint
DROP INDEX "stock_items_by_card";--> statement-breakpoint
DROP INDEX "stock_items_by_name";--> statement-breakpoint
ALTER TABLE "priced_cards" ADD CONSTRAINT "priced_cards_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "priced_cards" ADD CONSTRAINT "priced_cards_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shown_wants" ADD CONSTRAINT "shown_wants_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "want_answers" ADD CONSTRAINT "want_answers_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "want_answers" ADD CONSTRAINT "want_answers_want_id_wants_id_fk" FOREIGN KEY ("want_id") REFERENCES "public"."wants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "want_answers_want_id_index" ON "want_answers" USING btree ("want_id");--> statement-breakpoint
CREATE INDEX "stock_items_by_card" ON "stock_items" USING btree ("card_id","vendor_id","list_key","file_price","typed_price") WHERE "stock_items"."shown" and "stock_items"."card_id" is not null;--> statement-breakpoint
CREATE INDEX "stock_items_by_name" ON "stock_items" USING btree ("name_hash","shown",(case when card_id is not null then 1 when possible_card_ids is null then 0 else 2 end),"vendor_id","list_key","file_price","typed_price");