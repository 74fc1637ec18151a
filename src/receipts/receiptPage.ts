import {
  formatMileage,
  formatNumber,
  formatPesos,
  formatPhone,
  lineAmount,
  motorcycleName,
  orderSums,
  type Order,
  type OrderSum,
  type Workshop,
} from '@guaya/domain';
import type { DateFormat } from '@i18n/dates';
import { colors } from '@theme';
import type { TFunction } from 'i18next';

interface Receipt {
  order: Order;
  workshop: Workshop;
  /** Data addresses, since the page is printed without a network. */
  logo: string | null;
  signature: string | null;
  t: TFunction;
  dates: DateFormat;
}

// Margins stand in for flex gaps, which older Android web views lack.
const STYLES = `
  @page { size: letter; margin: 14mm; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { font: 13px/1.4 Helvetica, Arial, sans-serif; color: ${colors.text}; word-break: break-word; }
  h1 { font-size: 22px; line-height: 1.2; }
  h2, th { font-size: 11px; letter-spacing: 0.6px; text-transform: uppercase; }
  h2, small { color: ${colors.secondaryText}; }
  .row { display: flex; }
  .wide { flex: 1; margin-right: 20px; }
  .figure { text-align: right; white-space: nowrap; }
  header { align-items: center; padding-bottom: 16px; border-bottom: 3px solid ${colors.action}; }
  header img { max-width: 150px; max-height: 84px; margin-right: 16px; }
  section, table { margin-top: 18px; }
  .plate { padding: 0 5px; border: 1.5px solid; border-radius: 4px; color: ${colors.plateInk}; background: ${colors.plate}; }
  .blank { margin-top: 8px; border-bottom: 1px dotted; }
  .typed { white-space: pre-line; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 4px 10px; text-align: left; border-bottom: 1px solid ${colors.brandWash}; }
  th { background: ${colors.brandWash}; }
  td small { white-space: nowrap; }
  tr, footer { page-break-inside: avoid; }
  .sums { padding: 12px 10px; border-top: 2px solid; }
  .sums p:last-child { font-size: 20px; }
  footer { page-break-before: avoid; }
  section + footer { margin-top: 18px; }
  footer .row { align-items: flex-end; }
  .signature { width: 220px; text-align: center; }
  .signature div { height: 110px; border-bottom: 1px solid; }
  .signature img { max-width: 100%; max-height: 100%; }
`;

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);
}

function paragraphs(...texts: (string | null)[]): string {
  return texts.map(text => (text ? `<p>${escaped(text)}</p>` : '')).join('');
}

function picture(uri: string | null, name: string): string {
  return uri ? `<img alt="${name}" src="${uri}">` : '';
}

function letterhead({ order, workshop, logo, t }: Receipt): string {
  return `<header class="row">
    ${picture(logo, t('media.logo.title'))}
    <div class="wide">
      <h1>${escaped(workshop.name)}</h1>
      ${paragraphs(`${workshop.address}, ${workshop.city}`, formatPhone(workshop.phone))}
    </div>
    <div class="figure">
      <h2>${t(order.deliveredAt ? 'orders.receipt.title' : 'orders.receipt.intakeTitle')}</h2>
      <h1>${t('orders.numbered', { number: order.number })}</h1>
    </div>
  </header>`;
}

function returnDate({ order, t, dates }: Receipt): string {
  if (order.deliveredAt) {
    return dates.dayAndTime(order.deliveredAt, 'long');
  }
  return order.promisedOn
    ? dates.day(order.promisedOn)
    : t('orders.receipt.notKnown');
}

function details(receipt: Receipt): string {
  const { order, t, dates } = receipt;
  const { customerName, customerPhone, customerAddress } = order;
  const name = customerName ?? t('orders.erasedCustomer');
  // The law asks for the address, so one that the book lacks is written by hand.
  const addressBlank = `<p class="blank">${t('orders.receipt.address')}</p>`;
  return `<section class="row">
    <div class="wide">
      <h2>${t('orders.customer')}</h2>
      ${paragraphs(name, customerPhone && formatPhone(customerPhone), customerAddress)}
      ${customerAddress ? '' : addressBlank}
    </div>
    <div class="wide">
      <h2>${t('orders.motorcycle')}</h2>
      <p><b class="plate">${escaped(order.plate)}</b></p>
      ${paragraphs(motorcycleName(order), formatMileage(order.kmIn))}
    </div>
    <div class="figure">
      <h2>${t('orders.cameIn')}</h2>
      ${paragraphs(dates.dayAndTime(order.createdAt, 'long'))}
      <h2>${t(order.deliveredAt ? 'orders.wentOut' : 'orders.promisedOn')}</h2>
      ${paragraphs(returnDate(receipt))}
    </div>
  </section>`;
}

/** Blank once the customer's data has been erased. */
function complaint({ order, t }: Receipt): string {
  if (!order.complaint) {
    return '';
  }
  return `<section>
    <h2>${t('orders.complaint')}</h2>
    <p class="typed">${escaped(order.complaint)}</p>
  </section>`;
}

function lineTable({ order, t }: Receipt): string {
  if (order.lines.length === 0) {
    return '';
  }
  const rows = order.lines.map(
    line => `<tr>
      <td>${escaped(line.description)}</td>
      <td><small>${t(`orders.kinds.${line.kind}`)}</small></td>
      <td class="figure">${formatNumber(line.qty)}</td>
      <td class="figure">${formatPesos(line.unitPrice)}</td>
      <td class="figure">${formatPesos(lineAmount(line))}</td>
    </tr>`,
  );
  return `<table>
    <thead><tr>
      <th colspan="2">${t('orders.lines')}</th>
      <th class="figure">${t('orders.qty')}</th>
      <th class="figure">${t('orders.unitPrice')}</th>
      <th class="figure">${t('orders.receipt.amount')}</th>
    </tr></thead>
    <tbody>${rows.join('')}</tbody>
  </table>`;
}

function sums({ order, t }: Receipt): string {
  const row = (name: OrderSum['name'], value: string): string =>
    `<p>${t(`orders.sums.${name}`)} <b>${value}</b></p>`;

  // A total of $ 0 on the day of intake would promise a free repair.
  if (order.lines.length === 0 && !order.deliveredAt) {
    const deposit =
      order.deposit > 0 ? row('deposit', formatPesos(order.deposit)) : '';
    return row('total', t('orders.receipt.notKnown')) + deposit;
  }
  return orderSums(order)
    .map(({ name, pesos }) => row(name, formatPesos(pesos)))
    .join('');
}

function closing(receipt: Receipt): string {
  const { order, workshop, signature, t } = receipt;
  return `<footer>
    <div class="sums figure">${sums(receipt)}</div>
    <div class="row">
      <div class="wide">
        <h2>${t('orders.receipt.warranty')}</h2>
        <p>${t('orders.receipt.warrantyTerms')}</p>
        <section><small>${t('orders.receipt.notAnInvoice')}</small></section>
      </div>
      <div class="signature">
        <div>${picture(signature, t('media.signature.title'))}</div>
        ${paragraphs(workshop.name, t('orders.numbered', { number: order.number }))}
      </div>
    </div>
  </footer>`;
}

/**
 * The HTML that the phone prints to PDF, with what Ley 1480 de 2011, art. 18,
 * asks of a workshop that takes in a vehicle. Whatever someone typed is escaped.
 */
export function receiptPage(receipt: Receipt): string {
  return `<!DOCTYPE html>
    <html>
      <head><meta charset="utf-8"><style>${STYLES}</style></head>
      <body>
        ${letterhead(receipt)}
        ${details(receipt)}
        ${complaint(receipt)}
        ${lineTable(receipt)}
        ${closing(receipt)}
      </body>
    </html>`;
}
