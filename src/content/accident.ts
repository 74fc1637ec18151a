import {
  FINANCIAL_STATUTE,
  PENAL_CODE,
  TRAFFIC_CODE,
  type GuidePoint,
} from './guide';

export const firstAccidentStep: GuidePoint = {
  title: { es: 'Ponte a salvo', en: 'Get to safety' },
  body: {
    es: 'Sal del paso de los vehículos, apaga el motor si puedes y avisa a los que vienen. Que nadie fume cerca.',
    en: 'Get out of the traffic, switch off the engine if you can, and warn those approaching. Let nobody smoke nearby.',
  },
};

export const injurySteps: GuidePoint[] = [
  {
    title: { es: 'Llama al 123', en: 'Call 123 now' },
    body: {
      es: 'Di dónde estás, cuántos heridos hay, y si responden y respiran. Sigue sus instrucciones y no cuelgues primero.',
      en: 'Say where you are, how many are hurt, and whether they respond and breathe. Follow their instructions and let them hang up first.',
    },
  },
  {
    title: { es: 'No muevas a los heridos', en: 'Do not move the injured' },
    body: {
      es: 'Solo muévelos ante un peligro inminente, como fuego. Déjales el casco puesto, salvo que el 123 te indique otra cosa, y no les des de beber.',
      en: 'Move them only from imminent danger, such as fire. Leave their helmet on unless 123 tells you otherwise, and give them nothing to drink.',
    },
  },
  {
    title: { es: 'Quédate y ayuda', en: 'Stay and help' },
    body: {
      es: 'No auxiliar, sin justa causa, a alguien en grave peligro es un delito. Para quien causó el accidente, irse del lugar sin justa causa aumenta la pena.',
      en: 'Failing, without just cause, to help someone in grave danger is a crime. For whoever caused the accident, leaving without just cause raises the penalty.',
    },
    source: { law: PENAL_CODE, articles: ['110', '121', '131'] },
  },
  {
    title: {
      es: 'Deja los vehículos donde quedaron',
      en: 'Leave the vehicles where they are',
    },
    body: {
      es: 'Espera a los agentes. Mientras tanto, si es seguro, toma fotos y anota placas y teléfonos de testigos.',
      en: "Wait for the officers. Meanwhile, if it is safe, take photos and note plates and witnesses' phone numbers.",
    },
  },
  {
    title: {
      es: 'Pide tu copia del informe',
      en: 'Ask for your copy of the report',
    },
    body: {
      es: 'El agente hace un informe con croquis y debe darte copia de inmediato. También debe enviar a los conductores a la prueba de embriaguez.',
      en: 'The officer writes a report with a sketch and must give you a copy at once. They must also send the drivers for an alcohol test.',
    },
    source: { law: TRAFFIC_CODE, articles: ['149'] },
  },
  {
    title: { es: 'Deben atenderte', en: 'You must be treated' },
    body: {
      es: 'Clínicas y hospitales, públicos o privados, están obligados a atender a los heridos de un accidente de tránsito. La atención cubre también a las víctimas de un vehículo sin SOAT o no identificado.',
      en: 'Clinics and hospitals, public or private, must treat those hurt in a traffic accident. Care extends to the victims of a vehicle that has no SOAT or is not identified.',
    },
    source: { law: FINANCIAL_STATUTE, articles: ['192', '195'] },
  },
];

export const damageOnlySteps: GuidePoint[] = [
  {
    title: { es: 'Toma fotos y video', en: 'Take photos and video' },
    body: {
      es: 'Antes de mover nada, registra la posición de los vehículos, las placas, los daños y las señales. Guarda los archivos originales.',
      en: 'Before anything is moved, record where the vehicles stand, the plates, the damage and the road signs. Keep the original files.',
    },
  },
  {
    title: {
      es: 'Retira los vehículos de inmediato',
      en: 'Move the vehicles at once',
    },
    body: {
      es: 'Las pruebas que recojan reemplazan el informe de tránsito. A quien se niegue a despejar la vía le retiran el vehículo y le hacen comparendo; si el vehículo no puede moverse, no hay comparendo por eso.',
      en: 'The evidence you gather replaces the police report. Whoever refuses to clear the road is towed and ticketed; a vehicle that cannot move gets no ticket for that.',
    },
    source: { law: TRAFFIC_CODE, articles: ['143', '144A'] },
  },
  {
    title: { es: 'Si alguien parece ebrio', en: 'If someone seems drunk' },
    body: {
      es: 'Puedes negarte a mover los vehículos hasta que hagan las pruebas de embriaguez.',
      en: 'You may refuse to move the vehicles until the alcohol tests are done.',
    },
    source: { law: TRAFFIC_CODE, articles: ['144A'] },
  },
  {
    title: { es: 'Intercambien datos', en: 'Exchange details' },
    body: {
      es: 'Anota nombre, cédula, teléfono, placa y aseguradora, y avisa a la tuya si tienes. Llama al 123 si hay un derrame, un ebrio o un vehículo que no se mueve.',
      en: 'Note the name, ID, phone, plate and insurer, and tell your own if you have one. Call 123 if there is a spill, a drunk driver or a vehicle that cannot move.',
    },
  },
  {
    title: {
      es: 'El SOAT no paga los arreglos',
      en: 'The SOAT does not pay for repairs',
    },
    body: {
      es: 'Es un seguro de daños corporales: cubre a las personas, no a los vehículos.',
      en: 'It insures against bodily harm: it covers people, not vehicles.',
    },
    source: { law: FINANCIAL_STATUTE, articles: ['192'] },
  },
  {
    title: { es: 'Vayan a conciliar', en: 'Go to conciliation' },
    body: {
      es: 'Acudan a un centro de conciliación autorizado; no hace falta informe ni agente. Si no hay acuerdo, cualquiera puede acudir a la justicia.',
      en: 'Go to an authorised conciliation centre; no report or officer is needed. If you cannot agree, either side may go to court.',
    },
    source: { law: TRAFFIC_CODE, articles: ['143'] },
  },
];
