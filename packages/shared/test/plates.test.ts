import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatRegistration, plateCandidates, registrationSchema, suggestRegistrations } from '../src';

const readTexts = (...texts) => plateCandidates(texts.map((text) => ({ text })));

describe('plateCandidates', () => {
  it.each([
    ['ABI5CD0', 'AB15CDO'],
    ['AB2ICDE', 'AB21CDE'],
    ['0A17BCD', 'OA17BCD'],
    ['AB66CD0', 'AB66CDO'],
    ['ABIO CDE', 'AB10CDE'],
  ])('corrects %s to %s', (text, expected) => {
    expect(readTexts(text)[0]).toBe(expected);
  });

  it.each(['AIZ1234', 'A123BCD', 'ABC123D', 'Q123ABC', 'A1', '1234AB', 'GB12ABC', 'A812CDE'])(
    'keeps the well-formed %s first',
    (text) => {
      expect(readTexts(formatRegistration(text))[0]).toBe(text);
    },
  );

  it.each([
    [['AB12', 'CDE']],
    [['AB12', 'UK', 'CDE']],
    [['GB AB12 CDE']],
    [['UKAB12 CDE']],
    [['Registration: ab12 cde, 45,000 miles']],
    [['A4', 'Leeds LS12 5AB', 'AB12 CDE', 'BS AU 145e', 'Tel 0113 496 0123']],
    [['BMW 320D', 'AB12 CDE']],
  ])('finds AB12CDE in %j', (texts) => {
    expect(readTexts(...texts)[0]).toBe('AB12CDE');
  });

  it('prefers the larger of two plates', () => {
    expect(
      plateCandidates([
        { text: 'CD34 EFG', height: 20 },
        { text: 'A1 BCD', height: 80 },
      ])[0],
    ).toBe('A1BCD');
  });

  it.each([[[]], [['']], [['UK', 'BRISTOL', 'Quality used cars', '0113 496 0123']]])(
    'finds no plate in %j',
    (texts) => {
      expect(readTexts(...texts)).toEqual([]);
    },
  );

  it('returns only valid, normalised registrations for any text', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'grapheme-ascii' })), (texts) => {
        for (const candidate of readTexts(...texts))
          expect(registrationSchema.parse(candidate)).toBe(candidate);
      }),
    );
  });
});

describe('ranking on generated recogniser output', () => {
  const SLIPS = Object.fromEntries(
    ['O0', 'I1', 'S5', 'B8', 'Z2', 'G6'].flatMap(([letter, digit]) => [
      [letter, digit],
      [digit, letter],
    ]),
  );
  const plateArbitrary = fc.oneof(
    {
      weight: 80,
      arbitrary: fc.stringMatching(/^[A-HJ-PR-Y]{2}(0[2-9]|1\d|2[0-6]|5[1-9]|6\d|7[0-6])[A-HJ-PR-Z]{3}$/),
    },
    { weight: 8, arbitrary: fc.stringMatching(/^[A-HJ-NP-TV-Y][1-9]\d{0,2}[A-HJ-PR-Y]{3}$/) },
    { weight: 3, arbitrary: fc.stringMatching(/^[A-HJ-PR-Y]{3}[1-9]\d{0,2}[A-HJ-NPR-TV-Y]$/) },
    { weight: 5, arbitrary: fc.stringMatching(/^[A-HJ-PR-Y]([A-HJ-P]Z|I[ABJLW])[1-9]\d{3}$/) },
    { weight: 4, arbitrary: fc.stringMatching(/^([A-HJ-PR-Y]{3}[1-9]\d{0,2}|[1-9]\d{2}[A-HJ-PR-Y]{3})$/) },
  );
  const clutterArbitrary = fc.record({
    text: fc.oneof(
      fc.constantFrom(
        'UK',
        'GB',
        'A4',
        'X5',
        '320d',
        '2.0 TDI',
        'Hillside Motors',
        'BS AU 145e',
        'Tel 0113 496 0123',
        'EST 1985',
        '£4,995',
      ),
      fc.stringMatching(/^[A-PR-UWY][A-HK-Y]?[1-9]\d? \d[ABD-HJLNP-UW-Z]{2}$/),
    ),
    height: fc.integer({ min: 8, max: 45 }),
  });
  const cases = fc.sample(
    fc.tuple(plateArbitrary, fc.array(clutterArbitrary, { minLength: 1, maxLength: 4 }), fc.nat(1000)),
    { numRuns: 2000, unbiased: true },
  );

  function addSlip(text, selector) {
    const indexes = [...text].flatMap((character, index) => (SLIPS[character] ? index : []));
    return [...text]
      .map((character, index) =>
        index === indexes[selector % indexes.length] ? SLIPS[character] : character,
      )
      .join('');
  }

  function rankPlate([registration, clutter, selector], hasSlip) {
    const text = hasSlip
      ? addSlip(formatRegistration(registration), selector)
      : formatRegistration(registration);
    const plateLines = (selector % 10 === 0 ? text.split(' ') : [text]).map((line) => ({
      text: line,
      height: 80,
    }));
    return plateCandidates(clutter.toSpliced(selector % 3, 0, ...plateLines)).indexOf(registration);
  }

  it('always ranks a cleanly read plate first', () => {
    expect(cases.filter((testCase) => rankPlate(testCase, false) !== 0)).toEqual([]);
  });

  it.each([
    [1, 0.95],
    [3, 0.99],
  ])(
    'with a slip in half the plates, ranks the right one in the top %i at a rate of %f',
    (topCount, minRate) => {
      const ranks = cases.map((testCase, index) => rankPlate(testCase, index % 2 === 0));
      const rate = ranks.filter((rank) => rank >= 0 && rank < topCount).length / ranks.length;
      expect(rate).toBeGreaterThanOrEqual(minRate);
    },
  );
});

it.each([
  ['ABO6CDE', ['AB06CDE']],
  ['AB66CD0', ['AB66CDO']],
  ['XY34ACE', []],
])('suggests for a typed %s: %j', (typed, expected) => {
  expect(suggestRegistrations(typed)).toEqual(expected);
});
