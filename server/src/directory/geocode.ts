import {
  areInSameArea,
  townNamed,
  type Coordinates,
  type Place,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { isInColombia } from '../workshops/colombia';
import { addressWords, isStreetWord, withoutStreets } from '../workshops/words';

const MAX_PLACES = 5;
/** Enough of a city's workshops to tell where its middle is. */
const CITY_SAMPLE = 60;

function median(values: number[]): number {
  const sorted = values.toSorted((one, other) => one - other);
  return sorted[Math.floor((sorted.length - 1) / 2)] as number;
}

/**
 * The middle of the area where most of a city's pins are. A known town's centre
 * counts as one more, and wins a tie; otherwise the earlier pin does.
 */
function middleOf(city: string, pins: Coordinates[]): Coordinates | undefined {
  const town = townNamed(city);
  const votes = town ? [town, ...pins] : pins;
  const areas: Coordinates[][] = [];
  for (const vote of votes) {
    const area = areas.find(others =>
      others.some(other => areInSameArea(other, vote)),
    );
    if (area) {
      area.push(vote);
    } else if (isInColombia(vote)) {
      areas.push([vote]);
    }
  }
  const [fullest = []] = areas.sort((one, other) => other.length - one.length);
  const agreeing = fullest.filter(vote => vote !== town);
  return agreeing.length > 0
    ? {
        lat: median(agreeing.map(({ lat }) => lat)),
        lon: median(agreeing.map(({ lon }) => lon)),
      }
    : town;
}

// In both statements, MATERIALIZED keeps the limit from tempting the planner to
// scan the table in hope of early matches.

async function findCities(db: Db, words: string[]): Promise<Place[]> {
  if (words.length === 0) {
    return [];
  }
  const cities = await db.all<{ city: string; pins: Coordinates[] }>(
    `WITH matches AS MATERIALIZED (
       SELECT city, city_words, lat, lon, created_at FROM workshops
       WHERE listed AND city_words @@ $1::tsquery)
     SELECT mode() WITHIN GROUP (ORDER BY city) AS city,
       json_agg(json_build_object('lat', lat, 'lon', lon) ORDER BY created_at) AS pins
     FROM (SELECT * FROM matches LIMIT ${CITY_SAMPLE}) sample
     GROUP BY city_words ORDER BY count(*) DESC LIMIT ${MAX_PLACES}`,
    [words.join(' & ')],
  );
  return cities.flatMap(({ city, pins }) => {
    const middle = middleOf(city, pins);
    return middle
      ? { address: null, city, lat: middle.lat, lon: middle.lon }
      : [];
  });
}

async function findAddresses(db: Db, words: string[]): Promise<Place[]> {
  // `Carrera` by itself is half of all addresses, and says nothing.
  if (words.every(isStreetWord)) {
    return [];
  }
  const places = await db.all<Place>(
    `WITH matches AS MATERIALIZED (
       SELECT address, city, lat, lon FROM workshops
       WHERE listed AND address_words @@ $1::tsquery)
     SELECT * FROM matches LIMIT ${MAX_PLACES}`,
    [words.join(' & ')],
  );
  return places.filter(isInColombia);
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
