-- Saves the rows of a newly migrated database, and defines the function that restores them.
CREATE SCHEMA baseline;

CREATE VIEW baseline.tables AS
SELECT oid, relname AS name, relnamespace = 'baseline'::regnamespace AS is_copy FROM pg_class
WHERE relkind = 'r' AND relnamespace IN ('public'::regnamespace, 'baseline'::regnamespace);

DO $$
DECLARE
    table_name name;
BEGIN
    FOR table_name IN SELECT name FROM baseline.tables ORDER BY oid LOOP
        -- The statistics of an emptied table would make the next test's bulk queries scan it sequentially.
        EXECUTE format('ALTER TABLE %I SET (autovacuum_enabled = false)', table_name);
        IF pg_relation_size(quote_ident(table_name)) > 0 THEN
            EXECUTE format('CREATE TABLE baseline.%1$I AS TABLE public.%1$I', table_name);
        END IF;
    END LOOP;
END $$;

-- The checksum changes with any table, index, constraint, trigger or table statistics.
CREATE VIEW baseline.schema_checksum AS
SELECT sum(xmin::text::bigint + reltuples::bigint) AS checksum FROM (
    SELECT xmin, reltuples FROM pg_class WHERE relnamespace = 'public'::regnamespace
    UNION ALL SELECT xmin, 0 FROM pg_constraint
    UNION ALL SELECT xmin, 0 FROM pg_trigger
) AS catalog_rows;

CREATE MATERIALIZED VIEW baseline.original_schema_checksum AS TABLE baseline.schema_checksum;

-- Returns false, without restoring, when the schema has changed or the tables have grown large.
CREATE FUNCTION baseline.restore_rows() RETURNS boolean LANGUAGE plpgsql AS $$
DECLARE
    max_table_bytes CONSTANT bigint := 4 << 20;
    table_name name;
BEGIN
    PERFORM pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid();
    IF (TABLE baseline.schema_checksum) <> (TABLE baseline.original_schema_checksum)
        OR (SELECT sum(pg_relation_size(oid)) FROM baseline.tables) > max_table_bytes THEN
        RETURN false;
    END IF;
    -- Foreign keys are checked at the end of a statement, so one statement needs no table order.
    EXECUTE (
        SELECT 'WITH ' || string_agg(format('deleted_%s AS (DELETE FROM public.%I)', oid, name), ', ') || ' SELECT'
        FROM baseline.tables WHERE NOT is_copy
    );
    FOR table_name IN SELECT name FROM baseline.tables WHERE is_copy ORDER BY oid LOOP
        EXECUTE format('INSERT INTO public.%1$I OVERRIDING SYSTEM VALUE TABLE baseline.%1$I', table_name);
    END LOOP;
    RETURN true;
END $$;
