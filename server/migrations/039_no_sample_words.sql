DROP FUNCTION sample_words;
