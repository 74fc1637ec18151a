import {
  foldText,
  suggestBrands,
  suggestLines,
  type CustomerFields,
  type CustomerMotorcycleFields,
} from '@guaya/domain';
import { Dice } from './dice';
import { MEN, NAME_HEADS, NAME_TAILS, SURNAMES, WOMEN } from './names';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const MOBILE_PREFIXES = [
  310, 311, 312, 313, 314, 320, 300, 321, 315, 316, 301, 317, 318, 322, 304,
  305, 323, 319, 302, 350,
];
const TRADES = [
  'Domicilios',
  'Mensajería',
  'Droguería',
  'Asadero',
  'Seguridad',
  'Distribuidora',
];
const STREETS = ['Calle', 'Carrera', 'Diagonal', 'Transversal'];
const COLORS = ['Negra', 'Roja', 'Azul', 'Blanca', 'Gris', 'Verde'];

/** A body for `POST /customers`, already in the form in which it is stored. */
export interface InventedCustomer extends CustomerFields {
  consent: true;
  motorcycles: CustomerMotorcycleFields[];
}

/** One or two given names and one or two surnames. */
export function inventName(dice: Dice): string {
  const givenNames = dice.chance(0.7) ? MEN : WOMEN;
  const first = dice.chance(0.08)
    ? dice.pick(NAME_HEADS) + dice.pick(NAME_TAILS)
    : dice.pickCommon(givenNames);
  const middle = dice.pickCommon(givenNames);
  return [
    first,
    dice.chance(0.6) && middle !== first && middle,
    dice.pickCommon(SURNAMES),
    dice.chance(0.75) && dice.pickCommon(SURNAMES),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Names are not always typed with care at a counter. */
function asTypedIn(dice: Dice, name: string): string {
  if (dice.chance(0.85)) {
    return name;
  }
  return dice.chance(0.3)
    ? name.toUpperCase()
    : name
        .normalize('NFD')
        .replace(/\u0301/g, '')
        .normalize();
}

function inventCedula(dice: Dice): string {
  return String(
    dice.chance(0.65)
      ? dice.between(1_000_000_000, 1_152_999_999)
      : dice.between(5_000_000, 98_999_999),
  );
}

function inventPlate(dice: Dice): string {
  return dice.text(LETTERS, 3) + dice.digits(2) + dice.pickCommon('FGEHDCBA');
}

function inventMotorcycle(dice: Dice): CustomerMotorcycleFields {
  const brand = dice.pickCommon(suggestBrands(''));
  const age = dice.between(0, 12);
  return {
    plate: inventPlate(dice),
    brand,
    model: dice.pickCommon(suggestLines(brand, '')),
    year: 2026 - age,
    color: dice.chance(0.6) ? dice.pickCommon(COLORS) : null,
    currentKm: (age + 1) * dice.between(4_000, 11_000),
  };
}

function inventAddress(dice: Dice): string {
  const number = (): number => dice.between(1, 99);
  return `${dice.pickCommon(STREETS)} ${number()} # ${number()}-${number()}`;
}

function inventPerson(dice: Dice): InventedCustomer {
  const name = inventName(dice);
  const hasDocument = dice.chance(0.8);
  const mailbox = foldText(name).split(' ', 2).join('.') + dice.digits(2);
  const fleetSize = dice.chance(0.85) ? 1 : dice.pick([0, 2, 2, 2, 3]);
  return {
    name: asTypedIn(dice, name),
    phone: `+57${dice.pickCommon(MOBILE_PREFIXES)}${dice.digits(7)}`,
    documentType: hasDocument ? 'CC' : null,
    nationalId: hasDocument ? inventCedula(dice) : null,
    email: dice.chance(0.25) ? `${mailbox}@example.com` : null,
    address: dice.chance(0.3) ? inventAddress(dice) : null,
    notes: null,
    consent: true,
    motorcycles: Array.from({ length: fleetSize }, () =>
      inventMotorcycle(dice),
    ),
  };
}

function inventCompany(dice: Dice): InventedCustomer {
  return {
    name: `${dice.pick(TRADES)} ${dice.pick(SURNAMES)} S.A.S.`,
    phone: `+57604${dice.between(2_000_000, 6_999_999)}`,
    documentType: 'NIT',
    nationalId: `90${dice.digits(7)}`,
    email: null,
    address: inventAddress(dice),
    notes: null,
    consent: true,
    motorcycles: Array.from({ length: dice.between(3, 12) }, () =>
      inventMotorcycle(dice),
    ),
  };
}

/**
 * A workshop's customers, the same for a seed, with no document or plate twice.
 * The phones are random, so some may be a real person's: do not call them.
 */
export function inventCustomers(
  count: number,
  seed: number,
): InventedCustomer[] {
  const dice = new Dice(seed);
  const customers: InventedCustomer[] = [];
  const taken = new Set<string | null>();
  while (customers.length < count) {
    const customer = dice.chance(0.01)
      ? inventCompany(dice)
      : inventPerson(dice);
    const keys = [
      customer.nationalId,
      ...customer.motorcycles.map(({ plate }) => plate),
    ].filter(Boolean);
    if (
      new Set(keys).size === keys.length &&
      !keys.some(key => taken.has(key))
    ) {
      keys.forEach(key => taken.add(key));
      customers.push(customer);
    }
  }
  return customers;
}
