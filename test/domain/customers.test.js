import {
  fieldCodesOf,
  formatNationalId,
  isSameDocument,
  mergedCustomer,
  newCustomerSchema,
  readBrandAndLine,
  readDocument,
  suggestBrands,
  suggestLines,
} from '@guaya/domain';
import fc from 'fast-check';

const LUZ = { name: 'Luz Peña', phone: '310 555 0142', consent: true };
const NKD = { plate: 'ABC12D', brand: 'AKT', model: 'NKD 125' };

const faultsOf = fields =>
  fieldCodesOf(newCustomerSchema.safeParse({ ...LUZ, ...fields }).error);

describe('a document', () => {
  test.each([
    ['CC', '1.020.304.050', '1020304050'],
    ['CC', "79'456.123", '79456123'],
    ['CC', 'C.C. 1.020.304.050', '1020304050'],
    ['passport', 'CC79456123', 'CC79456123'],
    ['CE', '004 512', '004512'],
    ['passport', 'av-123456', 'AV123456'],
    ['NIT', '800.197.268-4', '800197268'],
    ['NIT', '8001972684', '800197268'],
    ['NIT', '800197268', '800197268'],
  ])('of type %s typed as %s is held as %s', (documentType, typed, held) => {
    expect(readDocument({ documentType, nationalId: typed })).toEqual({
      documentType,
      nationalId: held,
    });
  });

  test.each([
    ['1020304050', 'CC'],
    ['ce 456789', 'CE'],
    ['800.197.268 - 4', 'NIT'],
  ])('typed as %s with no type is a %s', (nationalId, documentType) => {
    expect(readDocument({ documentType: null, nationalId })).toMatchObject({
      documentType,
    });
  });

  test.each([
    ['NIT', '800.197.268-5', 'nitCheckDigitWrong'],
    ['NIT', '800A', 'nitInvalid'],
    ['NIT', '90012345678', 'nitInvalid'],
    ['CC', '10/20', 'documentInvalid'],
    ['CC', '...', 'documentInvalid'],
  ])('of type %s typed as %s is refused', (documentType, nationalId, code) => {
    expect(faultsOf({ documentType, nationalId })).toEqual({
      nationalId: code,
    });
  });

  test('is marked while other fields are still missing', () => {
    expect(faultsOf({ name: '', nationalId: '800.197.268-5' })).toEqual({
      name: 'required',
      nationalId: 'nitCheckDigitWrong',
    });
  });

  test.each([
    ['TI', true],
    ['NIT', true],
    ['CE', false],
    ['PPT', false],
    ['passport', false],
  ])(
    'of type %s with the number of a CC is that person’s: %s',
    (documentType, isSame) => {
      const cedula = { documentType: 'CC', nationalId: '1020304050' };

      expect(isSameDocument(cedula, { ...cedula, documentType })).toBe(isSame);
    },
  );

  test('that is missing is not the same as another missing one', () => {
    const none = { documentType: null, nationalId: null };

    expect(isSameDocument(none, none)).toBe(false);
  });

  test('loses its type when it has no number', () => {
    const customer = newCustomerSchema.parse({ ...LUZ, documentType: 'CE' });
    expect(customer.documentType).toBeNull();
  });

  test('reads back the same from how it is printed', () => {
    const documents = fc.record({
      documentType: fc.constantFrom('CC', 'CE', 'TI', 'NIT'),
      nationalId: fc.integer({ min: 1_000, max: 2_100_000_000 }).map(String),
    });
    fc.assert(
      fc.property(documents, document => {
        const nationalId = formatNationalId(document);
        expect(readDocument({ ...document, nationalId })).toEqual(document);
      }),
      { seed: 3 },
    );
  });
});

describe('a registration', () => {
  test('needs the customer’s consent', () => {
    expect(faultsOf({ consent: false })).toEqual({ consent: 'consentMissing' });
  });

  test('needs a phone or a plate', () => {
    expect(faultsOf({ phone: '' })).toEqual({ phone: 'phoneOrPlateMissing' });
  });

  test('says all that is missing at once', () => {
    expect(faultsOf({ name: '', phone: '', consent: false })).toEqual({
      name: 'required',
      phone: 'phoneOrPlateMissing',
      consent: 'consentMissing',
    });
  });

  test('holds each phone once, the first as the main one', () => {
    const otherPhones = ['311 555 0143', '604 444 1234', '3115550143'];

    expect(
      newCustomerSchema.parse({ ...LUZ, phone: '', otherPhones }),
    ).toMatchObject({ phone: '+573115550143', otherPhones: ['+576044441234'] });
  });

  test('marks the second of two equal plates', () => {
    const motorcycles = [NKD, { ...NKD, plate: 'abc-12d' }];
    expect(faultsOf({ motorcycles })).toEqual({
      'motorcycles.1.plate': 'plateRepeated',
    });
  });

  test('that the form has read is read the same by the server', () => {
    const sent = newCustomerSchema.parse({
      ...LUZ,
      nationalId: '800.197.268-4',
      motorcycles: [{ ...NKD, currentKm: '12.600', year: '' }],
    });
    expect(newCustomerSchema.parse(sent)).toEqual(sent);
  });
});

describe('merging', () => {
  const record = fields => ({
    phone: null,
    otherPhones: [],
    documentType: null,
    nationalId: null,
    email: null,
    notes: null,
    lastVisitAt: null,
    appointmentTimes: [],
    motorcycles: [],
    ...fields,
  });
  const merge = (kept, duplicate) =>
    mergedCustomer(record(kept), record(duplicate));

  test('prefers what the kept record says', () => {
    const { email } = merge({ email: 'a@x.co' }, { email: 'b@x.co' });
    expect(email).toBe('a@x.co');
  });

  test('takes a missing document together with its type', () => {
    const document = { documentType: 'CE', nationalId: '4512' };
    expect(merge({}, document)).toMatchObject(document);
  });

  test('keeps both notes', () => {
    const { notes } = merge({ notes: 'Paga con Nequi' }, { notes: 'Madruga' });
    expect(notes).toBe('Paga con Nequi\nMadruga');
  });

  test('keeps a second e-mail, address and document in the notes', () => {
    const { notes } = merge(
      {
        email: 'a@x.co',
        address: 'Calle 1',
        documentType: 'CC',
        nationalId: '43555111',
      },
      {
        email: 'b@x.co',
        address: 'Calle 2',
        documentType: 'CE',
        nationalId: '4512',
      },
    );

    expect(notes).toBe('b@x.co\nCalle 2\nCE 4512');
  });

  test('repeats no note that the kept record has', () => {
    const { notes } = merge(
      { notes: 'Paga con Nequi\nMadruga' },
      { notes: 'Madruga' },
    );

    expect(notes).toBe('Paga con Nequi\nMadruga');
  });

  test('keeps an eleventh phone in the notes', () => {
    const [phone, ...otherPhones] = Array.from(
      { length: 10 },
      (_, last) => `+57310555014${last}`,
    );

    expect(
      merge({ phone, otherPhones }, { phone: '+573005550111' }),
    ).toMatchObject({ otherPhones, notes: '300 555 0111' });
  });

  test('keeps the later visit', () => {
    const later = { lastVisitAt: '2027-01-05T15:00:00.000Z' };
    const earlier = { lastVisitAt: '2026-12-05T15:00:00.000Z' };
    expect(merge(earlier, later)).toMatchObject(later);
  });
});

describe('suggestions', () => {
  test('put brands that start with what is typed first', () => {
    expect(suggestBrands('kt')).toEqual(['KTM', 'AKT']);
  });

  test('find a line however it is spaced or cased', () => {
    expect(suggestLines('bajaj', 'ns200')).toEqual(['Pulsar NS 200']);
  });

  test('end once one is taken', () => {
    expect(suggestBrands('Yamaha')).toEqual([]);
  });

  test('hold no lines for a brand that is not known', () => {
    expect(suggestLines('Benelli', '')).toEqual([]);
  });
});

describe('a motorcycle in free text', () => {
  test.each([
    ['Yamaha FZ 2.0', 'Yamaha', 'FZ 2.0'],
    ['boxer ct100', 'Bajaj', 'Boxer CT 100'],
    ['PULSAR 180 GT', 'Bajaj', 'Pulsar 180 GT'],
    ['nkd', 'AKT', 'NKD'],
    ['nmax - yamaha', 'Yamaha', 'NMAX'],
    ['royal enfield hunter 350', 'Royal Enfield', 'Hunter 350'],
    ['HONDA', 'Honda', null],
    ['zontes 310r', null, 'Zontes 310R'],
    [' - ', null, null],
  ])('%s is a %s %s', (text, brand, model) => {
    expect(readBrandAndLine(text)).toEqual({ brand, model });
  });
});
