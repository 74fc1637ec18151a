import type { Day } from '@guaya/domain';
import type { Language } from '@i18n/languages';

/** Both languages sit together, so that each point cites its source once. */
type Bilingual = Record<Language, string>;

interface Law {
  name: string;
  /** The last amendment in the text that the guides were checked against. */
  textDate: Day;
}

export interface GuidePoint {
  title: Bilingual;
  body: Bilingual;
  /** A point without one is practical advice, and is shown as such. */
  source?: { law: Law; articles: string[] };
}

export interface Guide {
  title: Bilingual;
  summary: Bilingual;
  points: GuidePoint[];
}

export const TRAFFIC_CODE: Law = {
  name: 'Ley 769 de 2002',
  textDate: '2025-07-15',
};

export const PENAL_CODE: Law = {
  name: 'Ley 599 de 2000',
  textDate: '2026-07-30',
};

export const FINANCIAL_STATUTE: Law = {
  name: 'Decreto 663 de 1993',
  textDate: '2026-02-23',
};
