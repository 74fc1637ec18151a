import { z } from 'zod';
import { requiredText } from './text';

// Until 2021 a landline dialled 03 before a mobile.
const MOBILE_OR_LANDLINE = /^(?:\+57|0057|57|03)?(3\d{9}|60[1-8]\d{7})$/;
// Until 2021 a landline was an area digit and seven more, after the country's
// code or a carrier's.
const OLD_LANDLINE = /^(\+57|0057|57|0[3579])?([124-8][2-9]\d{6})$/;
const FIRST_DIGIT_APART = /^\D*\d[)\s-]/;

/** With no prefix and no gap after the area digit, eight digits may be a cédula. */
function fromOldLandline(written: string, dialled: string): string | undefined {
  const [, prefix, digits] = OLD_LANDLINE.exec(dialled) ?? [];
  return digits && (prefix || FIRST_DIGIT_APART.test(written))
    ? `60${digits}`
    : undefined;
}

/** The number in E.164, or null unless it is a Colombian mobile or landline. */
export function parsePhone(written: string): string | null {
  const dialled = written.replace(/[^+\d]/g, '');
  const digits =
    MOBILE_OR_LANDLINE.exec(dialled)?.[1] ?? fromOldLandline(written, dialled);
  return digits ? `+57${digits}` : null;
}

export function isMobile(phone: string): boolean {
  return phone.startsWith('+573');
}

export const phoneSchema = requiredText(30).transform((written, context) => {
  const phone = parsePhone(written);
  if (!phone) {
    const isLocalLandline = written.replace(/\D/g, '').length === 7;
    context.addIssue(isLocalLandline ? 'phoneNeedsAreaCode' : 'phoneInvalid');
    return z.NEVER;
  }
  return phone;
});

/** `+573105550142` as `310 555 0142`, and no phone as no text. */
export function formatPhone(phone: string | null | undefined): string {
  return (phone ?? '').replace(/^\+57(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3');
}

export function whatsAppLink(phone: string, message?: string): string {
  const chat = `https://wa.me/${phone.replace('+', '')}`;
  return message ? `${chat}?text=${encodeURIComponent(message)}` : chat;
}
