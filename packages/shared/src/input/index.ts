import { z } from 'zod';

import { convertFromMiles, convertToMiles, formatDistance, formatInteger, formatPounds } from '../format';
import type { DistanceUnit, VehicleNote } from '../model';

const MAX_PRICE_POUNDS = 10_000_000;
const MAX_NOTE_LENGTH = 2000;

/** Digits, optionally grouped in threes, with up to two decimals and an optional "k" for thousands. */
const TYPED_NUMBER = /^(\d{1,3}(?:(?:, ?|[ '’])\d{3})+|\d+)(\.\d{0,2})? ?(k)?$/;
const DOT_GROUPED_NUMBER = /^\d{1,3}(\.\d{3})+$/;
const MILES_SUFFIX = / ?(miles?|mls|mi)\.?$/;
const KM_SUFFIX = / ?(kilomet(re|er)s?|kms?)\.?$/;
const POUNDS_AFFIX = /^(£|gbp) ?| ?(£|gbp|pounds?|o\.?n\.?o\.?)$/g;

function normaliseTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

function parseTypedNumber(text: string): number | undefined {
  const [, whole, decimals = '', thousandsSuffix] = TYPED_NUMBER.exec(text) ?? [];
  if (whole === undefined) return undefined;
  return Math.round(Number(whole.replace(/\D/g, '') + decimals) * (thousandsSuffix ? 1000 : 1));
}

function describeInvalidNumber(text: string): string {
  return DOT_GROUPED_NUMBER.test(text)
    ? `Use a comma for thousands, as in ${text.replaceAll('.', ',')}`
    : 'Enter a number, such as 7,400';
}

interface DistanceInputOptions {
  /** The unit assumed when the text names none. */
  unit: DistanceUnit;
  minMiles: number;
  maxMiles: number;
}

/** Builds a schema that parses a typed distance ("7,400", " 7 400 ", "45k", "80,000 km") to unrounded miles. */
export function createDistanceInputSchema(options: DistanceInputOptions): z.ZodType<number, string> {
  const { minMiles, maxMiles } = options;
  return z.string().transform((input, context) => {
    const text = normaliseTypedText(input);
    const unit = KM_SUFFIX.test(text) ? 'km' : MILES_SUFFIX.test(text) ? 'mi' : options.unit;
    const numberText = text.replace(KM_SUFFIX, '').replace(MILES_SUFFIX, '');
    const distance = parseTypedNumber(numberText);
    if (distance === undefined) return rejectInput(context, describeInvalidNumber(numberText));

    const minDistance = Math.round(convertFromMiles(minMiles, unit));
    const maxDistance = Math.round(convertFromMiles(maxMiles, unit));
    if (distance < minDistance || distance > maxDistance) {
      const range = `${formatInteger(minDistance)} and ${formatDistance(maxMiles, unit)}`;
      return rejectInput(context, `Enter a distance between ${range}`);
    }
    return convertToMiles(distance, unit);
  });
}

/** Builds the schema for an advert's or a dashboard's odometer figure. */
export function createOdometerInputSchema(unit: DistanceUnit): z.ZodType<number, string> {
  return createDistanceInputSchema({ unit, minMiles: 1, maxMiles: 1_000_000 });
}

/** Parses a typed price ("£4,995", "4995.00", "5k") to whole pounds. */
const priceInputSchema = z.string().transform((input, context) => {
  const numberText = normaliseTypedText(input).replace(POUNDS_AFFIX, '');
  const pounds = parseTypedNumber(numberText);
  if (pounds === undefined) return rejectInput(context, describeInvalidNumber(numberText));
  if (pounds < 1 || pounds > MAX_PRICE_POUNDS) {
    return rejectInput(context, `Enter a price between £1 and ${formatPounds(MAX_PRICE_POUNDS)}`);
  }
  return pounds;
});

function allowBlank<T>(schema: z.ZodType<T, string>): z.ZodType<T | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional());
}

/** Builds the schema for the note form, in which every field may be left blank. */
export function createNoteInputSchema(
  unit: DistanceUnit,
): z.ZodType<VehicleNote, Record<keyof VehicleNote, string>> {
  return z.object({
    askingPricePounds: allowBlank(priceInputSchema),
    advertisedMiles: allowBlank(createOdometerInputSchema(unit)),
    text: allowBlank(
      z.string().max(MAX_NOTE_LENGTH, `Keep the note to ${formatInteger(MAX_NOTE_LENGTH)} characters`),
    ),
  });
}
