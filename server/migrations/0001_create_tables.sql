CREATE TYPE "public"."country" AS ENUM('CA', 'US');--> statement-breakpoint
CREATE TYPE "public"."currency" AS ENUM('CAD', 'USD');--> statement-breakpoint
CREATE TYPE "public"."dispute_category" AS ENUM('not_received', 'not_as_described', 'damaged', 'other');--> statement-breakpoint
CREATE TYPE "public"."dispute_outcome" AS ENUM('dismissed', 'refunded', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('sports_cards', 'memorabilia', 'tickets', 'electronics', 'experiences');--> statement-breakpoint
CREATE TYPE "public"."listing_state" AS ENUM('draft', 'pending', 'rejected', 'live', 'filled', 'drawn', 'ended_unfilled', 'sold_bin', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."shipping_region" AS ENUM('domestic', 'canada_and_us', 'digital');--> statement-breakpoint
CREATE TYPE "public"."carrier" AS ENUM('usps', 'ups', 'fedex', 'dhl', 'canada_post', 'purolator', 'other', 'digital');--> statement-breakpoint
CREATE TYPE "public"."earnings_status" AS ENUM('pending', 'released', 'voided');--> statement-breakpoint
CREATE TYPE "public"."order_cancel_reason" AS ENUM('not_shipped', 'no_address', 'dispute');--> statement-breakpoint
CREATE TYPE "public"."order_source" AS ENUM('draw', 'bin');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('awaiting_shipment', 'shipped', 'delivered', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."topup_method" AS ENUM('card', 'paypal');--> statement-breakpoint
CREATE TYPE "public"."topup_stage" AS ENUM('awaiting_approval', 'capturing', 'credited', 'declined', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."payout_kind" AS ENUM('withdrawal', 'closing');--> statement-breakpoint
CREATE TYPE "public"."payout_stage" AS ENUM('awaiting_review', 'sending', 'unclaimed', 'paid', 'failed', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."entry_status" AS ENUM('active', 'won', 'ended');--> statement-breakpoint
CREATE TYPE "public"."spot_state" AS ENUM('free', 'held', 'sold');--> statement-breakpoint
CREATE TYPE "public"."wallet_txn_status" AS ENUM('pending', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."wallet_txn_type" AS ENUM('topup', 'spot_purchase', 'refund', 'bin_purchase', 'earning', 'payout', 'reversal');--> statement-breakpoint
CREATE TABLE "password_resets" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"device" jsonb,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signup_blocks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"handle" text,
	"email" text,
	"password_hash" text,
	"dob" date,
	"address" jsonb,
	"country" "country" NOT NULL,
	"currency" "currency" NOT NULL,
	"is_reviewer" boolean DEFAULT false NOT NULL,
	"is_email_enabled" boolean DEFAULT true NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"self_excluded_until" timestamp (3) with time zone,
	"suspension_reason" text,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "disputes_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"category" "dispute_category" NOT NULL,
	"description" text,
	"outcome" "dispute_outcome",
	"decision_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "disputes_outcome_check" CHECK (("disputes"."outcome" is null) = ("disputes"."resolved_at" is null))
);
--> statement-breakpoint
CREATE TABLE "draws" (
	"listing_id" uuid PRIMARY KEY NOT NULL,
	"provider_name" text NOT NULL,
	"ticket_id" text NOT NULL,
	"entries_hash" text NOT NULL,
	"serial_number" bigint NOT NULL,
	"random_value" integer NOT NULL,
	"raw_result" text NOT NULL,
	"signature" text NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "draws_ticket_key" UNIQUE("ticket_id")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "listings_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"seller_id" uuid NOT NULL,
	"title" text NOT NULL,
	"category" "category" NOT NULL,
	"condition" text NOT NULL,
	"description" text NOT NULL,
	"photo_urls" text[] NOT NULL,
	"total_price_cents" bigint NOT NULL,
	"spot_count" integer NOT NULL,
	"spot_price_cents" bigint NOT NULL,
	"bin_price_cents" bigint NOT NULL,
	"currency" "currency" NOT NULL,
	"duration_days" integer NOT NULL,
	"shipping_region" "shipping_region" NOT NULL,
	"event_starts_at" timestamp (3) with time zone,
	"state" "listing_state" DEFAULT 'draft' NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"reject_reason" text,
	"cancel_reason" text,
	"featured" boolean DEFAULT false NOT NULL,
	"sold_count" integer DEFAULT 0 NOT NULL,
	"sold_ratio" double precision GENERATED ALWAYS AS (sold_count::double precision / spot_count) STORED NOT NULL,
	"winner_spot" integer,
	"winner_user_id" uuid,
	"ticket_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"live_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"filled_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"ticket_due_at" timestamp (3) with time zone,
	"expiry_due_at" timestamp (3) with time zone,
	"draw_due_at" timestamp (3) with time zone,
	"almost_full_alert_due_at" timestamp (3) with time zone,
	"draw_failed_at" timestamp (3) with time zone,
	"draw_failure_message" text,
	CONSTRAINT "listings_sold_count_check" CHECK ("listings"."sold_count" between 0 and "listings"."spot_count"),
	CONSTRAINT "listings_bin_price_check" CHECK ("listings"."bin_price_cents" >= "listings"."total_price_cents")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"listing_id" uuid,
	"order_id" uuid,
	"body" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"email_due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "orders_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"listing_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"source" "order_source" NOT NULL,
	"status" "order_status" DEFAULT 'awaiting_shipment' NOT NULL,
	"price_cents" bigint NOT NULL,
	"earnings_cents" bigint NOT NULL,
	"earnings_status" "earnings_status" DEFAULT 'pending' NOT NULL,
	"platform_revenue_cents" bigint NOT NULL,
	"address" jsonb,
	"delivery_email" text,
	"carrier" "carrier",
	"tracking_no" text,
	"cancel_reason" "order_cancel_reason",
	"created_at" timestamp (3) with time zone NOT NULL,
	"address_provided_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone,
	"shipped_at" timestamp (3) with time zone,
	"earnings_released_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"deadline_due_at" timestamp (3) with time zone,
	CONSTRAINT "orders_listing_key" UNIQUE("listing_id"),
	CONSTRAINT "orders_voided_earnings_check" CHECK (("orders"."status" = 'cancelled') = ("orders"."earnings_status" = 'voided'))
);
--> statement-breakpoint
CREATE TABLE "topups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"method" "topup_method" NOT NULL,
	"stage" "topup_stage" DEFAULT 'awaiting_approval' NOT NULL,
	"provider_order_id" text,
	"approval_url" text,
	"capture_id" text,
	"reversed_cents" bigint DEFAULT 0 NOT NULL,
	"reconcile_due_at" timestamp (3) with time zone,
	CONSTRAINT "topups_provider_order_key" UNIQUE("provider_order_id"),
	CONSTRAINT "topups_capture_key" UNIQUE("capture_id")
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payouts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" "payout_kind" NOT NULL,
	"stage" "payout_stage" NOT NULL,
	"email" text,
	"released_at" timestamp (3) with time zone,
	"first_sent_at" timestamp (3) with time zone,
	"provider_payout_id" text,
	"reconcile_due_at" timestamp (3) with time zone,
	CONSTRAINT "payouts_provider_payout_key" UNIQUE("provider_payout_id")
);
--> statement-breakpoint
CREATE TABLE "topup_limits" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"limit_cents" bigint,
	"pending_limit_cents" bigint,
	"pending_effective_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ratings_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"seller_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_stars_check" CHECK ("ratings"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"response" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "search_documents" (
	"listing_id" uuid PRIMARY KEY NOT NULL,
	"lexemes" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"listing_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"spot_count" integer NOT NULL,
	"status" "entry_status" DEFAULT 'active' NOT NULL,
	"is_refunded" boolean DEFAULT false NOT NULL,
	"has_unseen_result" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "entries_listing_id_user_id_pk" PRIMARY KEY("listing_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "hold_periods" (
	"listing_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"duration_ms" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "hold_periods_listing_id_user_id_pk" PRIMARY KEY("listing_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "spots" (
	"listing_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"state" "spot_state" DEFAULT 'free' NOT NULL,
	"user_id" uuid,
	"held_until" timestamp (3) with time zone,
	"purchase_txn_id" uuid,
	CONSTRAINT "spots_listing_id_number_pk" PRIMARY KEY("listing_id","number"),
	CONSTRAINT "spots_held_check" CHECK (("spots"."state" = 'held') = ("spots"."held_until" is not null)),
	CONSTRAINT "spots_paid_check" CHECK (("spots"."state" = 'sold') = ("spots"."purchase_txn_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "staff_actions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_id" uuid NOT NULL,
	"type" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallet_txns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "wallet_txns_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"type" "wallet_txn_type" NOT NULL,
	"status" "wallet_txn_status" NOT NULL,
	"amount_cents" bigint NOT NULL,
	"balance_after_cents" bigint,
	"ref_id" text NOT NULL,
	"listing_id" uuid,
	"failure_message" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wallet_txns_no_overdraft_check" CHECK ("wallet_txns"."amount_cents" > 0 or "wallet_txns"."type" = 'reversal' or "wallet_txns"."status" = 'failed' or "wallet_txns"."balance_after_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"currency" "currency" NOT NULL,
	"balance_cents" bigint DEFAULT 0 NOT NULL,
	"pending_earnings_cents" bigint DEFAULT 0 NOT NULL,
	"unwithdrawn_earnings_cents" bigint DEFAULT 0 NOT NULL,
	"payout_email" text,
	"closed_at" timestamp (3) with time zone,
	"closing_due_at" timestamp (3) with time zone,
	CONSTRAINT "wallets_pending_earnings_check" CHECK ("wallets"."pending_earnings_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "watches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "watches_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"is_almost_full_alert_pending" boolean NOT NULL,
	"ending_alert_due_at" timestamp (3) with time zone,
	CONSTRAINT "watches_listing_user_key" UNIQUE("listing_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signup_blocks" ADD CONSTRAINT "signup_blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draws" ADD CONSTRAINT "draws_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_winner_user_id_users_id_fk" FOREIGN KEY ("winner_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topups" ADD CONSTRAINT "topups_id_wallet_txns_id_fk" FOREIGN KEY ("id") REFERENCES "public"."wallet_txns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_id_wallet_txns_id_fk" FOREIGN KEY ("id") REFERENCES "public"."wallet_txns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_user_id_wallets_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."wallets"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topup_limits" ADD CONSTRAINT "topup_limits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_documents" ADD CONSTRAINT "search_documents_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_purchase_txn_id_wallet_txns_id_fk" FOREIGN KEY ("purchase_txn_id") REFERENCES "public"."wallet_txns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_txns" ADD CONSTRAINT "wallet_txns_user_id_wallets_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."wallets"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "password_resets_expiry_index" ON "password_resets" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "signup_blocks_email_index" ON "signup_blocks" USING btree ("email_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_key" ON "users" USING btree (lower("email"));--> statement-breakpoint
CREATE UNIQUE INDEX "users_handle_key" ON "users" USING btree (lower("handle"));--> statement-breakpoint
CREATE INDEX "disputes_open_index" ON "disputes" USING btree ("sequence") WHERE "disputes"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "listings_seller_index" ON "listings" USING btree ("seller_id","sequence");--> statement-breakpoint
CREATE INDEX "listings_seller_state_index" ON "listings" USING btree ("seller_id","state","sequence");--> statement-breakpoint
CREATE INDEX "listings_review_queue_index" ON "listings" USING btree ("submitted_at","sequence") WHERE "listings"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "listings_ending_soon_index" ON "listings" USING btree ("currency","ends_at","sequence","category") WHERE "listings"."state" = 'live';--> statement-breakpoint
CREATE INDEX "listings_newest_index" ON "listings" USING btree ("currency","live_at","sequence","category") WHERE "listings"."state" = 'live';--> statement-breakpoint
CREATE INDEX "listings_fullest_index" ON "listings" USING btree ("currency","sold_ratio","sequence","category") WHERE "listings"."state" = 'live';--> statement-breakpoint
CREATE INDEX "listings_price_index" ON "listings" USING btree ("currency","spot_price_cents","sequence","category") WHERE "listings"."state" = 'live';--> statement-breakpoint
CREATE INDEX "listings_featured_index" ON "listings" USING btree ("currency","ends_at","sequence") WHERE "listings"."state" = 'live' and "listings"."featured";--> statement-breakpoint
CREATE INDEX "listings_drawn_index" ON "listings" USING btree ("currency","closed_at","sequence") WHERE "listings"."state" = 'drawn';--> statement-breakpoint
CREATE INDEX "listings_ticket_due_index" ON "listings" USING btree ("ticket_due_at") WHERE "listings"."ticket_due_at" is not null;--> statement-breakpoint
CREATE INDEX "listings_expiry_due_index" ON "listings" USING btree ("expiry_due_at") WHERE "listings"."expiry_due_at" is not null;--> statement-breakpoint
CREATE INDEX "listings_draw_due_index" ON "listings" USING btree ("draw_due_at") WHERE "listings"."draw_due_at" is not null;--> statement-breakpoint
CREATE INDEX "listings_almost_full_alert_due_index" ON "listings" USING btree ("almost_full_alert_due_at") WHERE "listings"."almost_full_alert_due_at" is not null;--> statement-breakpoint
CREATE INDEX "photos_user_index" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_deletion_due_index" ON "photos" USING btree ("deletion_due_at") WHERE "photos"."deletion_due_at" is not null;--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "notifications_email_due_index" ON "notifications" USING btree ("email_due_at") WHERE "notifications"."email_due_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_buyer_index" ON "orders" USING btree ("buyer_id","closed_at","sequence","id");--> statement-breakpoint
CREATE INDEX "orders_seller_index" ON "orders" USING btree ("seller_id","closed_at","sequence","id");--> statement-breakpoint
CREATE INDEX "orders_seller_history_index" ON "orders" USING btree ("seller_id","status","cancel_reason");--> statement-breakpoint
CREATE INDEX "orders_deadline_due_index" ON "orders" USING btree ("deadline_due_at") WHERE "orders"."deadline_due_at" is not null;--> statement-breakpoint
CREATE INDEX "topups_reconcile_due_index" ON "topups" USING btree ("reconcile_due_at") WHERE "topups"."reconcile_due_at" is not null;--> statement-breakpoint
CREATE INDEX "payouts_destination_index" ON "payouts" USING btree ("user_id","email");--> statement-breakpoint
CREATE INDEX "payouts_review_queue_index" ON "payouts" USING btree ("sequence") WHERE "payouts"."stage" = 'awaiting_review';--> statement-breakpoint
CREATE INDEX "payouts_reconcile_due_index" ON "payouts" USING btree ("reconcile_due_at") WHERE "payouts"."reconcile_due_at" is not null;--> statement-breakpoint
CREATE INDEX "ratings_seller_index" ON "ratings" USING btree ("seller_id","sequence");--> statement-breakpoint
CREATE INDEX "ratings_seller_stars_index" ON "ratings" USING btree ("seller_id","stars");--> statement-breakpoint
CREATE INDEX "ratings_buyer_index" ON "ratings" USING btree ("buyer_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "rate_limits_expiry_index" ON "rate_limits" USING btree ("expire");--> statement-breakpoint
CREATE INDEX "search_documents_lexemes_index" ON "search_documents" USING gin ("lexemes") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "search_words_trigram_index" ON "search_words" USING gin ("word" gin_trgm_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "search_words_expiry_index" ON "search_words" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "entries_user_index" ON "entries" USING btree ("user_id","status","updated_at","listing_id");--> statement-breakpoint
CREATE INDEX "entries_unseen_result_index" ON "entries" USING btree ("user_id") WHERE "entries"."has_unseen_result";--> statement-breakpoint
CREATE INDEX "spots_holder_index" ON "spots" USING btree ("listing_id","user_id") WHERE "spots"."held_until" is not null;--> statement-breakpoint
CREATE INDEX "staff_actions_sequence_index" ON "staff_actions" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "staff_actions_subject_index" ON "staff_actions" USING btree ("subject_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "wallet_txns_reference_key" ON "wallet_txns" USING btree ("type","ref_id") WHERE "wallet_txns"."type" <> 'spot_purchase';--> statement-breakpoint
CREATE INDEX "wallet_txns_user_index" ON "wallet_txns" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "wallet_txns_user_time_index" ON "wallet_txns" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "wallet_txns_pending_index" ON "wallet_txns" USING btree ("user_id") WHERE "wallet_txns"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "wallet_txns_listing_index" ON "wallet_txns" USING btree ("listing_id") WHERE "wallet_txns"."listing_id" is not null;--> statement-breakpoint
CREATE INDEX "wallets_closing_due_index" ON "wallets" USING btree ("closing_due_at") WHERE "wallets"."closing_due_at" is not null;--> statement-breakpoint
CREATE INDEX "watches_user_index" ON "watches" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "watches_almost_full_alert_index" ON "watches" USING btree ("listing_id") WHERE "watches"."is_almost_full_alert_pending";--> statement-breakpoint
CREATE INDEX "watches_ending_alert_due_index" ON "watches" USING btree ("ending_alert_due_at") WHERE "watches"."ending_alert_due_at" is not null;