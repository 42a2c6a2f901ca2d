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
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "leaderboard_entries_season_index" ON "leaderboard_entries" USING btree ("season_year","weight_lb","id","result_type");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_event_index" ON "leaderboard_entries" USING btree ("season_year","event_key","weight_lb","id","result_type");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_event_name_index" ON "leaderboard_entries" USING btree ("season_year","event_key","competition_name");