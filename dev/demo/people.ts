import {
  foldText,
  suggestBrands,
  suggestLines,
  type CustomerFields,
  type CustomerMotorcycleFields,
} from '@guaya/domain';
import { MEN, NAME_HEADS, NAME_TAILS, SURNAMES, WOMEN } from './names';
import { SeededRandom } from './SeededRandom';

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
  phone: string;
  consent: true;
  motorcycles: CustomerMotorcycleFields[];
}

/** One or two given names and one or two surnames. */
export function inventName(random: SeededRandom): string {
  const givenNames = random.chance(0.7) ? MEN : WOMEN;
  const first = random.chance(0.08)
    ? random.pick(NAME_HEADS) + random.pick(NAME_TAILS)
    : random.pickCommon(givenNames);
  const middle = random.pickCommon(givenNames);
  return [
    first,
    random.chance(0.6) && middle !== first && middle,
    random.pickCommon(SURNAMES),
    random.chance(0.75) && random.pickCommon(SURNAMES),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Names are not always typed with care at a counter. */
function asTypedIn(random: SeededRandom, name: string): string {
  if (random.chance(0.85)) {
    return name;
  }
  return random.chance(0.3)
    ? name.toUpperCase()
    : name
        .normalize('NFD')
        .replace(/\u0301/g, '')
        .normalize();
}

function inventCedula(random: SeededRandom): string {
  return String(
    random.chance(0.65)
      ? random.between(1_000_000_000, 1_152_999_999)
      : random.between(5_000_000, 98_999_999),
  );
}

function inventPlate(random: SeededRandom): string {
  return (
    random.text(LETTERS, 3) + random.digits(2) + random.pickCommon('FGEHDCBA')
  );
}

function inventMotorcycle(random: SeededRandom): CustomerMotorcycleFields {
  const brand = random.pickCommon(suggestBrands(''));
  const age = random.between(0, 12);
  return {
    plate: inventPlate(random),
    brand,
    model: random.pickCommon(suggestLines(brand, '')),
    year: 2026 - age,
    color: random.chance(0.6) ? random.pickCommon(COLORS) : null,
    currentKm: (age + 1) * random.between(4_000, 11_000),
  };
}

function inventAddress(random: SeededRandom): string {
  const number = (): number => random.between(1, 99);
  return `${random.pickCommon(STREETS)} ${number()} # ${number()}-${number()}`;
}

function inventPerson(random: SeededRandom): InventedCustomer {
  const name = inventName(random);
  const hasDocument = random.chance(0.8);
  const mailbox = foldText(name).split(' ', 2).join('.') + random.digits(2);
  const fleetSize = random.chance(0.85) ? 1 : random.pick([0, 2, 2, 2, 3]);
  return {
    name: asTypedIn(random, name),
    phone: `+57${random.pickCommon(MOBILE_PREFIXES)}${random.digits(7)}`,
    otherPhones: [],
    documentType: hasDocument ? 'CC' : null,
    nationalId: hasDocument ? inventCedula(random) : null,
    email: random.chance(0.25) ? `${mailbox}@example.com` : null,
    address: random.chance(0.3) ? inventAddress(random) : null,
    notes: null,
    consent: true,
    motorcycles: Array.from({ length: fleetSize }, () =>
      inventMotorcycle(random),
    ),
  };
}

function inventCompany(random: SeededRandom): InventedCustomer {
  return {
    name: `${random.pick(TRADES)} ${random.pick(SURNAMES)} S.A.S.`,
    phone: `+57604${random.between(2_000_000, 6_999_999)}`,
    otherPhones: [],
    documentType: 'NIT',
    nationalId: `90${random.digits(7)}`,
    email: null,
    address: inventAddress(random),
    notes: null,
    consent: true,
    motorcycles: Array.from({ length: random.between(3, 12) }, () =>
      inventMotorcycle(random),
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
  const random = new SeededRandom(seed);
  const customers: InventedCustomer[] = [];
  const taken = new Set<string | null>();
  while (customers.length < count) {
    const customer = random.chance(0.01)
      ? inventCompany(random)
      : inventPerson(random);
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
