CREATE TABLE "wants" (
	"id" uuid PRIMARY KEY NOT NULL,
	"collector_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"card" jsonb NOT NULL,
	"any_printing" boolean DEFAULT false NOT NULL,
	"qty" integer DEFAULT 1 NOT NULL,
	"variant" text,
	"grade" jsonb,
	"min_grade" double precision,
	"raw_or_graded" boolean DEFAULT false NOT NULL,
	"condition" text,
	"max_price" numeric(12, 2),
	"got" integer DEFAULT 0 NOT NULL,
	"bought" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pings" ADD COLUMN "any_printing" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "pings" ADD COLUMN "qty" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "pings" ADD COLUMN "min_grade" double precision;--> statement-breakpoint
ALTER TABLE "pings" ADD COLUMN "raw_or_graded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "deal_lines" ADD COLUMN "any_printing" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "deal_lines" ADD COLUMN "qty" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "deal_lines" ADD COLUMN "min_grade" double precision;--> statement-breakpoint
ALTER TABLE "deal_lines" ADD COLUMN "raw_or_graded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "deal_lines" ADD COLUMN "condition" text;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "qty" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "wants" ADD CONSTRAINT "wants_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "wants_collector_id_position_index" ON "wants" USING btree ("collector_id","position");--> statement-breakpoint
CREATE INDEX "ratings_by_time" ON "ratings" USING btree ("rated_at");