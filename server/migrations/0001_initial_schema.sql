CREATE TYPE "public"."tier" AS ENUM('Base', 'Silver', 'Gold', 'Platinum');--> statement-breakpoint
CREATE TABLE "terminals" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"check_in_minutes_with_bag" integer NOT NULL,
	"check_in_minutes_without_bag" integer NOT NULL,
	"bag_drop_cutoff_minutes" integer NOT NULL,
	"bag_drop_cutoff_minutes_to_usa" integer NOT NULL,
	"typical_screening_minutes" integer NOT NULL,
	"arrivals_hall_minutes" integer NOT NULL,
	"gate_ranges" jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"operation_id" text NOT NULL,
	"key" uuid NOT NULL,
	"request_hash" text NOT NULL,
	"result" json,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_operation_id_key_pk" PRIMARY KEY("user_id","operation_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "screening_times" (
	"terminal" text PRIMARY KEY NOT NULL,
	"wait_min" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"member_number" text NOT NULL,
	"tier" "tier" DEFAULT 'Base' NOT NULL,
	"points_balance" integer DEFAULT 0 NOT NULL,
	"tier_points" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_member_number_unique" UNIQUE("member_number"),
	CONSTRAINT "users_points_balance_check" CHECK ("users"."points_balance" >= 0)
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "screening_times" ADD CONSTRAINT "screening_times_terminal_terminals_code_fk" FOREIGN KEY ("terminal") REFERENCES "public"."terminals"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");