CREATE TABLE "stock_card_picks" (
	"vendor_id" uuid NOT NULL,
	"wording_id" text NOT NULL,
	"card_id" uuid,
	CONSTRAINT "stock_card_picks_vendor_id_wording_id_pk" PRIMARY KEY("vendor_id","wording_id")
);
--> statement-breakpoint
CREATE TABLE "stock_column_choices" (
	"vendor_id" uuid NOT NULL,
	"header_id" text NOT NULL,
	"uses" json NOT NULL,
	"chosen_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "stock_column_choices_vendor_id_header_id_pk" PRIMARY KEY("vendor_id","header_id")
);
--> statement-breakpoint
ALTER TABLE "stock_card_picks" ADD CONSTRAINT "stock_card_picks_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_column_choices" ADD CONSTRAINT "stock_column_choices_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;