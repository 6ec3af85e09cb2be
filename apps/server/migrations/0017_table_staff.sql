CREATE TABLE "table_staff" (
	"show_id" uuid NOT NULL,
	"vendor_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "table_staff_show_id_vendor_id_user_id_pk" PRIMARY KEY("show_id","vendor_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "staff_invites" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"vendor_id" uuid NOT NULL,
	"show_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"used_by_id" uuid
);
--> statement-breakpoint
ALTER TABLE "ping_responses" ADD COLUMN "staff_id" uuid;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "staff_of" uuid;--> statement-breakpoint
ALTER TABLE "table_staff" ADD CONSTRAINT "table_staff_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_staff" ADD CONSTRAINT "table_staff_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_staff" ADD CONSTRAINT "table_staff_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_invites" ADD CONSTRAINT "staff_invites_vendor_id_users_id_fk" FOREIGN KEY ("vendor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_invites" ADD CONSTRAINT "staff_invites_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_invites" ADD CONSTRAINT "staff_invites_used_by_id_users_id_fk" FOREIGN KEY ("used_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "table_staff_current" ON "table_staff" USING btree ("user_id","show_id") WHERE not "table_staff"."removed";--> statement-breakpoint
CREATE INDEX "table_staff_vendor_id_index" ON "table_staff" USING btree ("vendor_id");--> statement-breakpoint
CREATE INDEX "table_staff_user_id_index" ON "table_staff" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "staff_invites_vendor_id_index" ON "staff_invites" USING btree ("vendor_id");--> statement-breakpoint
ALTER TABLE "ping_responses" ADD CONSTRAINT "ping_responses_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_staff_of_users_id_fk" FOREIGN KEY ("staff_of") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;