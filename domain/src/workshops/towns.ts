import { foldText, type Coordinates } from '../common';

export interface Town extends Coordinates {
  name: string;
}

/** Every department's capital and other large towns, roughly by size. */
const CENTRES: [name: string, lat: number, lon: number][] = [
  ['Bogotá', 4.61, -74.08],
  ['Medellín', 6.25, -75.57],
  ['Cali', 3.44, -76.52],
  ['Barranquilla', 10.97, -74.79],
  ['Cartagena', 10.4, -75.51],
  ['Soacha', 4.58, -74.22],
  ['Cúcuta', 7.89, -72.51],
  ['Soledad', 10.92, -74.77],
  ['Bucaramanga', 7.12, -73.12],
  ['Villavicencio', 4.14, -73.63],
  ['Valledupar', 10.46, -73.25],
  ['Bello', 6.34, -75.56],
  ['Santa Marta', 11.24, -74.2],
  ['Ibagué', 4.44, -75.23],
  ['Montería', 8.75, -75.88],
  ['Pereira', 4.81, -75.69],
  ['Manizales', 5.07, -75.52],
  ['Pasto', 1.21, -77.28],
  ['Neiva', 2.93, -75.28],
  ['Palmira', 3.53, -76.3],
  ['Popayán', 2.44, -76.61],
  ['Floridablanca', 7.06, -73.09],
  ['Buenaventura', 3.88, -77.03],
  ['Armenia', 4.53, -75.68],
  ['Sincelejo', 9.3, -75.4],
  ['Itagüí', 6.17, -75.61],
  ['Tumaco', 1.8, -78.78],
  ['Envigado', 6.17, -75.59],
  ['Dosquebradas', 4.84, -75.67],
  ['Riohacha', 11.54, -72.91],
  ['Tuluá', 4.08, -76.2],
  ['Barrancabermeja', 7.07, -73.85],
  ['Yopal', 5.34, -72.4],
  ['Piedecuesta', 6.99, -73.05],
  ['Tunja', 5.54, -73.36],
  ['Maicao', 11.38, -72.24],
  ['Florencia', 1.61, -75.61],
  ['Girón', 7.07, -73.17],
  ['Jamundí', 3.26, -76.54],
  ['Fusagasugá', 4.34, -74.36],
  ['Facatativá', 4.81, -74.35],
  ['Mosquera', 4.71, -74.23],
  ['Chía', 4.86, -74.06],
  ['Zipaquirá', 5.02, -74.0],
  ['Rionegro', 6.15, -75.37],
  ['Magangué', 9.24, -74.75],
  ['Quibdó', 5.69, -76.66],
  ['Cartago', 4.75, -75.91],
  ['Sogamoso', 5.71, -72.93],
  ['Pitalito', 1.85, -76.05],
  ['Apartadó', 7.88, -76.63],
  ['Duitama', 5.83, -73.03],
  ['Ipiales', 0.83, -77.64],
  ['Girardot', 4.3, -74.8],
  ['Ocaña', 8.24, -73.36],
  ['Aguachica', 8.31, -73.62],
  ['Caucasia', 7.99, -75.19],
  ['Arauca', 7.08, -70.76],
  ['Mocoa', 1.15, -76.65],
  ['San Andrés', 12.58, -81.7],
  ['San José del Guaviare', 2.57, -72.64],
  ['Leticia', -4.21, -69.94],
  ['Inírida', 3.87, -67.92],
  ['Mitú', 1.25, -70.23],
  ['Puerto Carreño', 6.19, -67.49],
];

const TOWNS: Town[] = CENTRES.map(([name, lat, lon]) => ({ name, lat, lon }));

export const MIDDLE_OF_COLOMBIA: Coordinates = { lat: 4.6, lon: -74.1 };

/** The towns with a word that starts as typed, largest first. */
export function townsLike(typed: string): Town[] {
  const start = ` ${foldText(typed).trim()}`;
  return TOWNS.filter(({ name }) => ` ${foldText(name)}`.includes(start));
}

/** Reads `bogota`, `Bogotá D.C.` and `Cali, Valle` too. */
export function townNamed(written: string): Town | undefined {
  const bare = foldText(written)
    .replace(/,.*| d\.? ?c\.?\s*$/, '')
    .trim();
  return TOWNS.find(({ name }) => foldText(name) === bare);
}

/** A workshop set up without GPS or a map stands at the centre of a town. */
export function townCentredAt(point: Coordinates): Town | undefined {
  return TOWNS.find(({ lat, lon }) => lat === point.lat && lon === point.lon);
}
