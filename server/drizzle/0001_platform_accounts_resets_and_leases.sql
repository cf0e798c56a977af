CREATE TABLE "ai_request_leases" (
	"user_id" uuid NOT NULL,
	"slot_index" integer NOT NULL,
	"request_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ai_request_leases_user_id_slot_index_pk" PRIMARY KEY("user_id","slot_index")
);
--> statement-breakpoint
CREATE TABLE "password_reset_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" DROP CONSTRAINT "users_email_unique";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "provider" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "provider_subject" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "apple_refresh_token" text;--> statement-breakpoint
ALTER TABLE "ai_request_leases" ADD CONSTRAINT "ai_request_leases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "users_password_account_email_index" ON "users" USING btree ("email") WHERE "users"."provider" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "users_provider_subject_index" ON "users" USING btree ("provider","provider_subject");