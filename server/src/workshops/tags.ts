import {
  isCommonService,
  spellingOf,
  WEEK,
  type Town,
  type Weekday,
  type WeeklyHours,
} from '@guaya/domain';
import { servicesCalled } from './vocabulary';
import { addressWords, nameWords, startsOf } from './words';

// Tags are what the directory finds a workshop by. Their kinds cannot be confused:
// a word's start (`mot`), a service (`_brakes`), a town (`@cali`), a street
// (`70carrera`), an open hour (`mon08`) and a misspelling (`~bela`).

const SHORTEST_WITH_TYPO = 4;

const HOURS_OF_A_DAY = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
);

export function serviceTag(service: string): string {
  return `_${isCommonService(service) ? service.toLowerCase() : nameWords(service).join('')}`;
}

export function townTag({ name }: Town): string {
  return `@${nameWords(name).join('')}`;
}

/** `cra 70 44 21` and `Carrera 70` have the same one. */
export function streetTags(street: string): string[] {
  return addressWords(street).slice(0, 1);
}

/** Two words that sound alike or are one slip apart share one of these. */
export function typoTags(word: string): string[] {
  if (word.length < SHORTEST_WITH_TYPO || /\d/.test(word)) {
    return [];
  }
  const shortened = Array.from(
    word,
    (_, at) => word.slice(0, at) + word.slice(at + 1),
  );
  return [word, spellingOf(word).sound, ...shortened].map(form => `~${form}`);
}

/** The words of a service that the workshop named itself. */
export function ownWordsOf(service: string): string[] {
  return isCommonService(service) ? [] : nameWords(service);
}

/** A workshop's own `Suspensión trasera` counts as suspension too. */
export function tagsOfService(service: string): string[] {
  if (isCommonService(service)) {
    return [serviceTag(service)];
  }
  const words = nameWords(service);
  return [
    ...[service, ...words.flatMap(servicesCalled)].map(serviceTag),
    ...words.flatMap(startsOf),
  ];
}

export function hourTag(weekday: Weekday, time: string): string {
  return weekday + time.slice(0, 2);
}

/** Every hour of the week that is at least partly open. */
export function openHourTags(hours: WeeklyHours): string[] {
  return WEEK.flatMap(weekday =>
    HOURS_OF_A_DAY.filter(hour =>
      hours[weekday].some(
        ({ from, to }) => from <= `${hour}:59` && `${hour}:00` < to,
      ),
    ).map(hour => hourTag(weekday, hour)),
  );
}
