import {
  CUSTOMER_SHEET,
  customerRowSchema,
  guessLayout,
  phonesOf,
  readCustomerSheet,
} from '@guaya/domain';
import fc from 'fast-check';
import { readCustomersIn, sheetOf } from '../support/spreadsheets';

const read = (...lines) => readCustomersIn([sheetOf(...lines)]);
const rowOf = (...lines) => read(...lines).rows[0];
const rowWith = (heading, cell) =>
  rowOf(`Nombre;Placa;${heading}`, `Luz;KDT40F;${cell}`);

describe('a name', () => {
  test.each([
    ['Nombres;Apellidos', 'Juan Carlos;Gómez Gómez'],
    ['Apellidos;Nombres', 'Gómez Gómez;Juan Carlos'],
    ['First Name;Middle Name;Last Name', 'Juan;Carlos;Gómez Gómez'],
    [
      'Name;Given Name;Additional Name;Family Name',
      'Juan Carlos Gómez Gómez;Juan;Carlos;Gómez Gómez',
    ],
    [
      'Primer apellido;Segundo apellido;Primer nombre;Otros nombres',
      'Gómez;Gómez;Juan;Carlos',
    ],
    ['nombre1;nombre2;apellido1;apellido2', 'Juan;Carlos;Gómez;Gómez'],
    ['Nombre del mecánico;Cliente', 'Wilmer;Juan Carlos Gómez Gómez'],
  ])('under %s is one name', (headings, cells) => {
    expect(rowOf(`${headings};Celular`, `${cells};3105550142`).name).toBe(
      'Juan Carlos Gómez Gómez',
    );
  });

  test('is the company’s where the contact has none', () => {
    expect(
      read(
        'First Name;Organization Name;Phone',
        'Luz;Éxito;3005550111',
        ';Domicilios Ya;3105550142',
      ).rows,
    ).toMatchObject([{ name: 'Luz' }, { name: 'Domicilios Ya' }]);
  });

  test.each([
    ['Juan NKD kdt40f', 'Juan NKD', 'KDT40F'],
    ['KDT-40F - Juan', 'Juan', 'KDT40F'],
    ['Juan (KDT 40F) cliente', 'Juan cliente', 'KDT40F'],
    ['Juan NKD 125', 'Juan NKD 125', null],
    ['Juan cra 45a', 'Juan cra 45a', null],
  ])(
    '“%s” with no plate column is %s, with the plate %s',
    (text, name, plate) => {
      expect(rowOf('Nombre;Celular', `${text};3105550142`)).toMatchObject({
        name,
        plate,
      });
    },
  );
});

describe('phones', () => {
  test.each([
    ['3105550142 / 3115550143', ['+573105550142', '+573115550143']],
    ['310 555 0142 - 604 444 1234', ['+573105550142', '+576044441234']],
    ['+57 310 555 0142 ::: 3115550143', ['+573105550142', '+573115550143']],
    ['310 555 01 42 311 555 01 43', ['+573105550142', '+573115550143']],
    ['3105550142 y 3115550143', ['+573105550142', '+573115550143']],
    ['310-555-0142', ['+573105550142']],
    ['3105550142.0', ['+573105550142']],
    ['3.105550142E+09', ['+573105550142']],
    ['03 310 555 0142', ['+573105550142']],
    ['(4) 444 1234', ['+576044441234']],
    ['+57 1 745 1234', ['+576017451234']],
    ['N/A', []],
    ['no tiene', []],
    ['-', []],
    ['0', []],
  ])('“%s” are %j, with nothing left over', (text, phones) => {
    const row = rowWith('Teléfono', text);

    expect([phonesOf(row), row.notes]).toEqual([phones, null]);
  });

  test('come from Google Contacts’ value columns, not its labels', () => {
    expect(
      rowOf(
        'First Name;Phone 1 - Label;Phone 1 - Value;Phone 2 - Label;Phone 2 - Value',
        'Luz;Mobile;3105550142;Work;6044441234',
      ),
    ).toMatchObject({
      phone: '+573105550142',
      otherPhones: ['+576044441234'],
      notes: null,
    });
  });

  test('of another country are not taken for Colombian ones', () => {
    expect(rowWith('Teléfono', '+1 305 555 0142').phone).toBeNull();
  });

  test.each(['444 1234 - 310 555 0142', '3105550142 (la esposa)'])(
    'keep the rest of “%s” in the notes',
    text => {
      expect(rowWith('Teléfono', text)).toMatchObject({
        phone: '+573105550142',
        notes: `Teléfono: ${text}`,
      });
    },
  );

  test('that Excel cut are left empty, and the row says so', () => {
    expect(
      read('Nombre;Placa;Celular', 'Luz;KDT40F;3,10555E+09'),
    ).toMatchObject({
      rows: [{ phone: null }],
      warnings: [{ field: 'phone', cause: 'shortenedByExcel' }],
    });
  });
});

test('a second e-mail is kept in the notes', () => {
  expect(
    rowWith(
      'E-mail 1 - Value;E-mail 2 - Value',
      'luz@example.com;taller@example.com',
    ),
  ).toMatchObject({
    email: 'luz@example.com',
    notes: 'E-mail 2 - Value: taller@example.com',
  });
});

describe('a document', () => {
  test.each([
    ['Cédula', '1.020.304.050', 'CC', '1020304050'],
    ['Cédula', '1020304050.0', 'CC', '1020304050'],
    ['CC/NIT', '800.197.268-4', 'NIT', '800197268'],
    ['NIT', '800197268', 'NIT', '800197268'],
    [
      'Tipo de documento;Número de documento',
      'Cédula de extranjería;554433',
      'CE',
      '554433',
    ],
  ])(
    'under %s, “%s” is the %s %s',
    (heading, text, documentType, nationalId) => {
      expect(rowWith(heading, text)).toMatchObject({
        documentType,
        nationalId,
      });
    },
  );

  test.each(['pendiente', '222222222222', '1,0203E+09'])(
    '“%s” is none, and goes to the notes',
    text => {
      expect(rowWith('Cédula', text)).toMatchObject({
        nationalId: null,
        notes: `Cédula: ${text}`,
      });
    },
  );
});

describe('a motorcycle', () => {
  test.each([
    ['Moto', 'Yamaha FZ 2.0', { brand: 'Yamaha', model: 'FZ 2.0' }],
    ['Moto', 'boxer ct100', { brand: 'Bajaj', model: 'Boxer CT 100' }],
    ['Modelo', '2019', { year: 2019, model: null }],
    [
      'Marca;Modelo',
      'AKT;NKD 125',
      { brand: 'AKT', model: 'NKD 125', year: null },
    ],
    [
      'Moto;Modelo',
      'AKT NKD 125;2019',
      { brand: 'AKT', model: 'NKD 125', year: 2019 },
    ],
    ['Kilometraje', '12.600 km', { currentKm: 12_600 }],
  ])('under %s, “%s” is %j', (heading, text, motorcycle) => {
    expect(rowWith(heading, text)).toMatchObject(motorcycle);
  });

  test('is one of several when its cell lists more plates', () => {
    expect(rowOf('Nombre;Placas', 'Luz;kdt 40f y ABC-123')).toMatchObject({
      plate: 'KDT40F',
      otherMotorcycles: [{ plate: 'ABC123' }],
    });
  });

  test('without a plate is described in the notes', () => {
    expect(rowOf('Nombre;Celular;Moto', 'Luz;3105550142;Boxer').notes).toBe(
      'Moto: Boxer',
    );
  });
});

describe('the last visit', () => {
  test.each([
    '3/02/2026',
    '2026-02-03',
    '3-feb-26',
    'martes, 3 de febrero de 2026',
    'Feb 3, 2026',
    '03.02.26 3:29 p. m.',
    '2026-02-03T15:29:00',
    '46056',
  ])('“%s” is 3 February 2026', text => {
    expect(rowWith('Última visita', text).lastVisit).toBe('2026-02-03');
  });

  test('is read month first in a column that shows it to be so', () => {
    expect(
      rowOf('Nombre;Placa;Fecha', 'Luz;KDT40F;2/3/2026', 'Ana;ABC12D;2/25/2026')
        .lastVisit,
    ).toBe('2026-02-03');
  });

  test.each(['31/02/2026', '3/02/2099', 'ayer'])(
    '“%s” goes to the notes',
    text => {
      expect(rowWith('Fecha', text)).toMatchObject({
        lastVisit: null,
        notes: `Fecha: ${text}`,
      });
    },
  );
});

describe('a value that cannot be read goes to the notes', () => {
  const HEADER = 'Nombre;Teléfono;Placa;Notas';

  test('beside a good phone', () => {
    expect(rowOf(HEADER, 'Luz;3105550142;ABC12;Paga tarde')).toMatchObject({
      plate: null,
      notes: 'Paga tarde\nPlaca: ABC12',
    });
  });

  test('beside a good plate', () => {
    expect(rowOf(HEADER, 'Luz;444 1234;KDT40F;')).toMatchObject({
      phone: null,
      notes: 'Teléfono: 444 1234',
    });
  });
});

test.each([
  [
    'with neither a usable phone nor a plate',
    'Luz;444 1234;ABC12',
    'noPhoneOrPlate',
  ],
  ['with no name', ';3105550142;KDT40F', 'noName'],
  ['whose only phone Excel cut', 'Luz;3,10555E+09;', 'shortenedByExcel'],
])('a row %s is listed with its number, and skipped', (_, line, cause) => {
  expect(read('Nombre;Teléfono;Placa', 'Ana;3005550111;', line)).toMatchObject({
    rows: [{ name: 'Ana' }],
    skipped: [{ number: 3, cause }],
  });
});

describe('columns are told by their values', () => {
  const LUZ = {
    name: 'Luz Peña',
    phone: '+573105550142',
    plate: 'KDT40F',
    brand: 'AKT',
    email: 'luz@example.com',
  };

  test('without a header', () => {
    expect(
      rowOf(
        '1;KDT40F;AKT NKD 125;2019;Luz Peña;1020304050;310 555 0142;luz@example.com;3/02/2026',
      ),
    ).toMatchObject({
      ...LUZ,
      year: 2019,
      nationalId: '1020304050',
      lastVisit: '2026-02-03',
    });
  });

  test('under unknown headings', () => {
    expect(
      rowOf(
        'Máquina;Quién;Contacto;Chapa;Escribir a',
        'NKD 125;Luz Peña;3105550142;KDT40F;luz@example.com',
      ),
    ).toMatchObject(LUZ);
  });

  test('and an ID that looks like a phone stays an ID', () => {
    expect(rowWith('Cédula', '3105550142')).toMatchObject({
      phone: null,
      nationalId: '3105550142',
    });
  });
});

describe('whatever the cells hold', () => {
  const HEADER =
    'Nombre;Teléfono;Placa;Cédula;Correo;Dirección;Notas;Moto;Año;Color;Km;Fecha';
  const cell = usual =>
    fc.oneof(
      fc.constant(usual),
      fc.constantFrom('', '-1', '1.5', 'ñ'.repeat(2_500)),
      fc.string({ unit: 'binary' }),
    );
  const line = fc
    .tuple(
      ...'Luz;3105550142;KDT40F;800.197.268-4;a@example.com;Calle 1;Fía;NKD;2019;Roja;900;3/2/26'
        .split(';')
        .map(cell),
    )
    .map(cells => cells.join(';'));
  const forAnyReading = check =>
    fc.assert(
      fc.property(fc.array(line), lines => {
        const sheet = sheetOf(HEADER, ...lines);
        check(
          readCustomerSheet(
            sheet,
            guessLayout(sheetOf(HEADER), CUSTOMER_SHEET),
            '2027-02-02',
          ),
          lines.length,
        );
      }),
      { seed: 14 },
    );

  test('every row is accounted for', () => {
    forAnyReading(({ accepted, skipped }, count) =>
      expect([...accepted, ...skipped]).toHaveLength(count),
    );
  });

  test('the server reads each accepted row as the phone did', () => {
    forAnyReading(({ accepted }) =>
      accepted.forEach(({ item }) =>
        expect(customerRowSchema.parse(item.row)).toEqual(item.row),
      ),
    );
  });
});
