import { foldText, type Coordinates } from '../common';

export interface Town extends Coordinates {
  name: string;
  department: string;
}

/** Every department's capital and other large towns, roughly by size. */
const CENTRES: [name: string, department: string, lat: number, lon: number][] =
  [
    ['Bogotá', 'Cundinamarca', 4.61, -74.08],
    ['Medellín', 'Antioquia', 6.25, -75.57],
    ['Cali', 'Valle del Cauca', 3.44, -76.52],
    ['Barranquilla', 'Atlántico', 10.97, -74.79],
    ['Cartagena', 'Bolívar', 10.4, -75.51],
    ['Soacha', 'Cundinamarca', 4.58, -74.22],
    ['Cúcuta', 'Norte de Santander', 7.89, -72.51],
    ['Soledad', 'Atlántico', 10.92, -74.77],
    ['Bucaramanga', 'Santander', 7.12, -73.12],
    ['Villavicencio', 'Meta', 4.14, -73.63],
    ['Valledupar', 'Cesar', 10.46, -73.25],
    ['Bello', 'Antioquia', 6.34, -75.56],
    ['Santa Marta', 'Magdalena', 11.24, -74.2],
    ['Ibagué', 'Tolima', 4.44, -75.23],
    ['Montería', 'Córdoba', 8.75, -75.88],
    ['Pereira', 'Risaralda', 4.81, -75.69],
    ['Manizales', 'Caldas', 5.07, -75.52],
    ['Pasto', 'Nariño', 1.21, -77.28],
    ['Neiva', 'Huila', 2.93, -75.28],
    ['Palmira', 'Valle del Cauca', 3.53, -76.3],
    ['Popayán', 'Cauca', 2.44, -76.61],
    ['Floridablanca', 'Santander', 7.06, -73.09],
    ['Buenaventura', 'Valle del Cauca', 3.88, -77.03],
    ['Armenia', 'Quindío', 4.53, -75.68],
    ['Sincelejo', 'Sucre', 9.3, -75.4],
    ['Itagüí', 'Antioquia', 6.17, -75.61],
    ['Tumaco', 'Nariño', 1.8, -78.78],
    ['Envigado', 'Antioquia', 6.17, -75.59],
    ['Dosquebradas', 'Risaralda', 4.84, -75.67],
    ['Riohacha', 'La Guajira', 11.54, -72.91],
    ['Tuluá', 'Valle del Cauca', 4.08, -76.2],
    ['Barrancabermeja', 'Santander', 7.07, -73.85],
    ['Yopal', 'Casanare', 5.34, -72.4],
    ['Piedecuesta', 'Santander', 6.99, -73.05],
    ['Tunja', 'Boyacá', 5.54, -73.36],
    ['Maicao', 'La Guajira', 11.38, -72.24],
    ['Florencia', 'Caquetá', 1.61, -75.61],
    ['Girón', 'Santander', 7.07, -73.17],
    ['Jamundí', 'Valle del Cauca', 3.26, -76.54],
    ['Fusagasugá', 'Cundinamarca', 4.34, -74.36],
    ['Facatativá', 'Cundinamarca', 4.81, -74.35],
    ['Mosquera', 'Cundinamarca', 4.71, -74.23],
    ['Chía', 'Cundinamarca', 4.86, -74.06],
    ['Zipaquirá', 'Cundinamarca', 5.02, -74.0],
    ['Rionegro', 'Antioquia', 6.15, -75.37],
    ['Magangué', 'Bolívar', 9.24, -74.75],
    ['Quibdó', 'Chocó', 5.69, -76.66],
    ['Cartago', 'Valle del Cauca', 4.75, -75.91],
    ['Sogamoso', 'Boyacá', 5.71, -72.93],
    ['Pitalito', 'Huila', 1.85, -76.05],
    ['Apartadó', 'Antioquia', 7.88, -76.63],
    ['Duitama', 'Boyacá', 5.83, -73.03],
    ['Ipiales', 'Nariño', 0.83, -77.64],
    ['Girardot', 'Cundinamarca', 4.3, -74.8],
    ['Ocaña', 'Norte de Santander', 8.24, -73.36],
    ['Aguachica', 'Cesar', 8.31, -73.62],
    ['Caucasia', 'Antioquia', 7.99, -75.19],
    ['Arauca', 'Arauca', 7.08, -70.76],
    ['Mocoa', 'Putumayo', 1.15, -76.65],
    ['San Andrés', 'San Andrés y Providencia', 12.58, -81.7],
    ['San José del Guaviare', 'Guaviare', 2.57, -72.64],
    ['Leticia', 'Amazonas', -4.21, -69.94],
    ['Inírida', 'Guainía', 3.87, -67.92],
    ['Mitú', 'Vaupés', 1.25, -70.23],
    ['Puerto Carreño', 'Vichada', 6.19, -67.49],
  ];

export const TOWNS: Town[] = CENTRES.map(([name, department, lat, lon]) => ({
  name,
  department,
  lat,
  lon,
}));

export const MIDDLE_OF_COLOMBIA: Coordinates = { lat: 4.6, lon: -74.1 };

/** The towns with a word that starts as typed, largest first. */
export function townsLike(typed: string): Town[] {
  const start = ` ${foldText(typed).trim()}`;
  return TOWNS.filter(({ name }) => ` ${foldText(name)}`.includes(start));
}

/** The same for `bogota` and `Bogotá D.C.`, and for `Cali` and `Cali, Valle`. */
export function bareCityName(written: string): string {
  return foldText(written)
    .replace(/,.*| d\.? ?c\.?\s*$/, '')
    .trim();
}

const TOWNS_BY_NAME = new Map(
  TOWNS.map(town => [bareCityName(town.name), town]),
);

export function townNamed(written: string): Town | undefined {
  return TOWNS_BY_NAME.get(bareCityName(written));
}

/** A workshop set up without GPS or a map stands at the centre of a town. */
export function townCentredAt(point: Coordinates): Town | undefined {
  return TOWNS.find(({ lat, lon }) => lat === point.lat && lon === point.lon);
}
