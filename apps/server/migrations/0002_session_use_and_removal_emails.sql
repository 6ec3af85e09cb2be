ALTER TABLE "sessions" ADD COLUMN "last_used_at" timestamp(3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "removals" ADD COLUMN "email" text;--> statement-breakpoint
UPDATE "removals" SET "email" = "users"."email" FROM "users" WHERE "users"."id" = "removals"."user_id";--> statement-breakpoint
-- Names lose line breaks and invisible characters. Someone whose name held nothing else is asked for a new one.
CREATE FUNCTION visible_text(typed text) RETURNS text LANGUAGE sql AS $$
  SELECT btrim(regexp_replace(
    regexp_replace(typed, '[\t-\r\u0085\u2028\u2029]+', ' ', 'g'),
    '[\u0001-\u001F\u007F-\u009F\u00AD\u061C\u115F\u1160\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164\uFEFF\uFFA0]', '', 'g'))
$$;--> statement-breakpoint
UPDATE "users" SET "display_name" = coalesce(nullif(visible_text("display_name"), ''), 'Collector'),
  "needs_name" = visible_text("display_name") = ''
WHERE "display_name" <> visible_text("display_name");--> statement-breakpoint
UPDATE "vendor_entries" SET "business_name" = coalesce(nullif(visible_text("business_name"), ''), 'Vendor')
WHERE "business_name" <> visible_text("business_name");--> statement-breakpoint
DROP FUNCTION visible_text;
