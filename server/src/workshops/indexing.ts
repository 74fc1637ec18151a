import { bareCityName, type Workshop } from '@guaya/domain';
import type { Db } from '../database/db';
import {
  openHourTags,
  ownWordsOf,
  streetTags,
  tagsOfService,
  townTag,
  typoTags,
} from './tags';
import { townsIn } from './vocabulary';
import {
  addressIndexWords,
  joinedPairs,
  nameParts,
  nameWords,
  splitStreets,
  startsOf,
} from './words';

type Indexed = Pick<
  Workshop,
  'name' | 'address' | 'city' | 'services' | 'hours'
>;

/** The columns that the directory searches. */
interface SearchColumns {
  /** For the walk outwards from a position. */
  tags: string[];
  /** For telling what typed words mean, wherever the workshop is. */
  spellings: string[];
  /** What a misspelling can be corrected to. */
  words: string[];
  cityWords: string[];
  addressWords: string[];
}

export function searchColumnsOf({
  name,
  address,
  city,
  services,
  hours,
}: Indexed): SearchColumns {
  const words = [
    ...nameWords(name),
    ...nameParts(name),
    ...nameWords(bareCityName(city)),
    // A door's numbers are left out, so that `70` finds Motos La 70.
    ...splitStreets(address).words,
    ...services.flatMap(ownWordsOf),
  ];
  const textTags = [
    ...[...words, ...joinedPairs(nameWords(name))].flatMap(startsOf),
    ...services.flatMap(tagsOfService),
    ...[name, city]
      .flatMap(text => townsIn(nameWords(text)))
      .map(({ town }) => townTag(town)),
    ...[name, address]
      .flatMap(text => splitStreets(text).streets)
      .flatMap(streetTags),
  ];
  return {
    tags: [...textTags, ...openHourTags(hours)],
    spellings: [...textTags, ...words.flatMap(typoTags)],
    words: [...new Set(words)],
    cityWords: addressIndexWords(city),
    addressWords: addressIndexWords(`${address} ${city}`),
  };
}

/** Fills the search columns of a workshop whose `spellings` are null, as a save leaves them. */
export async function indexWorkshop(
  db: Db,
  workshop: Indexed & { id: string },
): Promise<void> {
  const columns = searchColumnsOf(workshop);
  await db.run(
    `UPDATE workshops
     SET tags = array_to_tsvector($2), spellings = array_to_tsvector($3), words = $4,
       city_words = array_to_tsvector($5), address_words = array_to_tsvector($6)
     WHERE id = $1 AND spellings IS NULL`,
    [
      workshop.id,
      columns.tags,
      columns.spellings,
      columns.words,
      columns.cityWords,
      columns.addressWords,
    ],
  );
}

export async function indexNewWorkshops(db: Db): Promise<void> {
  const workshops = await db.all<Indexed & { id: string }>(
    'SELECT id, name, address, city, services, hours FROM workshops WHERE spellings IS NULL',
  );
  for (const workshop of workshops) {
    await indexWorkshop(db, workshop);
  }
}
