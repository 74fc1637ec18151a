import { foldText } from '../common';

/** The most common come first, since they are offered before anything is typed. */
const LINES_BY_BRAND: Record<string, string[]> = {
  Yamaha: [
    'NMAX 155',
    'FZ 150',
    'XTZ 125',
    'XTZ 150',
    'Crypton',
    'BWS 125',
    'MT-15',
    'FZ 25',
  ],
  Bajaj: [
    'Boxer CT 100',
    'Pulsar NS 200',
    'Pulsar NS 160',
    'Pulsar NS 125',
    'Discover 125',
    'Dominar 400',
  ],
  AKT: ['NKD 125', 'CR4 125', 'Dynamic Pro 125', 'Special 110', 'TT 200'],
  Suzuki: ['DR 150', 'GN 125', 'Gixxer 150', 'Gixxer 250', 'AX4', 'Best 125'],
  Honda: ['XR 150L', 'XR 190L', 'CB 125F', 'Wave 110', 'Navi', 'Dio'],
  TVS: ['Raider 125', 'Apache RTR 160', 'Apache RTR 200', 'Sport 100', 'Ntorq'],
  Hero: ['Hunk 125R', 'Hunk 160R', 'Eco Deluxe', 'Xpulse 200'],
  Victory: ['One', 'Life 125', 'MRX 125', 'MRX 150'],
  Kymco: ['Agility', 'Twist'],
  KTM: ['Duke 200', 'Duke 390'],
  'Royal Enfield': ['Himalayan', 'Classic 350', 'Meteor 350'],
  Kawasaki: ['KLX 150', 'Z400', 'Versys 650'],
  Benelli: [],
  SYM: [],
  Ayco: [],
  CFMoto: [],
  Starker: [],
  Voge: [],
  Keeway: [],
  Jialing: [],
  Husqvarna: [],
  Piaggio: [],
  BMW: [],
  Ducati: [],
  Triumph: [],
  Aprilia: [],
  'Harley-Davidson': [],
};

export const BRANDS = Object.keys(LINES_BY_BRAND);

const BRANDS_BY_SPELLING = new Map(
  BRANDS.map(brand => [squeezed(brand), brand]),
);
const MOST_SUGGESTIONS = 12;

/** So that `ct100` and `CT-100` compare equal. */
export function squeezed(text: string): string {
  return foldText(text).replace(/[\s-]/g, '');
}

/** Names that start with what is typed, then those that hold it; none once it is one. */
function completions(names: string[], typed: string): string[] {
  if (names.includes(typed)) {
    return [];
  }
  const placeIn = (name: string): number =>
    squeezed(name).indexOf(squeezed(typed));
  return [
    ...names.filter(name => placeIn(name) === 0),
    ...names.filter(name => placeIn(name) > 0),
  ].slice(0, MOST_SUGGESTIONS);
}

export function knownBrand(written: string): string | undefined {
  return BRANDS_BY_SPELLING.get(squeezed(written));
}

export function knownLinesOf(brand: string): string[] {
  return LINES_BY_BRAND[knownBrand(brand) ?? ''] ?? [];
}

export function suggestBrands(typed: string): string[] {
  return completions(BRANDS, typed);
}

export function suggestLines(brand: string, typed: string): string[] {
  return completions(knownLinesOf(brand), typed);
}
