import { plateInText } from '../search/plateReading';
import {
  documentTypeOnCard,
  readRegistrationCard,
  type RegistrationCard,
} from './card';
import type { IdentityDocument } from './documents';

/** What the camera read: a plate alone, or a registration card. */
export interface PhotoReading {
  isCard: boolean;
  motorcycle: Partial<Omit<RegistrationCard, 'name' | 'nationalId'>>;
  /** Whom the card names. The rider is often someone else. */
  holder: (Pick<RegistrationCard, 'name'> & IdentityDocument) | null;
}

export type PhotoFault = 'nothingSeen' | 'cardBlurred';

export function readPhoto(text: string): PhotoReading | PhotoFault {
  const card = readRegistrationCard(text);
  if (!card) {
    const plate = plateInText(text);
    return plate
      ? { isCard: false, motorcycle: { plate }, holder: null }
      : 'nothingSeen';
  }
  const { name, nationalId, ...motorcycle } = card;
  const documentType = nationalId ? documentTypeOnCard(text) : null;
  const holder = name || nationalId ? { name, documentType, nationalId } : null;
  return holder || motorcycle.plate
    ? { isCard: true, motorcycle, holder }
    : 'cardBlurred';
}
