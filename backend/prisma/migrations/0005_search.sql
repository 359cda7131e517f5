-- Which vocabulary made an entry's words. A server rebuilds those that are not its own.
ALTER TABLE feed_entries ADD edition integer NOT NULL DEFAULT 0;
CREATE INDEX feed_entries_by_edition ON feed_entries (edition);

DROP TABLE known_words;
DROP FUNCTION near_spellings;

-- How many entries have each word, at each place. The room in its pages lets a count change without its indexes.
CREATE TABLE known_words (
  word text COLLATE "C" PRIMARY KEY,
  stem text COLLATE "C" NOT NULL,
  near text[] COLLATE "C",
  mentions integer NOT NULL,
  titles integer NOT NULL DEFAULT 0,
  subjects integer NOT NULL DEFAULT 0
) WITH (fillfactor = 80);

INSERT INTO known_words (word, stem, mentions)
SELECT word, word, count(*)
FROM feed_entries, unnest(tsvector_to_array(words) || ARRAY['#', '#' || region]) AS word
GROUP BY word;

CREATE INDEX known_words_by_stem ON known_words (stem);
CREATE INDEX known_words_by_spelling ON known_words USING gin (near) WITH (fastupdate = off) WHERE near IS NOT NULL;
