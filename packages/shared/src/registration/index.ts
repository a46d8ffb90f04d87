import { z } from 'zod';

const VALID_REGISTRATION = /^(?!\d+$)[A-Z0-9]{2,8}$/;

/** Each capture group is printed with a space before the next. */
const DISPLAY_GROUPS = [
  /^([A-Z]{2}\d{2})([A-Z]{3})$/,
  /^([A-Z]\d{1,3})([A-Z]{3})$/,
  /^([A-Z]{3})(\d{1,3}[A-Z])$/,
  /^([A-Z]{1,3})(\d{1,4})$/,
  /^(\d{1,4})([A-Z]{1,3})$/,
  /^(\d{3})([DX])(\d{3})$/,
];

/**
 * Upper-cases `input` and removes everything except letters and digits. A letter outside A–Z is kept, so that
 * validation rejects it instead of looking up a different plate.
 */
export function normaliseRegistration(input: string): string {
  if (VALID_REGISTRATION.test(input)) return input;
  return input
    .replace(/[^\p{L}\p{Nd}\u0300-\u036f]/gu, '')
    .normalize('NFKC')
    .replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}

/** Parses typed or pasted text to a normalised registration. The form and the API both use it. */
export const registrationSchema = z
  .string()
  .transform(normaliseRegistration)
  .pipe(z.string().regex(VALID_REGISTRATION, 'Enter a valid registration'));

/** Adds the format's usual space to a normalised `registration`. */
export function formatRegistration(registration: string): string {
  for (const pattern of DISPLAY_GROUPS) {
    const match = pattern.exec(registration);
    if (match) return match.slice(1).join(' ');
  }
  return registration;
}
