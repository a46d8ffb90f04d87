import { addToDate, formatDate, type IsoDate } from '../calendar';
import { formatInteger, formatPounds } from '../format';
import type { Vehicle } from '../model';
import { isZeroEmission } from '../vehicle';
import type { RegistrationPeriod } from './registrationPeriod';
import { CO2_BANDS, type Co2Band, type TaxRates } from './taxRates';

export const CO2_ERA_START = '2001-03-01';
const BAND_K_CAP_END = '2006-03-23';
const FLAT_RATE_ERA_START = '2017-04-01';
const ZERO_EMISSION_SUPPLEMENT_START = '2025-04-01';
const ZERO_EMISSION_THRESHOLD_RISE = '2026-04-01';
const SMALL_ENGINE_MAX_CC = 1549;
/** The supplement runs for five years from the second time that a car is taxed. */
const SUPPLEMENT_MAX_AGE_YEARS = 6;

export interface TaxAssessment {
  minPounds: number;
  maxPounds: number;
  reason: string;
}

interface TaxInputs {
  vehicle: Vehicle;
  period: RegistrationPeriod;
  rates: TaxRates;
  today: IsoDate;
}

function createFixedAssessment(pounds: number, reason: string): TaxAssessment {
  return { minPounds: pounds, maxPounds: pounds, reason };
}

function assessByEngineSize({ vehicle, rates }: TaxInputs): TaxAssessment {
  const rule = 'Cars registered before March 2001 pay by engine size.';
  if (!vehicle.engineCc) {
    return {
      minPounds: rates.smallEngine,
      maxPounds: rates.largeEngine,
      reason: `${rule} Its size is not recorded.`,
    };
  }
  const isSmall = vehicle.engineCc <= SMALL_ENGINE_MAX_CC;
  return createFixedAssessment(
    isSmall ? rates.smallEngine : rates.largeEngine,
    `${rule} At ${formatInteger(vehicle.engineCc)} cc, it pays the ${isSmall ? 'lower' : 'higher'} rate.`,
  );
}

function assessByCo2({ vehicle, period, rates }: TaxInputs): TaxAssessment {
  const rule = 'Cars registered from March 2001 to March 2017 pay by CO₂.';
  const getBandPounds = (band: Co2Band, registrationDate: IsoDate): number =>
    registrationDate < BAND_K_CAP_END ? Math.min(rates.bands[band], rates.bands.K) : rates.bands[band];

  // DVLA records 0 g/km for some combustion cars that have no approved figure.
  const co2Gkm = isZeroEmission(vehicle.fuelType) ? 0 : vehicle.co2Gkm || undefined;
  if (co2Gkm === undefined) {
    return {
      minPounds: rates.bands.A,
      maxPounds: getBandPounds('M', period.latestDate),
      reason: `${rule} We have no CO₂ figure for it.`,
    };
  }
  const band = CO2_BANDS.find(([, maxGkm]) => co2Gkm <= maxGkm)?.[0] ?? 'M';
  const minPounds = getBandPounds(band, period.earliestDate);
  const capText =
    minPounds < rates.bands[band] ? ', but a car registered before 23 March 2006 pays band K' : '';
  return {
    minPounds,
    maxPounds: getBandPounds(band, period.latestDate),
    reason: `${rule} Its ${co2Gkm} g/km is band ${band}${capText}.`,
  };
}

function assessFlatRate({ vehicle, period, rates, today }: TaxInputs): TaxAssessment {
  const rule = `Cars registered from April 2017 pay a standard ${formatPounds(rates.standard)}.`;
  const supplement = `${formatPounds(rates.supplement)} expensive-car supplement`;
  const range = { minPounds: rates.standard, maxPounds: rates.standard + rates.supplement };
  const isElectric = isZeroEmission(vehicle.fuelType);
  const { supplementEndDate } = vehicle;

  const lastPossibleDate =
    supplementEndDate ?? addToDate(period.latestDate, SUPPLEMENT_MAX_AGE_YEARS, 'year');
  if (lastPossibleDate < today || (isElectric && period.latestDate < ZERO_EMISSION_SUPPLEMENT_START)) {
    return createFixedAssessment(rates.standard, rule);
  }
  if (!supplementEndDate) {
    return vehicle.taxStatus === 'Unknown'
      ? {
          ...range,
          reason: `${rule} Without its tax record we cannot tell whether the ${supplement} applies.`,
        }
      : createFixedAssessment(rates.standard, `${rule} DVLA's record shows no ${supplement}.`);
  }
  if (
    isElectric &&
    period.latestDate < ZERO_EMISSION_THRESHOLD_RISE &&
    today >= ZERO_EMISSION_THRESHOLD_RISE
  ) {
    return {
      ...range,
      reason: `${rule} The ${supplement} on its record now applies only if its list price was over £50,000.`,
    };
  }
  return createFixedAssessment(
    range.maxPounds,
    `${rule} It also pays the ${supplement} until ${formatDate(supplementEndDate)}.`,
  );
}

/** Applies the rule of the car's registration era. Every era starts on the 1st, so a month never spans two. */
export function assessCarTax(inputs: TaxInputs): TaxAssessment {
  if (inputs.period.earliestDate < CO2_ERA_START) return assessByEngineSize(inputs);
  return inputs.period.earliestDate < FLAT_RATE_ERA_START ? assessByCo2(inputs) : assessFlatRate(inputs);
}
