import { documentsGuide } from './documents';
import { rightsGuide } from './rights';
import { ticketsGuide } from './tickets';

export const RULE_GUIDES = {
  documents: documentsGuide,
  tickets: ticketsGuide,
  rights: rightsGuide,
};
export type RuleTopic = keyof typeof RULE_GUIDES;
