import type { IsoDate } from '../calendar';
import { formatPounds } from '../format';
import type { Explanation, Vehicle } from '../model';
import { getVehicleClass } from '../national';
import { getRegistrationPeriod } from './registrationPeriod';
import { assessCarTax, CO2_ERA_START } from './taxEras';
import { formatTaxYear, getTaxRates, getTaxYear } from './taxRates';

const HISTORIC_AGE_YEARS = 40;
const LIGHT_VEHICLE_MAX_KG = 3500;
const TITLE = 'Yearly tax';

export interface YearlyTax {
  minPounds: number;
  maxPounds: number;
  /** "About £35", "£200 to £640", or with the table's year when that is not the current one. */
  text: string;
  explanation: Explanation;
}

const HISTORIC_TAX: YearlyTax = {
  minPounds: 0,
  maxPounds: 0,
  text: '£0 as historic',
  explanation: {
    title: TITLE,
    summary:
      'It is old enough for the historic tax class. The keeper must apply, and must still tax it each year at no cost.',
    rows: [],
    links: [{ label: 'Historic vehicles on GOV.UK', url: 'https://www.gov.uk/historic-vehicles' }],
  },
};

export function qualifiesAsHistoric(vehicle: Vehicle, today: IsoDate): boolean {
  const cutoffYear = getTaxYear(today) - HISTORIC_AGE_YEARS;
  if (vehicle.manufactureYear) return vehicle.manufactureYear < cutoffYear;
  const period = getRegistrationPeriod(vehicle);
  return period !== undefined && period.latestDate < `${cutoffYear}-01-08`;
}

/** Records from before 2001 have no type approval, but cars and light goods vehicles of that era share a table. */
function isUnclassifiedLightVehicle(vehicle: Vehicle): boolean {
  const { wheelplan = '', revenueWeightKg = 0 } = vehicle;
  return (
    getVehicleClass(vehicle) === 'unknown' &&
    /^2.AXLE.RIGID/i.test(wheelplan) &&
    revenueWeightKg <= LIGHT_VEHICLE_MAX_KG
  );
}

/** Estimates twelve months' tax for a buyer. Returns `undefined` for a vehicle that the tables do not cover. */
export function estimateYearlyTax(vehicle: Vehicle, today: IsoDate): YearlyTax | undefined {
  const isCar = getVehicleClass(vehicle) === 'car';
  if (!isCar && !isUnclassifiedLightVehicle(vehicle)) return undefined;
  if (qualifiesAsHistoric(vehicle, today)) return HISTORIC_TAX;
  const period = getRegistrationPeriod(vehicle);
  if (!period || (!isCar && period.earliestDate >= CO2_ERA_START)) return undefined;

  const rates = getTaxRates(today);
  const { minPounds, maxPounds, reason } = assessCarTax({ vehicle, period, rates, today });
  const amount =
    minPounds === maxPounds
      ? `About ${formatPounds(minPounds)}`
      : `${formatPounds(minPounds)} to ${formatPounds(maxPounds)}`;
  return {
    minPounds,
    maxPounds,
    text: rates.taxYear === getTaxYear(today) ? amount : `${amount} in ${formatTaxYear(rates)}`,
    explanation: {
      title: TITLE,
      summary: reason,
      rows: [
        { label: 'First registered', value: period.text },
        { label: 'Rates for', value: formatTaxYear(rates) },
        { label: '12 months', value: amount },
      ],
      notes: [
        'This is an estimate for a single payment. Paying monthly costs 5% more, and rates change every April.',
      ],
      links: [{ label: 'Tax rates on GOV.UK', url: 'https://www.gov.uk/vehicle-tax-rate-tables' }],
    },
  };
}
