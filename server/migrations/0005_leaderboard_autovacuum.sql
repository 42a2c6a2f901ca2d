-- Ranks are counted with index-only scans, which need a current visibility map. With scale factors of 0, autovacuum
-- runs after a fixed number of changed rows instead of after 20% of the entries of all seasons.
ALTER TABLE "leaderboard_entries" SET (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_insert_scale_factor = 0);
