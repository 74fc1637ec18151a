import { expect, test } from '@playwright/test';
import {
  createScratchDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import { startServerProcess } from '../../dev/server/serverProcess';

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
      Año: '2022',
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
