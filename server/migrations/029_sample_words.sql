-- The words of a few listed workshops that have any of some spellings, or null if
-- none has. The fuzzy limit keeps a word that thousands share as cheap as a rare
-- one. It thins out each spelling's workshops, so the query must not use `&`.
CREATE FUNCTION sample_words(any_spelling tsquery, size integer) RETURNS text[]
LANGUAGE plpgsql STABLE
SET gin_fuzzy_search_limit = 200
AS $$
BEGIN
  RETURN (
    WITH matches AS MATERIALIZED (
      SELECT words FROM workshops WHERE listed AND spellings @@ any_spelling)
    SELECT array_agg(DISTINCT word)
    FROM (SELECT words FROM matches LIMIT size) sample, unnest(words) word);
END
$$;
