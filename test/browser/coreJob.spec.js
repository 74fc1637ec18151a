import { WEEK, bogotaDay, plusDays, weekdayOf } from '@guaya/domain';
import { expect, test } from '@playwright/test';
import {
  createScratchDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import { startServerProcess } from '../../dev/server/serverProcess';

import { PASSWORD, newAdmin, newCustomer, newOwner } from '../support/builders';
import { COMPANYS_CARD, PERSONS_CARD } from '../support/cards';

let databaseUrl, server, preview;

test.beforeAll(async () => {
  databaseUrl = await createScratchDatabase();
  server = await startServerProcess(databaseUrl);
  // The preview passes /api on to this port.
  process.env.PORT = new URL(server.url).port;
  const { createServer } = await import('vite');
  preview = await createServer({
    configFile: 'dev/preview/vite.config.mts',
    logLevel: 'error',
  });
  await preview.listen();
});

test.afterAll(async () => {
  await preview.close();
  await server.kill();
  await dropDatabase(databaseUrl);
});

function tap(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

async function fill(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page
      .getByLabel(name, { exact: true })
      .and(page.locator(':visible'))
      .last()
      .fill(text);
  }
}

function see(page, text) {
  return expect(
    page.getByText(text, { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
}

async function createAccount(browser, role, fields) {
  const page = await browser.newPage();
  await page.goto(preview.resolvedUrls.local[0]);
  await tap(page, 'Crear cuenta');
  await tap(page, role);
  await fill(page, { ...fields, Contraseña: 'una clave larga' });
  await tap(page, /Autorizo/, 'checkbox');
  await tap(page, 'Crear cuenta');
  return page;
}

async function signIn(page, { user }) {
  await page.goto(preview.resolvedUrls.local[0]);
  await tap(page, 'Iniciar sesión');
  await fill(page, { Correo: user.email, Contraseña: PASSWORD });
  await tap(page, 'Iniciar sesión');
}

test('two new accounts do the core job, from sign-up to a confirmed appointment', async ({
  browser,
}) => {
  const admin = await createAccount(browser, 'Tengo un taller', {
    'Nombre completo': 'Marta Ospina',
    Correo: 'marta@example.com',
    Celular: '312 555 0170',
  });
  const owner = await createAccount(browser, 'Tengo una moto', {
    'Nombre completo': 'Camila Torres',
    Correo: 'camila@example.com',
    Celular: '311 555 0199',
  });

  await test.step('the admin sets up the workshop', async () => {
    await fill(admin, {
      'Nombre del taller': 'Motos El Piñón',
      Dirección: 'Carrera 14 # 63-40',
      'Ciudad o municipio': 'Bogotá',
    });
    await tap(admin, 'Estoy en el taller');
    await tap(admin, 'Abrir mi taller');
  });

  await test.step('the admin registers a customer and finds them', async () => {
    await tap(admin, 'Nuevo cliente');
    await fill(admin, {
      Nombre: 'José Muñoz',
      Teléfono: '310 555 0142',
      Placa: 'kdt 40f',
      Marca: 'Bajaj',
      Línea: 'Boxer CT 100',
    });
    await tap(admin, /autoriza/, 'checkbox');
    await tap(admin, 'Registrar');
    await see(admin, 'Nueva cita');
    await tap(admin, 'Volver');
    await fill(admin, { 'Cliente o placa': 'munoz' });
    await tap(admin, /José Muñoz/);
    await see(admin, 'Bajaj Boxer CT 100');
    await tap(admin, 'Volver');
  });

  await test.step('the owner adds a motorcycle', async () => {
    await tap(owner, 'Agregar moto');
    await fill(owner, {
      Placa: 'HJK21E',
      Marca: 'Yamaha',
      Línea: 'FZ 150',
      'Modelo (año)': '2022',
      'Kilometraje actual': '10.000',
      'Kilometraje del cambio': '9.800',
    });
    await tap(owner, 'Fecha del cambio');
    await tap(owner, 'Listo');
    await tap(owner, 'Guardar');
  });

  await test.step('the owner writes to the workshop and books it', async () => {
    await tap(owner, 'Talleres', 'tab');
    await tap(owner, /Motos El Piñón/);
    await tap(owner, 'Enviar consulta');
    await fill(owner, {
      '¿Qué quieres preguntar?': '¿Tienen kit de arrastre?',
    });
    await tap(owner, 'Enviar consulta');
    await see(owner, 'Sin responder');
    await tap(owner, 'Pedir cita');
    // The last day on offer, whose slots cannot pass while the test runs.
    await tap(owner, /^\S+ \d+ de \S+$/);
    await tap(owner, /^\d+:\d\d/);
    await tap(owner, 'Frenos');
    await tap(owner, 'Enviar solicitud');
    await see(owner, 'Sin confirmar');
  });

  await test.step('the admin confirms and answers', async () => {
    await tap(admin, 'Agenda, 2 por atender', 'tab');
    await tap(admin, /^Aceptar/);
    await tap(admin, /Tienen kit/);
    await fill(admin, { 'Escribe un mensaje': 'Sí, hay' });
    await tap(admin, 'Enviar');
    await see(admin, 'Respondida');
  });

  await test.step('the owner sees both', async () => {
    await see(owner, 'Confirmada');
    await owner.reload();
    await tap(owner, /^Citas/, 'tab');
    await tap(owner, /^Consultas/);
    await see(owner, 'Sí, hay');
  });
});

test('three priced workshops fit on a phone over a long weekend', async ({
  page,
}) => {
  const reopening = weekdayOf(plusDays(bogotaDay(new Date()), 3));
  const morning = [{ from: '10:30', to: '12:00' }];
  for (const name of ['Zuleta Norte', 'Zuleta Centro', 'Zuleta Sur']) {
    const admin = await newAdmin(server, {
      name,
      services: ['tyres'],
      prices: [{ service: 'tyres', price: 118_000 }],
      hours: Object.fromEntries(
        WEEK.map(day => [day, day === reopening ? morning : []]),
      ),
    });
    await admin.put('/workshop/closures', {
      opensOnHolidays: true,
      closedDates: [],
    });
  }
  await page.setViewportSize({ width: 360, height: 740 });
  await signIn(page, await newOwner(server));

  await tap(page, 'Talleres', 'tab');
  await fill(page, { 'Taller, lugar o servicio': 'llantas zuleta' });

  const cards = page.getByRole('button', { name: /Zuleta.*Desde/ });
  await expect(cards).toHaveCount(3);
  for (const card of await cards.all()) {
    await expect(card).toBeInViewport({ ratio: 1 });
  }
});

test.describe('a walk-in', () => {
  test.beforeEach(async ({ page }) => {
    const admin = await newAdmin(server);
    await newCustomer(admin);
    const book = page.waitForResponse(/customers\/changes/);
    await signIn(page, admin);
    await book;
  });

  /** Types without a tap, so each field must have the focus in its turn. Enter is the keyboard's Next. */
  async function typeOn(page, textByLabel) {
    for (const [label, text] of Object.entries(textByLabel)) {
      await expect(page.locator(':focus')).toHaveAccessibleName(label);
      await page.keyboard.insertText(text);
      await page.keyboard.press('Enter');
    }
  }

  async function photograph(page, text) {
    page.once('dialog', camera => camera.accept(text));
    await tap(page, 'Leer placa');
    await tap(page, 'Tomar foto');
  }

  async function registerAndGoOn(page) {
    await tap(page, /autoriza/, 'checkbox');
    await tap(page, 'Registrar y abrir orden');
  }

  /** The taps from Home to a saved order, when `identify` leads to its form. */
  async function tapsToOrder(page, identify) {
    await page.evaluate(
      "taps = 0; addEventListener('pointerdown', () => taps++, true)",
    );
    await identify();
    await typeOn(page, { 'Kilometraje de ingreso': '12600' });
    await tap(page, 'Frenos');
    await tap(page, 'Crear orden');
    await see(page, 'Recibida');
    return page.evaluate('taps');
  }

  test('who is found by name has an order in five taps', async ({ page }) => {
    const taps = await tapsToOrder(page, async () => {
      await tap(page, 'Cliente o placa', 'searchbox');
      await typeOn(page, { 'Cliente o placa': 'munoz' });
      await tap(page, /Muñoz/);
      await see(page, 'Nueva cita');
      await tap(page, 'Nueva orden');
    });

    expect(taps).toBe(5);
  });

  test('whose card is known has an order in five taps', async ({ page }) => {
    const taps = await tapsToOrder(page, async () => {
      await photograph(page, PERSONS_CARD);
      await tap(page, 'Abrir orden');
    });

    expect(taps).toBe(5);
  });

  test('who is not found has an order in six taps', async ({ page }) => {
    const taps = await tapsToOrder(page, async () => {
      await tap(page, 'Cliente o placa', 'searchbox');
      await typeOn(page, { 'Cliente o placa': 'yeison' });
      await tap(page, 'Registrar como nuevo');
      await typeOn(page, { Teléfono: '', Placa: 'qwe45g' });
      await registerAndGoOn(page);
    });

    expect(taps).toBe(6);
  });

  test('whose card is new has an order in six taps', async ({ page }) => {
    const taps = await tapsToOrder(page, async () => {
      await photograph(page, COMPANYS_CARD);
      await typeOn(page, { Teléfono: '3115550143' });
      await registerAndGoOn(page);
    });

    expect(taps).toBe(6);
  });

  test('whose plate is new has an order in seven taps', async ({ page }) => {
    const taps = await tapsToOrder(page, async () => {
      await photograph(page, 'QWE 45G');
      await tap(page, 'Registrar con su dueño');
      await typeOn(page, { Nombre: 'Yeison', Teléfono: '3115550143' });
      await registerAndGoOn(page);
    });

    expect(taps).toBe(7);
  });

  test('is registered without scrolling on a small phone', async ({ page }) => {
    // What the status and navigation bars leave of 640.
    await page.setViewportSize({ width: 360, height: 568 });

    await tap(page, 'Nuevo cliente');

    for (const required of [
      ...['Nombre', 'Teléfono', 'Placa', /autoriza/].map(label =>
        page.getByLabel(label, { exact: true }),
      ),
      page.getByText(/^Dile:/),
      page.getByText('Registrar y abrir orden'),
    ]) {
      await expect(required).toBeInViewport({ ratio: 1 });
    }
  });
});
