import type { AdvisorModel } from '../../server/src/advisor/model';

export const CANNED_ADVICE =
  'Revisa el nivel de aceite, la tensión de la cadena y la presión de las llantas. Si la falla sigue, llévala al taller.';

export const cannedAdvisor: AdvisorModel = {
  answer: async () => CANNED_ADVICE,
};
