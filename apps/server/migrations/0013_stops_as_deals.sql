ALTER TABLE "deal_lines" ADD COLUMN "want_id" uuid;--> statement-breakpoint
CREATE INDEX "offers_by_collector" ON "offers" USING btree ("collector_id","show_id");