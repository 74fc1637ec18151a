import { COMMON_SERVICES } from '@guaya/domain';
import type { Actor } from '../server/Actor';
import { DEMO_LOGINS, openAccount } from './logins';
import { inventName } from './people';
import type { SeededRandom } from './SeededRandom';

type Place = [
  name: string,
  address: string,
  city: string,
  lat: number,
  lon: number,
];

const MAIN_WORKSHOP: Place = [
  'Motos El Piñón',
  'Carrera 14 # 63-40',
  'Bogotá',
  4.6512,
  -74.0641,
];

const OTHER_WORKSHOPS: Place[] = [
  ['Taller La Biela', 'Calle 66 # 27-15', 'Bogotá', 4.6592, -74.0722],
  [
    'Servimotos Dos Tiempos',
    'Avenida Caracas # 17-52',
    'Bogotá',
    4.6075,
    -74.0772,
  ],
  [
    'Clínica de Motos El Carburador',
    'Calle 26 Sur # 40-18',
    'Bogotá',
    4.6041,
    -74.1187,
  ],
  ['Motocentro Los Cerros', 'Carrera 91 # 145-30', 'Bogotá', 4.7411, -74.0843],
  ['Motos La 70', 'Carrera 70 # 44-21', 'Medellín', 6.2518, -75.5886],
  ['El Parche del Pistón', 'Carrera 52 # 38-60', 'Medellín', 6.2401, -75.5744],
  ['Frenos y Guayas Belén', 'Calle 30 # 76-12', 'Medellín', 6.2316, -75.5967],
];

const WEEKDAY = [
  { from: '08:00', to: '12:30' },
  { from: '13:30', to: '18:00' },
];

const HOURS = {
  mon: WEEKDAY,
  tue: WEEKDAY,
  wed: WEEKDAY,
  thu: WEEKDAY,
  fri: WEEKDAY,
  sat: [{ from: '08:00', to: '14:00' }],
  sun: [],
};

export interface DemoWorkshop {
  id: string;
  admin: Actor;
}

async function openWorkshop(
  url: string,
  random: SeededRandom,
  email: string,
  [name, address, city, lat, lon]: Place,
): Promise<DemoWorkshop> {
  const phone = `310555${random.digits(4)}`;
  const admin = await openAccount(url, {
    role: 'admin',
    name: inventName(random),
    email,
    phone,
  });
  const services = COMMON_SERVICES.filter(
    (_, index) => index < 2 || random.chance(0.35),
  );
  const { id } = await admin.put<{ id: string }>('/workshop', {
    name,
    address,
    city,
    lat,
    lon,
    phone,
    services,
    prices: services.slice(0, 3).map((service, place) => ({
      service,
      price: 35_000 + place * 40_000 + (name.length % 5) * 3_000,
    })),
    hours: HOURS,
    listed: true,
  });
  return { id, admin };
}

/** Lists eight workshops, and returns the one that the test logins use. */
export async function addWorkshops(
  url: string,
  random: SeededRandom,
): Promise<DemoWorkshop> {
  for (const [index, place] of OTHER_WORKSHOPS.entries()) {
    await openWorkshop(url, random, `taller${index + 2}@example.com`, place);
  }
  return openWorkshop(url, random, DEMO_LOGINS.admin, MAIN_WORKSHOP);
}
