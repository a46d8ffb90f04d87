import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  BASELINE_MILES_RANGE,
  createDistanceInputSchema,
  createNoteInputSchema,
  formatDistance,
  formatRegistration,
  formatVehicleLabel,
  getBaselineMiles,
  registrationSchema,
} from '../src';

const getErrorMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('registrationSchema', () => {
  it.each([
    'ab12 cde',
    ' AB-12.CDE\n',
    'AB12\u00a0CDE',
    '\u200eAB12 CDE\u200b',
    '“AB12 CDE”',
    'ＡＢ１２ＣＤＥ',
    '🇬🇧 AB12 CDE',
  ])('normalises %j', (input) => {
    expect(registrationSchema.parse(input)).toBe('AB12CDE');
  });

  it.each(['', '!!', 'A', '1234', 'ABCDEFGH1', 'AB12CDÉ', 'AB12CDE\u0301', 'АВ12CDE', 'AB12Cß'])(
    'rejects %j',
    (input) => {
      expect(getErrorMessage(registrationSchema, input)).toBe('Enter a valid registration');
    },
  );

  it('parses any displayed registration back to itself', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Z0-9]{0,3}[A-Z][A-Z0-9]{1,4}$/), (registration) => {
        expect(registrationSchema.parse(formatRegistration(registration).toLowerCase())).toBe(registration);
      }),
    );
  });

  it.each(['AB12 CDE', 'A123 BCD', 'ABC 123D', 'AIZ 1234', '1234 AB', 'A 1', '123 D 456'])(
    'displays %s',
    (expected) => {
      expect(formatRegistration(expected.replaceAll(' ', ''))).toBe(expected);
    },
  );
});

describe('typed distances', () => {
  const milesSchema = createDistanceInputSchema({ unit: 'mi', ...BASELINE_MILES_RANGE });
  const kmSchema = createDistanceInputSchema({ unit: 'km', ...BASELINE_MILES_RANGE });

  it.each(['7400', '7,400', ' 7 400 ', '7\u202f400', '7,400 miles', '7400mi', '7.4k', '7400.00', '７４００'])(
    'parses %j',
    (input) => {
      expect(milesSchema.parse(input)).toBe(7400);
    },
  );

  it('lets a typed unit override the setting', () => {
    expect(milesSchema.parse('16,093 km')).toBeCloseTo(10_000, 0);
  });

  it.each([
    ['7.400', 'Use a comma for thousands, as in 7,400'],
    ['74,00', 'Enter a number, such as 7,400'],
    ['-7400', 'Enter a number, such as 7,400'],
    ['', 'Enter a number, such as 7,400'],
    ['499', 'Enter a distance between 500 and 50,000 mi'],
    ['50001', 'Enter a distance between 500 and 50,000 mi'],
  ])('names the problem with %j', (input, expected) => {
    expect(getErrorMessage(milesSchema, input)).toBe(expected);
  });

  it('shows a round baseline typed in km unchanged after it is stored in whole miles', () => {
    fc.assert(
      fc.property(fc.integer({ min: 9, max: 800 }), (hundreds) => {
        const baselineAnnualMiles = Math.round(kmSchema.parse(`${hundreds}00`));
        expect(
          formatDistance(getBaselineMiles({ baselineAnnualMiles, unit: 'km' }), 'km').replace(',', ''),
        ).toBe(`${hundreds}00 km`);
      }),
    );
  });
});

describe('the note form', () => {
  const schema = createNoteInputSchema('mi');
  const blankForm = { askingPricePounds: '', advertisedMiles: ' ', text: '\n' };

  it.each(['£4,995', '4995.00', '£ 4 995 ono', 'GBP 4995'])('parses the price %j', (askingPricePounds) => {
    expect(schema.parse({ ...blankForm, askingPricePounds })).toEqual({ askingPricePounds: 4995 });
  });

  it('rejects over-long text instead of cutting it', () => {
    expect(getErrorMessage(schema, { ...blankForm, text: 'a'.repeat(2001) })).toBe(
      'Keep the note to 2,000 characters',
    );
  });
});

describe('formatVehicleLabel', () => {
  it.each([
    ['FORD', 'FOCUS', 'Ford Focus'],
    ['BMW', '320D M SPORT', 'BMW 320d M Sport'],
    ['HONDA', 'CR-V', 'Honda CR-V'],
    ['MERCEDES-BENZ', 'C-CLASS', 'Mercedes-Benz C-Class'],
    ['HYUNDAI', 'I30', 'Hyundai i30'],
    ['MINI', 'MINI COOPER', 'MINI Cooper'],
    ['APRILIA', undefined, 'Aprilia'],
    [undefined, undefined, 'Make not recorded'],
  ])('formats %s %s', (make, model, expected) => {
    expect(formatVehicleLabel({ make, model })).toBe(expected);
  });
});
