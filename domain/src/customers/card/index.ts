import type { DocumentType } from '../records';
import { isCard, isSharp, linesOf } from './cardText';
import { colorOnCard } from './color';
import { brandOnCard, lineOnCard, yearOnCard } from './make';
import { documentOnCard, nameOnCard } from './owner';
import { plateOnCard } from './plate';

/** What a licencia de tránsito says. A value that is not sure is null. */
export interface RegistrationCard {
  plate: string | null;
  brand: string | null;
  model: string | null;
  year: number | null;
  color: string | null;
  name: string | null;
  nationalId: string | null;
}

/**
 * Reads the text of a photo, or answers null if it shows no such card.
 * Recognition keeps no order, so a value is told by its shape and not by its label.
 */
export function readRegistrationCard(text: string): RegistrationCard | null {
  const lines = linesOf(text);
  if (!isCard(lines)) {
    return null;
  }
  const isLegible = isSharp(lines);
  const brand = brandOnCard(lines, isLegible);
  // A brand that is not known cannot be told from the line beside it.
  const model = brand && lineOnCard(lines, brand, isLegible);
  const besidesTheLine = lines.filter(
    line => line.join(' ') !== model?.toUpperCase(),
  );

  return {
    plate: isLegible ? plateOnCard(lines) : null,
    brand,
    model,
    year: yearOnCard(lines),
    color: colorOnCard(lines, isLegible),
    name: isLegible ? nameOnCard(besidesTheLine) : null,
    nationalId: (isLegible && documentOnCard(lines)?.nationalId) || null,
  };
}

/** The kind of document that the card's `nationalId` is the number of. */
export function documentTypeOnCard(text: string): DocumentType | null {
  return documentOnCard(linesOf(text))?.documentType ?? null;
}
