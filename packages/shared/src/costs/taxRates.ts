import { getYear, type IsoDate } from '../calendar';

/** Each band with its highest CO2 figure in g/km, for cars registered from March 2001 to March 2017. */
export const CO2_BANDS = [
  ['A', 100],
  ['B', 110],
  ['C', 120],
  ['D', 130],
  ['E', 140],
  ['F', 150],
  ['G', 165],
  ['H', 175],
  ['I', 185],
  ['J', 200],
  ['K', 225],
  ['L', 255],
] as const;

export type Co2Band = (typeof CO2_BANDS)[number][0] | 'M';

/** Pounds for twelve months in a single payment. */
export interface TaxRates {
  /** The table runs from 1 April of this year to 31 March of the next. */
  taxYear: number;
  smallEngine: number;
  largeEngine: number;
  bands: Record<Co2Band, number>;
  standard: number;
  supplement: number;
}

/** Oldest first. Source: https://www.gov.uk/vehicle-tax-rate-tables */
const TAX_RATE_TABLES: [TaxRates, ...TaxRates[]] = [
  {
    taxYear: 2025,
    smallEngine: 220,
    largeEngine: 360,
    bands: {
      A: 20,
      B: 20,
      C: 35,
      D: 165,
      E: 195,
      F: 215,
      G: 265,
      H: 315,
      I: 345,
      J: 395,
      K: 430,
      L: 735,
      M: 760,
    },
    standard: 195,
    supplement: 425,
  },
  {
    taxYear: 2026,
    smallEngine: 230,
    largeEngine: 375,
    bands: {
      A: 20,
      B: 20,
      C: 35,
      D: 170,
      E: 200,
      F: 225,
      G: 275,
      H: 325,
      I: 360,
      J: 410,
      K: 445,
      L: 760,
      M: 790,
    },
    standard: 200,
    supplement: 440,
  },
];

export function getTaxYear(date: IsoDate): number {
  return getYear(date) - (date.slice(5) < '04-01' ? 1 : 0);
}

/** Returns the table in force on `date`, or the nearest one when none is. */
export function getTaxRates(date: IsoDate): TaxRates {
  return TAX_RATE_TABLES.findLast((rates) => rates.taxYear <= getTaxYear(date)) ?? TAX_RATE_TABLES[0];
}

export function formatTaxYear({ taxYear }: TaxRates): string {
  return `${taxYear}/${String(taxYear + 1).slice(2)}`;
}
