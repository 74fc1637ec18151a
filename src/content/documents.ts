import { TRAFFIC_CODE, type Guide } from './guide';

export const documentsGuide: Guide = {
  title: { es: 'Documentos y equipo', en: 'Documents and gear' },
  summary: {
    es: 'Lo que debes llevar para rodar',
    en: 'What you must carry to ride',
  },
  points: [
    {
      title: { es: 'Cinco documentos', en: 'Five documents' },
      body: {
        es: 'Te pueden pedir tu documento de identidad, la licencia de conducción, la licencia de tránsito (tarjeta de propiedad), el SOAT y el certificado de la tecnomecánica.',
        en: 'You may be asked for your ID, your driving licence, the registration card (licencia de tránsito), the SOAT insurance and the inspection certificate.',
      },
      source: { law: TRAFFIC_CODE, articles: ['17', '34'] },
    },
    {
      title: {
        es: 'La consulta en línea vale',
        en: 'An online look-up counts',
      },
      body: {
        es: 'Si esos documentos aparecen en el sistema oficial de tránsito, el agente debe darlos por presentados y no puede exigirlos en físico. La licencia de conducción digital vale igual que la física.',
        en: 'If those documents show in the official traffic system, the officer must count them as carried and cannot demand them on paper. A digital driving licence is as valid as the card.',
      },
      source: { law: TRAFFIC_CODE, articles: ['17'] },
    },
    {
      title: { es: 'SOAT vigente', en: 'A current SOAT' },
      body: {
        es: 'Es obligatorio para circular. Conducir sin él da multa, y además inmovilizan la moto.',
        en: 'It is compulsory on the road. Riding without it brings a fine, and the motorcycle is impounded too.',
      },
      source: { law: TRAFFIC_CODE, articles: ['42', '131 D.2'] },
    },
    {
      title: { es: 'Tecnomecánica', en: 'The inspection' },
      body: {
        es: 'La primera de una moto se hace al cumplir dos años de matriculada, y después cada año. No hacerla a tiempo da multa e inmovilización.',
        en: "A motorcycle's first falls two years after it was registered, and then one every year. Missing it brings a fine and impounding.",
      },
      source: { law: TRAFFIC_CODE, articles: ['51', '52', '131 C.35'] },
    },
    {
      title: { es: 'Casco para los dos', en: 'Helmets for both' },
      body: {
        es: 'Conductor y acompañante deben llevar casco siempre; sin él inmovilizan la moto. No te pueden exigir que el casco lleve el número de la placa.',
        en: 'Rider and passenger must always wear a helmet, or the motorcycle is impounded. Nobody can require the plate number on the helmet.',
      },
      source: { law: TRAFFIC_CODE, articles: ['94', '96'] },
    },
    {
      title: { es: 'Reflectivo y luces', en: 'Reflective wear and lights' },
      body: {
        es: 'Los dos deben usar chaleco o chaqueta reflectiva de 6 p. m. a 6 a. m., y siempre que haya poca visibilidad. Las luces delantera y trasera van encendidas a toda hora.',
        en: 'Both must wear a reflective vest or jacket from 6 p.m. to 6 a.m., and whenever visibility is poor. Front and rear lights stay on at all hours.',
      },
      source: { law: TRAFFIC_CODE, articles: ['94', '96'] },
    },
    {
      title: {
        es: 'Pregunta por las normas locales',
        en: 'Ask about local rules',
      },
      body: {
        es: 'Antes de ir a otra ciudad, averigua si tiene pico y placa para motos o restricción de parrillero.',
        en: 'Before riding to another city, find out whether it restricts motorcycles by plate number (pico y placa) or bans passengers.',
      },
    },
  ],
};
