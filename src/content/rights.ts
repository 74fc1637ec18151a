import { TRAFFIC_CODE, type Guide } from './guide';

export const rightsGuide: Guide = {
  title: { es: 'Tus derechos', en: 'Your rights' },
  summary: {
    es: 'Retenes, grúas y audiencias',
    en: 'Checkpoints, towing and hearings',
  },
  points: [
    {
      title: {
        es: 'Saber quién te hace el comparendo',
        en: 'To know who tickets you',
      },
      body: {
        es: 'El informe debe llevar el nombre y el número de placa del agente.',
        en: "The report must carry the officer's name and badge number.",
      },
      source: { law: TRAFFIC_CODE, articles: ['129'] },
    },
    {
      title: { es: 'Defenderte', en: 'To defend yourself' },
      body: {
        es: 'Puedes ir a la audiencia por tu cuenta o nombrar un abogado, y pedir pruebas. Los recursos que procedan se presentan y se sustentan en la misma audiencia.',
        en: 'You may attend the hearing yourself or name a lawyer, and ask for evidence. Any appeal open to you is lodged and argued at that same hearing.',
      },
      source: { law: TRAFFIC_CODE, articles: ['135', '138', '142'] },
    },
    {
      title: {
        es: 'Corregir la falta en el sitio',
        en: 'To fix the fault on the spot',
      },
      body: {
        es: 'Si la causa de la inmovilización se puede corregir donde te pararon, la moto no va a los patios.',
        en: 'If the cause for impounding can be put right where you were stopped, the motorcycle is not taken to the pound.',
      },
      source: { law: TRAFFIC_CODE, articles: ['125'] },
    },
    {
      title: {
        es: 'Sin grúa si estás presente',
        en: 'No towing if you are there',
      },
      body: {
        es: 'Si la moto está mal parqueada y estás ahí o llegas, te hacen el comparendo y te ordenan moverla, pero no la llevan a los patios.',
        en: 'If the motorcycle is badly parked and you are there or arrive, you get the ticket and an order to move it, but it is not taken to the pound.',
      },
      source: { law: TRAFFIC_CODE, articles: ['127'] },
    },
    {
      title: {
        es: 'Inventario en los patios',
        en: 'An inventory at the pound',
      },
      body: {
        es: 'Al entrar y al salir deben anotar lo que trae la moto y su estado exterior. El parqueadero responde por lo que falte o se dañe. El tiempo de parqueo lo paga el propietario.',
        en: 'On the way in and out they must list what the motorcycle carries and its outward condition. The pound answers for anything lost or damaged. The owner pays for the stay.',
      },
      source: { law: TRAFFIC_CODE, articles: ['125'] },
    },
    {
      title: {
        es: 'Prueba de alcohol, con garantías',
        en: 'An alcohol test, with safeguards',
      },
      body: {
        es: 'Pueden pedírsela a cualquier conductor. Si te la piden con todas las garantías y te niegas o huyes, te cancelan la licencia, te multan e inmovilizan la moto.',
        en: 'Any rider can be asked to take one. If you are asked with every safeguard and you refuse or flee, your licence is cancelled, you are fined and the motorcycle is impounded.',
      },
      source: { law: TRAFFIC_CODE, articles: ['150', '152'] },
    },
  ],
};
