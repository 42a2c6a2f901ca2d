DROP INDEX "leaderboard_entries_season_index";--> statement-breakpoint
DROP INDEX "leaderboard_entries_event_index";--> statement-breakpoint
CREATE INDEX "leaderboard_entries_season_rank_index" ON "leaderboard_entries" USING btree ("season_year","weight_lb") WHERE result_type = 'official';--> statement-breakpoint
CREATE INDEX "leaderboard_entries_event_rank_index" ON "leaderboard_entries" USING btree ("season_year","event_key","weight_lb") WHERE result_type = 'official';--> statement-breakpoint
CREATE INDEX "leaderboard_entries_season_index" ON "leaderboard_entries" USING btree ("season_year","weight_lb","id");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_event_index" ON "leaderboard_entries" USING btree ("season_year","event_key","weight_lb","id");