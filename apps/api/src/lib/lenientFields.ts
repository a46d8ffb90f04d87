import { z } from 'zod';

const MIN_YEAR = 1880;
const MAX_YEAR = 2200;

/** Makes a field optional, and reads a value that `schema` rejects as absent. */
export function makeLenient<T>(schema: z.ZodType<T>): z.ZodType<T | undefined> {
  return schema
    .nullish()
    .transform((value) => value ?? undefined)
    .catch(undefined);
}

/** Parses an array, skipping the items that `itemSchema` rejects. Null and absence give an empty array. */
export function createLenientArray<T>(itemSchema: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(makeLenient(itemSchema))
    .nullish()
    .transform((items) => (items ?? []).filter((item) => item !== undefined));
}

function hasPlausibleYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function toIsoDateText(value: string): string {
  return value.slice(0, 10).replaceAll('.', '-');
}

/** Accepts a date alone, a space in place of the "T", and a missing zone, which is read as UTC. */
function toIsoDateTimeText(value: string): string {
  const time = value.slice(11) || '12:00:00';
  return `${toIsoDateText(value)}T${time}${/[Z+-]/.test(time) ? '' : 'Z'}`;
}

const text = z.union([z.string().trim().min(1), z.number().transform(String)]);
const integer = text
  .transform((value) => Math.round(Number(value.replaceAll(',', ''))))
  .pipe(z.int().nonnegative());

export const lenientText = makeLenient(text);
export const lenientInteger = makeLenient(integer);
export const lenientYear = makeLenient(integer.pipe(z.int().min(MIN_YEAR).max(MAX_YEAR)));
export const lenientBoolean = makeLenient(z.union([z.boolean(), text.pipe(z.stringbool())]));
export const lenientDate = makeLenient(
  text.transform(toIsoDateText).pipe(z.iso.date().refine(hasPlausibleYear)),
);

export const lenientDateTime = makeLenient(
  text
    .transform(toIsoDateTimeText)
    .pipe(z.iso.datetime({ offset: true }).refine(hasPlausibleYear))
    .transform((value) => new Date(value).toISOString()),
);

/** Maps a provider's value through `values`, whose keys are upper case with spaces in place of underscores. */
export function createLenientEnum<T extends string>(values: Record<string, T>): z.ZodType<T | undefined> {
  const valuesByKey = new Map(Object.entries(values));
  return lenientText.transform((value = '') => valuesByKey.get(value.toUpperCase().replaceAll('_', ' ')));
}
