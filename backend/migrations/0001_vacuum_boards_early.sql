-- Ranks are counted from the index alone only where the table has been vacuumed since it changed.
ALTER TABLE "board_entries" SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
