import { orderTotal } from '@guaya/domain';
import { expect, test } from '@playwright/test';
import { receiptPage } from '@receipts/receiptPage';
import { createTranslator } from '../../src/i18n';
import { dateFormat } from '../../src/i18n/dates';

const PICTURE = `data:image/svg+xml;base64,${btoa(
  '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="500"><rect width="900" height="500"/></svg>',
)}`;

// The printable width of a Letter page.
test.use({ viewport: { width: 710, height: 950 } });

const LINE = {
  kind: 'part',
  description: 'Kit de arrastre 428H',
  qty: 1.5,
  unitPrice: 185_000,
};

function receiptWith(lineCount, changes) {
  const lines = Array(lineCount).fill(LINE);
  return receiptPage({
    order: {
      number: 128,
      customerName: 'José Andrés Muñoz Peña',
      customerPhone: '+573105550142',
      customerAddress: 'Calle 45 # 70-12',
      plate: 'KDT40F',
      brand: 'Bajaj',
      model: 'Boxer CT 100',
      kmIn: 12_600,
      complaint: 'Le suena la cadena',
      createdAt: '2027-02-02T15:00:00Z',
      deliveredAt: '2027-02-04T01:30:00Z',
      lines,
      total: orderTotal(lines),
      deposit: 0,
      ...changes,
    },
    workshop: {
      name: 'Motos La 70',
      address: 'Carrera 70 # 44-21',
      city: 'Medellín',
      phone: '+576045550170',
    },
    logo: PICTURE,
    signature: PICTURE,
    t: createTranslator().t,
    dates: dateFormat('es'),
  });
}

async function printedPages(page) {
  const path = test.info().outputPath('receipt.pdf');
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('a receipt with 3 lines prints on one page', async ({ page }) => {
  await page.setContent(receiptWith(3));
  expect(await printedPages(page)).toBe(1);
});

test('a receipt with 45 lines prints on several pages', async ({ page }) => {
  await page.setContent(receiptWith(45));
  expect(await printedPages(page)).toBeGreaterThan(1);
});

test('the total and the signature stand clear of 45 rows', async ({ page }) => {
  await page.setContent(receiptWith(45));
  const lastRow = await page.getByRole('row').last().boundingBox();
  const total = await page.getByText(/^Total/).boundingBox();
  const signature = await page.getByAltText('Firma').boundingBox();
  expect(total.y).toBeGreaterThanOrEqual(lastRow.y + lastRow.height);
  expect(signature.y).toBeGreaterThanOrEqual(total.y + total.height);
});

test('a receipt states the warranty and that it is no invoice', async ({
  page,
}) => {
  await page.setContent(receiptWith(3));
  await expect(page.locator('footer')).toContainText(
    /tres meses de garantía.*no es una factura electrónica de venta/s,
  );
});

test("an evening delivery is dated on Bogotá's day", async ({ page }) => {
  await page.setContent(receiptWith(3));
  await expect(
    page.getByText('3 de febrero de 2027, 8:30 p. m.'),
  ).toBeVisible();
});

test('a description that looks like markup is printed as typed', async ({
  page,
}) => {
  const typed = 'Guaya <b>clutch</b> &amp; funda 3/8"';
  await page.setContent(
    receiptWith(1, { lines: [{ ...LINE, description: typed }] }),
  );
  await expect(page.getByRole('cell').first()).toHaveText(typed);
});

test('a deposit is taken off the total', async ({ page }) => {
  await page.setContent(receiptWith(1, { deposit: 100_000 }));
  await expect(page.locator('footer')).toContainText(
    /Total.*277\.500.*Abono.*100\.000.*Saldo.*177\.500/s,
  );
});

test('a receipt of intake gives the expected day of delivery', async ({
  page,
}) => {
  await page.setContent(
    receiptWith(1, { deliveredAt: null, promisedOn: '2027-02-05' }),
  );
  await expect(page.locator('body')).toContainText(
    /Recibo de ingreso.*Entrega prevista\s*5 de febrero de 2027/s,
  );
});

test('a receipt of intake without lines promises no price', async ({
  page,
}) => {
  await page.setContent(receiptWith(0, { deliveredAt: null }));
  await expect(page.getByText(/^Total/)).toHaveText('Total Por definir');
});

test('a missing address leaves a line to write it on', async ({ page }) => {
  await page.setContent(receiptWith(1, { customerAddress: null }));
  await expect(page.getByText('Dirección:')).toBeVisible();
});
