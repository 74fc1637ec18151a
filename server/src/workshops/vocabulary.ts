import {
  COMMON_SERVICES,
  TOWNS,
  type CommonService,
  type Town,
} from '@guaya/domain';
import { nameWords, startsOf, STREET_SPELLINGS } from './words';

// The words that the directory understands, whichever workshops are listed.

const SHORTEST_SERVICE_START = 4;

/** What owners call each service, or the trouble that it mends, in Spanish and English. */
const SERVICE_WORDS: Record<CommonService, string> = {
  oilChange:
    'aceite aceites lubricacion lubricante lubricantes lubricentro oil',
  maintenance:
    'mantenimiento sincronizacion sincronizada preventivo maintenance',
  brakes: 'freno frenos pastillas bandas brake brakes',
  tyres:
    'llanta llantas pinchazo pinchada pinchado despinchar despinche montallantas neumatico vulcanizadora tyre tyres tire tires puncture',
  driveKit: 'kit arrastre cadena chain sprockets',
  engine: 'motor motores rectificacion valvulas embrague clutch engine',
  electrical:
    'electricidad electrico electrica electricista bateria luces electrics electrical battery',
  fuelSystem:
    'inyeccion inyector inyectores carburacion carburador injection carburettor carburettors',
  suspension:
    'suspension suspensiones amortiguador amortiguadores barras shocks',
  inspectionPrep:
    'tecnomecanica tecnicomecanica rtm alistar alistamiento inspection',
  bodywork: 'latoneria pintura pintar carenaje bodywork paint',
  parts: 'repuesto repuestos accesorios spare parts',
  wash: 'lavado lavada lavadero lavar wash',
  roadside: 'desvare desvarar varado varada grua roadside',
};

const SERVICE_NAMES = COMMON_SERVICES.flatMap(service =>
  nameWords(SERVICE_WORDS[service]).map(word => ({ word, service })),
);

/** These tell no workshop from another: `taller piñón` must find Motos El Piñón. */
const FILLERS = new Set([
  ...nameWords('a al con de del el en la las los mi para por un una y'),
  ...nameWords('moto motos motocicleta motocicletas taller talleres mecanico'),
  ...nameWords('servicio cambio cambiar arreglo arreglar reparacion reparar'),
  ...nameWords('cerca barrio colombia dc d c'),
  ...nameWords(
    'and for in me near the change repair motorcycle workshop workshops',
  ),
  ...STREET_SPELLINGS,
]);

const TOWN_NAMES = TOWNS.map(town => ({ town, name: nameWords(town.name) }));

export const COMMON_WORDS = new Set([
  ...TOWN_NAMES.flatMap(({ name }) => name),
  ...SERVICE_NAMES.map(({ word }) => word),
  ...FILLERS,
]);

export function isFiller(word: string): boolean {
  return FILLERS.has(word);
}

/** The services that a word stands for, whole or half typed. */
export function servicesCalled(typed: string): CommonService[] {
  const mayBeHalfTyped =
    typed.length >= SHORTEST_SERVICE_START && !COMMON_WORDS.has(typed);
  return SERVICE_NAMES.filter(({ word }) =>
    mayBeHalfTyped ? word.startsWith(typed) : word === typed,
  ).map(({ service }) => service);
}

export interface TownMention {
  town: Town;
  /** Its words are those from `start` up to `end`, its department's included. */
  start: number;
  end: number;
}

/** The towns that some words name, largest first. */
export function townsIn(words: string[]): TownMention[] {
  return TOWN_NAMES.flatMap(({ town, name }) => {
    const start = words.findIndex((_, at) =>
      name.every((part, offset) => words[at + offset] === part),
    );
    if (start < 0) {
      return [];
    }
    const department = nameWords(town.department).flatMap(startsOf);
    let end = start + name.length;
    while (department.includes(words[end] ?? '')) {
      end++;
    }
    return { town, start, end };
  });
}
