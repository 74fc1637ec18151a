import { z } from 'zod';
import { requiredText } from './text';

const MOBILE_OR_LANDLINE = /^(?:\+57|0057|57)?(3\d{9}|60[1-8]\d{7})$/;

/** The number in E.164, or null unless it is a Colombian mobile or landline. */
export function parsePhone(written: string): string | null {
  const digits = MOBILE_OR_LANDLINE.exec(written.replace(/[^+\d]/g, ''))?.[1];
  return digits ? `+57${digits}` : null;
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
