CREATE TABLE "ai_usage" (
	"account_id" uuid NOT NULL,
	"tool" text NOT NULL,
	"utc_date" date NOT NULL,
	"request_count" integer NOT NULL,
	CONSTRAINT "ai_usage_pkey" PRIMARY KEY("account_id","tool","utc_date")
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"recovery_code_hash" text,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"last_sequence_number" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"access_token_hash" text PRIMARY KEY NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"parent_refresh_token_hash" text,
	"session_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"issued_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "token_pairs_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"account_id" uuid NOT NULL,
	"billing_provider" text NOT NULL,
	"purchase_id" text NOT NULL,
	"purchased_at" timestamp with time zone NOT NULL,
	"verified_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "purchases_pkey" PRIMARY KEY("account_id","billing_provider","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "leaderboard_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"pumpkin_id" uuid NOT NULL,
	"season_year" smallint NOT NULL,
	"weight_lb" double precision NOT NULL,
	"result_type" text NOT NULL,
	"competition_name" text NOT NULL,
	"event_key" text NOT NULL,
	"grower_display_name" text NOT NULL,
	"pumpkin_label" text NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "leaderboard_entries_pumpkin_unique" UNIQUE("account_id","pumpkin_id")
);
--> statement-breakpoint
CREATE TABLE "photo_files" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"quota_bytes" integer NOT NULL,
	CONSTRAINT "photo_files_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence_number" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"record" jsonb NOT NULL,
	CONSTRAINT "sync_records_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "ai_usage" ADD CONSTRAINT "ai_usage_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_files" ADD CONSTRAINT "photo_files_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "token_pairs_session_index" ON "token_pairs" USING btree ("account_id","session_id");--> statement-breakpoint
CREATE INDEX "purchases_purchase_index" ON "purchases" USING btree ("billing_provider","purchase_id");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_season_index" ON "leaderboard_entries" USING btree ("season_year","weight_lb","id");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_event_index" ON "leaderboard_entries" USING btree ("season_year","event_key","weight_lb","id");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_season_rank_index" ON "leaderboard_entries" USING btree ("season_year","weight_lb") WHERE result_type = 'official';--> statement-breakpoint
CREATE INDEX "leaderboard_entries_event_rank_index" ON "leaderboard_entries" USING btree ("season_year","event_key","weight_lb") WHERE result_type = 'official';--> statement-breakpoint
CREATE INDEX "leaderboard_entries_event_name_index" ON "leaderboard_entries" USING btree ("season_year","event_key","competition_name");--> statement-breakpoint
CREATE INDEX "sync_records_sequence_index" ON "sync_records" USING btree ("owner_id","sequence_number");--> statement-breakpoint
-- Ranks are counted with index-only scans, which need a current visibility map. With scale factors of 0, autovacuum
-- runs after a fixed number of changed rows instead of after 20% of the entries of all seasons.
ALTER TABLE "leaderboard_entries" SET (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_insert_scale_factor = 0);
