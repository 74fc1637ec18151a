import type { Place } from '@guaya/domain';
import type { Db } from '../database/db';
import { addressWords, isStreetWord, withoutStreets } from '../workshops/words';

const MAX_PLACES = 5;
/** Enough of a city's workshops to tell where its middle is. */
const CITY_SAMPLE = 60;

// In both statements, MATERIALIZED keeps the limit from tempting the planner to
// scan the table in hope of early matches.

async function findCities(db: Db, words: string[]): Promise<Place[]> {
  if (words.length === 0) {
    return [];
  }
  return db.all(
    `WITH matches AS MATERIALIZED (
       SELECT city, city_words, lat, lon FROM workshops WHERE listed AND city_words @@ $1::tsquery)
     SELECT NULL AS address, mode() WITHIN GROUP (ORDER BY city) AS city,
       percentile_cont(0.5) WITHIN GROUP (ORDER BY lat) AS lat,
       percentile_cont(0.5) WITHIN GROUP (ORDER BY lon) AS lon
     FROM (SELECT * FROM matches LIMIT ${CITY_SAMPLE}) sample
     GROUP BY city_words ORDER BY count(*) DESC LIMIT ${MAX_PLACES}`,
    [words.join(' & ')],
  );
}

async function findAddresses(db: Db, words: string[]): Promise<Place[]> {
  // `Carrera` by itself is half of all addresses, and says nothing.
  if (words.every(isStreetWord)) {
    return [];
  }
  return db.all(
    `WITH matches AS MATERIALIZED (
       SELECT address, city, lat, lon FROM workshops WHERE listed AND address_words @@ $1::tsquery)
     SELECT * FROM matches LIMIT ${MAX_PLACES}`,
    [words.join(' & ')],
  );
}

/** The cities named so; else the addresses; else the city that the address is in. */
export async function findPlaces(db: Db, text: string): Promise<Place[]> {
  const words = addressWords(text);
  const cityWords = withoutStreets(words);
  const searches = [
    () => findCities(db, cityWords),
    () => findAddresses(db, words),
  ];
  const namesAStreet = cityWords.length < words.length;

  for (const search of namesAStreet ? searches.reverse() : searches) {
    const places = await search();
    if (places.length > 0) {
      return places;
    }
  }
  return [];
}
