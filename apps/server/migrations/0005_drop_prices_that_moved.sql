ALTER TABLE "deals" DROP COLUMN "price";--> statement-breakpoint
ALTER TABLE "deals" DROP COLUMN "sold_at";--> statement-breakpoint
ALTER TABLE "deals" DROP COLUMN "sold_row_id";--> statement-breakpoint
ALTER TABLE "ping_responses" DROP COLUMN "price";--> statement-breakpoint
ALTER TABLE "ping_responses" DROP COLUMN "accepted";