export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw(`
    -- Adds each ASCII character before a non-ASCII one, so that a search for it has a finite list of grams.
    CREATE OR REPLACE FUNCTION list_grams(input text) RETURNS text[] IMMUTABLE STRICT PARALLEL SAFE
    LANGUAGE plpgsql COST 1000 AS $$
    DECLARE
      grams text[] := '{}';
      letter text;
      previous_letter text;
    BEGIN
      FOREACH letter IN ARRAY string_to_array(input, NULL) LOOP
        IF previous_letter IS NOT NULL THEN grams := array_append(grams, previous_letter || letter); END IF;
        IF octet_length(letter) > 1 THEN
          grams := array_append(grams, letter);
          IF octet_length(previous_letter) = 1 THEN grams := array_append(grams, previous_letter); END IF;
        END IF;
        previous_letter := letter;
      END LOOP;
      RETURN grams;
    END $$;
    REINDEX INDEX orders_list_grams_idx;

    -- The final space makes the last character start a pair.
    ALTER TABLE payments ADD search_text text GENERATED ALWAYS AS (lower(
      receipt_no || ' ' || coalesce(temporary_receipt_no || ' ', '') || coalesce(reference || ' ', ''))) STORED;
    CREATE INDEX ON payments USING gin (list_grams(search_text)) WITH (gin_pending_list_limit = 256);

    CREATE INDEX ON bills (project_id, item);
    ANALYZE payments;
  `);
