CREATE TYPE "public"."staff_role" AS ENUM('operator', 'retailer');--> statement-breakpoint
CREATE TYPE "public"."email_code_purpose" AS ENUM('sign_up', 'password_reset');--> statement-breakpoint
CREATE TYPE "public"."booking_state" AS ENUM('pending', 'confirmed', 'cancelled', 'refunded', 'completed');--> statement-breakpoint
CREATE TYPE "public"."parking_kind" AS ENUM('short', 'long', 'valet');--> statement-breakpoint
CREATE TYPE "public"."payment_state" AS ENUM('open', 'abandoned', 'declined', 'cancelled', 'captured', 'refund_pending', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."refund_reason" AS ENUM('cancellation', 'late_capture');--> statement-breakpoint
CREATE TYPE "public"."tier" AS ENUM('Base', 'Silver', 'Gold', 'Platinum');--> statement-breakpoint
CREATE TABLE "address_areas" (
	"id" integer PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"locality" text NOT NULL,
	"name_words" "tsvector" NOT NULL,
	"locality_words" "tsvector" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"is_in_auckland" boolean NOT NULL,
	"address_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "address_spellings" (
	"key" text NOT NULL,
	"word" text NOT NULL,
	CONSTRAINT "address_spellings_pk" PRIMARY KEY("key","word")
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"street_id" integer NOT NULL,
	"number" integer NOT NULL,
	"number_high" integer,
	"suffix" text,
	"unit" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_id" uuid,
	"area" text NOT NULL,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"subject_path" text NOT NULL,
	"details" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"password_hash" text NOT NULL,
	"session_generation" integer DEFAULT 1 NOT NULL,
	"last_signed_in_at" timestamp with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "staff_accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"sid" text PRIMARY KEY NOT NULL,
	"sess" json NOT NULL,
	"expire" timestamp with time zone NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"purpose" "email_code_purpose" NOT NULL,
	"code_hash" text,
	"name" text,
	"password_hash" text,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "member_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"used_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "flight_change_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "flight_change_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"flight_id" text NOT NULL,
	"field" text NOT NULL,
	"previous_value" text,
	"value" text,
	"occurred_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flight_feed_health" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"last_success_at" timestamp with time zone,
	"record_count" integer DEFAULT 0 NOT NULL,
	"skipped_record_count" integer DEFAULT 0 NOT NULL,
	"last_error_at" timestamp with time zone,
	"last_error_message" text,
	"consecutive_failure_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp with time zone,
	CONSTRAINT "flight_feed_health_single_row" CHECK ("flight_feed_health"."id")
);
--> statement-breakpoint
CREATE TABLE "flight_schedule_days" (
	"date" date NOT NULL,
	"direction" text NOT NULL,
	"fetched_at" timestamp with time zone,
	"next_fetch_at" timestamp with time zone NOT NULL,
	CONSTRAINT "flight_schedule_days_date_direction_pk" PRIMARY KEY("date","direction")
);
--> statement-breakpoint
CREATE TABLE "flights" (
	"id" text PRIMARY KEY NOT NULL,
	"direction" text NOT NULL,
	"scheduled_date" date NOT NULL,
	"flight_iata" text NOT NULL,
	"codeshare_iatas" text[] NOT NULL,
	"airline_name" text NOT NULL,
	"other_airport_iata" text NOT NULL,
	"other_airport_name" text NOT NULL,
	"other_airport_city" text NOT NULL,
	"other_airport_country_code" text,
	"is_international" boolean NOT NULL,
	"scheduled" timestamp with time zone NOT NULL,
	"estimated" timestamp with time zone,
	"actual" timestamp with time zone,
	"terminal" text,
	"gate" text,
	"baggage_belt" text,
	"status" text NOT NULL,
	"search_terms" text[] NOT NULL,
	"is_live" boolean NOT NULL,
	"is_codeshare" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" uuid NOT NULL,
	"flight_id" text NOT NULL,
	"notify" boolean NOT NULL,
	"alert_baseline" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "follows_user_id_flight_id_pk" PRIMARY KEY("user_id","flight_id")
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
CREATE TABLE "itineraries" (
	"user_id" uuid NOT NULL,
	"flight_id" text NOT NULL,
	"itinerary_id" uuid,
	"document" jsonb,
	"document_version" integer DEFAULT 1 NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	CONSTRAINT "itineraries_user_id_flight_id_pk" PRIMARY KEY("user_id","flight_id")
);
--> statement-breakpoint
CREATE TABLE "outlets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"specialty" text NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"terminal" text NOT NULL,
	"airside" boolean NOT NULL,
	"location_description" text NOT NULL,
	"nearest_gate" integer,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours" jsonb NOT NULL,
	"is_temporarily_closed" boolean DEFAULT false NOT NULL,
	"visit_minutes" integer NOT NULL,
	"artwork" text NOT NULL,
	"color" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"archived_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"itinerary_id" uuid,
	"flight_id" text,
	"return_flight_id" text,
	"is_late_return_notified" boolean DEFAULT false NOT NULL,
	"product_id" text NOT NULL,
	"product_name" text NOT NULL,
	"product_kind" "parking_kind" NOT NULL,
	"rate_per_day_cents" integer NOT NULL,
	"transfer_minutes" integer NOT NULL,
	"grooming" jsonb NOT NULL,
	"entry_at" timestamp with time zone NOT NULL,
	"exit_at" timestamp with time zone NOT NULL,
	"plate" text,
	"billable_day_count" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"payment_ref" text,
	"code" text NOT NULL,
	"state" "booking_state" DEFAULT 'pending' NOT NULL,
	"open_payment_id" uuid,
	"hold_expires_at" timestamp with time zone,
	"is_payment_processing" boolean DEFAULT false NOT NULL,
	"extended_exit_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "bookings_code_unique" UNIQUE("code"),
	CONSTRAINT "bookings_stay_check" CHECK ("bookings"."exit_at" > "bookings"."entry_at")
);
--> statement-breakpoint
CREATE TABLE "grooming_packages" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"price_cents" integer NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "grooming_packages_price_check" CHECK ("grooming_packages"."price_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "parking_products" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"kind" "parking_kind" NOT NULL,
	"rate_per_day_cents" integer NOT NULL,
	"min_hours" integer NOT NULL,
	"transfer_minutes" integer NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "parking_products_rate_check" CHECK ("parking_products"."rate_per_day_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" uuid NOT NULL,
	"user_id" uuid,
	"amount_cents" integer NOT NULL,
	"intent_id" text,
	"state" "payment_state" DEFAULT 'open' NOT NULL,
	"refund_reason" "refund_reason",
	"last_error" text,
	"created_at" timestamp with time zone NOT NULL,
	"checked_at" timestamp with time zone,
	"captured_at" timestamp with time zone,
	"refunded_at" timestamp with time zone,
	CONSTRAINT "payments_intent_id_unique" UNIQUE("intent_id"),
	CONSTRAINT "payments_amount_check" CHECK ("payments"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "benefit_passes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"benefit_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"code" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"redeemed_at" timestamp with time zone,
	CONSTRAINT "benefit_passes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"outlet_id" uuid,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"min_tier" "tier" NOT NULL,
	"valid_to" timestamp with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"archived_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "points_transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "points_transactions_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"tier_points_delta" integer NOT NULL,
	"reason" text NOT NULL,
	"description" text NOT NULL,
	"reference" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "points_transactions_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "tier_benefits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tier" "tier" NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"icon" text NOT NULL,
	"uses_per_year" integer NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"archived_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"value_cents" integer NOT NULL,
	"points_cost" integer NOT NULL,
	"code" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"redeemed_at" timestamp with time zone,
	CONSTRAINT "vouchers_code_unique" UNIQUE("code")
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
	"saved_plates" text[] DEFAULT '{}' NOT NULL,
	"email_alerts_on" boolean DEFAULT true NOT NULL,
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
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_staff_id_staff_accounts_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_sessions" ADD CONSTRAINT "member_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_member_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."member_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flight_change_events" ADD CONSTRAINT "flight_change_events_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "itineraries" ADD CONSTRAINT "itineraries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "itineraries" ADD CONSTRAINT "itineraries_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outlets" ADD CONSTRAINT "outlets_terminal_terminals_code_fk" FOREIGN KEY ("terminal") REFERENCES "public"."terminals"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_product_id_parking_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."parking_products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_open_payment_id_payments_id_fk" FOREIGN KEY ("open_payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "benefit_passes" ADD CONSTRAINT "benefit_passes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "benefit_passes" ADD CONSTRAINT "benefit_passes_benefit_id_tier_benefits_id_fk" FOREIGN KEY ("benefit_id") REFERENCES "public"."tier_benefits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_outlet_id_outlets_id_fk" FOREIGN KEY ("outlet_id") REFERENCES "public"."outlets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_transactions" ADD CONSTRAINT "points_transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "screening_times" ADD CONSTRAINT "screening_times_terminal_terminals_code_fk" FOREIGN KEY ("terminal") REFERENCES "public"."terminals"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "address_areas_street_words_index" ON "address_areas" USING gin ("name_words") WITH (fastupdate=off) WHERE kind = 'street';--> statement-breakpoint
CREATE INDEX "address_areas_suburb_words_index" ON "address_areas" USING gin ("name_words") WITH (fastupdate=off) WHERE kind = 'suburb';--> statement-breakpoint
CREATE INDEX "addresses_street_number_index" ON "addresses" USING btree ("street_id","number");--> statement-breakpoint
CREATE INDEX "audit_entries_staff_index" ON "audit_entries" USING btree ("staff_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_area_index" ON "audit_entries" USING btree ("area","id");--> statement-breakpoint
CREATE INDEX "audit_entries_subject_index" ON "audit_entries" USING btree ("subject_path","id");--> statement-breakpoint
CREATE INDEX "staff_sessions_expire_index" ON "staff_sessions" USING btree ("expire");--> statement-breakpoint
CREATE INDEX "email_codes_email_index" ON "email_codes" USING btree ("email","purpose");--> statement-breakpoint
CREATE INDEX "member_sessions_user_id_index" ON "member_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "member_sessions_expires_at_index" ON "member_sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_used_at_index" ON "refresh_tokens" USING btree ("used_at");--> statement-breakpoint
CREATE INDEX "flight_change_events_flight_id_index" ON "flight_change_events" USING btree ("flight_id","id");--> statement-breakpoint
CREATE INDEX "flights_scheduled_date_index" ON "flights" USING btree ("scheduled_date","direction");--> statement-breakpoint
CREATE INDEX "follows_flight_id_index" ON "follows" USING btree ("flight_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "itineraries_flight_id_index" ON "itineraries" USING btree ("flight_id");--> statement-breakpoint
CREATE INDEX "bookings_user_index" ON "bookings" USING btree ("user_id","entry_at");--> statement-breakpoint
CREATE INDEX "bookings_plate_index" ON "bookings" USING btree ("plate","entry_at");--> statement-breakpoint
CREATE INDEX "bookings_entry_index" ON "bookings" USING btree ("entry_at","id");--> statement-breakpoint
CREATE INDEX "bookings_exit_index" ON "bookings" USING btree ("exit_at","id");--> statement-breakpoint
CREATE INDEX "bookings_confirmed_exit_index" ON "bookings" USING btree ("exit_at") WHERE "bookings"."state" = 'confirmed';--> statement-breakpoint
CREATE INDEX "bookings_return_flight_index" ON "bookings" USING btree ("return_flight_id") WHERE "bookings"."state" = 'confirmed' and not "bookings"."is_late_return_notified";--> statement-breakpoint
CREATE INDEX "payments_booking_index" ON "payments" USING btree ("booking_id","sequence_number");--> statement-breakpoint
CREATE INDEX "payments_user_index" ON "payments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payments_unsettled_index" ON "payments" USING btree ("state","checked_at") WHERE "payments"."state" in ('open', 'abandoned', 'refund_pending');--> statement-breakpoint
CREATE INDEX "benefit_passes_user_index" ON "benefit_passes" USING btree ("user_id","year");--> statement-breakpoint
CREATE INDEX "points_transactions_user_index" ON "points_transactions" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "vouchers_user_index" ON "vouchers" USING btree ("user_id");