import type { Customer, DocumentType } from './records';

const NIT_WEIGHTS = [3, 7, 13, 17, 19, 23, 29, 37, 41, 43];
const NIT_AS_PRINTED = /^(\d{1,9}|[1-7]\d{9})(?:-(\d))?$/;
// A company's NIT has nine digits and a person's up to ten, so one digit more
// than that is the check digit, even without its hyphen.
const NIT_RUN_TOGETHER = /^([89]\d{8}|1\d{9})(\d)$/;
const TYPE_BEFORE_NUMBER = /^(CC|CE|TI|PPT|NIT)(?=\d)/;

// A Colombian keeps one number from their TI to their cédula, and it is their NIT too.
const NUMBERING: Record<DocumentType, DocumentType> = {
  CC: 'CC',
  TI: 'CC',
  NIT: 'CC',
  CE: 'CE',
  PPT: 'PPT',
  passport: 'passport',
};

export type IdentityDocument = Pick<Customer, 'documentType' | 'nationalId'>;

interface NumberReading {
  /** As it is stored and compared. */
  nationalId: string;
  error?: 'documentInvalid' | 'nitInvalid' | 'nitCheckDigitWrong';
}

function nitCheckDigit(nit: string): string {
  const fromTheRight = [...nit].reverse();
  const sum = NIT_WEIGHTS.reduce(
    (total, weight, place) => total + weight * Number(fromTheRight[place] ?? 0),
    0,
  );
  const remainder = sum % 11;
  return String(remainder < 2 ? remainder : 11 - remainder);
}

function readNit(bare: string): NumberReading {
  const [, nationalId, checkDigit] =
    NIT_AS_PRINTED.exec(bare) ?? NIT_RUN_TOGETHER.exec(bare) ?? [];
  if (!nationalId) {
    return { nationalId: bare, error: 'nitInvalid' };
  }
  return !checkDigit || checkDigit === nitCheckDigit(nationalId)
    ? { nationalId }
    : { nationalId, error: 'nitCheckDigitWrong' };
}

function readOtherNumber(bare: string): NumberReading {
  const nationalId = bare.replace(/-/g, '');
  return /^[A-Z\d]+$/.test(nationalId)
    ? { nationalId }
    : { nationalId, error: 'documentInvalid' };
}

/**
 * Reads a document as people type it: `CC 1.020.304.050`, `800.197.268-4`. A
 * number without a type is a cédula or a NIT, and a type alone is dropped.
 */
export function readDocument(
  written: IdentityDocument,
): IdentityDocument & Pick<NumberReading, 'error'> {
  if (!written.nationalId) {
    return { documentType: null, nationalId: null };
  }
  const text = written.nationalId.replace(/[\s.,'’]/g, '').toUpperCase();
  // A passport's own letters may spell a type.
  const typeInText =
    written.documentType === 'passport'
      ? undefined
      : (TYPE_BEFORE_NUMBER.exec(text)?.[0] as DocumentType | undefined);
  const bare = text.slice(typeInText?.length);
  const documentType =
    typeInText ?? written.documentType ?? (/\d-\d$/.test(bare) ? 'NIT' : 'CC');
  const read = documentType === 'NIT' ? readNit : readOtherNumber;
  return { documentType, ...read(bare) };
}

/** The number as its document prints it, which `readDocument` reads back. */
export function formatNationalId({
  documentType,
  nationalId,
}: IdentityDocument): string {
  const number = nationalId ?? '';
  const grouped = number.replace(/\B(?=(\d{3})+$)/g, '.');
  if (documentType === 'NIT') {
    return `${grouped}-${nitCheckDigit(number)}`;
  }
  return documentType === 'CC' || documentType === 'TI' ? grouped : number;
}

/**
 * Equal for two documents of one person, and null without a number.
 * Foreigners' documents are numbered apart, so a CE may repeat someone's CC.
 */
export function documentKey({
  documentType,
  nationalId,
}: IdentityDocument): string | null {
  return nationalId ? `${NUMBERING[documentType ?? 'CC']} ${nationalId}` : null;
}

export function isSameDocument(
  one: IdentityDocument,
  other: IdentityDocument,
): boolean {
  return (
    one.nationalId !== null &&
    one.nationalId === other.nationalId &&
    documentKey(one) === documentKey(other)
  );
}
