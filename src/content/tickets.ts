import { TRAFFIC_CODE, type Guide } from './guide';

export const ticketsGuide: Guide = {
  title: { es: 'Comparendos', en: 'Traffic tickets' },
  summary: {
    es: 'Plazos, descuentos y fotomultas',
    en: 'Deadlines, discounts and camera tickets',
  },
  points: [
    {
      title: { es: 'Es una citación', en: 'It is a summons' },
      body: {
        es: 'El comparendo te ordena presentarte ante la autoridad de tránsito dentro de los cinco días hábiles siguientes. Deben entregarte una copia. Si no lo firmas, firma un testigo por ti.',
        en: 'A ticket (comparendo) orders you to appear before the traffic authority within the next five business days. You must be given a copy. If you do not sign it, a witness signs for you.',
      },
      source: { law: TRAFFIC_CODE, articles: ['2', '135'] },
    },
    {
      title: {
        es: 'Si aceptas la falta, hay descuento',
        en: 'If you accept it, there is a discount',
      },
      body: {
        es: 'Haciendo un curso de normas de tránsito, te rebajan el 50 % si pagas dentro de los cinco días siguientes al comparendo, o el 25 % dentro de los veinte. Después pagas todo, con intereses.',
        en: 'If you take a course on traffic rules, you get 50% off by paying within five days of the ticket, or 25% off within twenty. After that you pay it all, with interest.',
      },
      source: { law: TRAFFIC_CODE, articles: ['136'] },
    },
    {
      title: { es: 'Si no estás de acuerdo', en: 'If you disagree' },
      body: {
        es: 'Preséntate dentro de los cinco días hábiles para defenderte en audiencia pública. Si no vas, el proceso sigue sin ti. Si te declaran responsable, pagas la multa completa.',
        en: 'Appear within the five business days to defend yourself at a public hearing. If you stay away, the case goes on without you. If you are found liable, you pay the whole fine.',
      },
      source: { law: TRAFFIC_CODE, articles: ['136'] },
    },
    {
      title: { es: 'Fotomultas', en: 'Camera tickets' },
      body: {
        es: 'Llegan con la prueba a la dirección registrada del último propietario. Si se demuestra que no te notificaron, o lo hicieron mal, los plazos del descuento corren desde la notificación.',
        en: "They go, with the evidence, to the last owner's registered address. If it is shown that you were not notified, or not properly, the time for the discount runs from the notification.",
      },
      source: { law: TRAFFIC_CODE, articles: ['136', '137'] },
    },
    {
      title: {
        es: 'Mantén tu dirección al día',
        en: 'Keep your address up to date',
      },
      body: {
        es: 'Revisa tus datos en el RUNT, y haz el traspaso cuando vendas la moto. Confirma cada fecha límite con el organismo de tránsito.',
        en: 'Check your details in the RUNT registry, and register the transfer when you sell the motorcycle. Confirm each deadline with the traffic office.',
      },
    },
    {
      title: { es: 'No duran para siempre', en: 'They do not last for ever' },
      body: {
        es: 'La autoridad tiene un año desde el hecho para decidir la sanción. La sanción prescribe a los tres años del hecho, pero ese plazo se interrumpe si te notifican un mandamiento de pago.',
        en: 'The authority has one year from the event to decide on a sanction. The sanction lapses three years after the event, but that period is interrupted if you are served a payment order.',
      },
      source: { law: TRAFFIC_CODE, articles: ['159', '161'] },
    },
  ],
};
