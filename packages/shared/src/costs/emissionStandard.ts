import type { IsoDate } from '../calendar';
import type { Vehicle } from '../model';
import { getFuelKind, isZeroEmission } from '../vehicle';
import { getRegistrationPeriod } from './registrationPeriod';

export type ZoneVehicleClass = 'car' | 'van' | 'motorcycle';
export type Compliance = 'meets' | 'likely-meets' | 'meets-if-petrol' | 'likely-fails' | 'fails' | 'unknown';

interface Standard {
  euroLevel: number;
  /** Vehicles first registered from this date usually comply. */
  usualFromDate: IsoDate;
  /** Small vans complied from this earlier date, but the record does not say whether a van is small. */
  smallVanFromDate?: IsoDate;
}

const MOTORCYCLE_STANDARD: Standard = { euroLevel: 3, usualFromDate: '2007-07-01' };

const STANDARDS: Record<ZoneVehicleClass, Record<'petrol' | 'diesel', Standard>> = {
  car: {
    petrol: { euroLevel: 4, usualFromDate: '2006-01-01' },
    diesel: { euroLevel: 6, usualFromDate: '2015-09-01' },
  },
  van: {
    petrol: { euroLevel: 4, usualFromDate: '2007-01-01', smallVanFromDate: '2006-01-01' },
    diesel: { euroLevel: 6, usualFromDate: '2016-09-01', smallVanFromDate: '2015-09-01' },
  },
  motorcycle: { petrol: MOTORCYCLE_STANDARD, diesel: MOTORCYCLE_STANDARD },
};

const ROMAN_LEVELS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

/** Reads the level from DVLA's spellings: "EURO6", "Euro 5", "EURO 6 AD", "EuroVI AG". */
export function parseEuroLevel(euroStatus = ''): number | undefined {
  const level = /^(?:EURO)?[\s-]*([1-7](?!\d)|VI{0,2}|IV|I{1,3})/.exec(euroStatus.toUpperCase())?.[1];
  return level ? Number(level) || ROMAN_LEVELS.indexOf(level) + 1 : undefined;
}

function checkStandard(vehicle: Vehicle, standard: Standard): Compliance {
  const euroLevel = parseEuroLevel(vehicle.euroStatus);
  if (euroLevel) return euroLevel >= standard.euroLevel ? 'meets' : 'fails';

  const registrationDate = getRegistrationPeriod(vehicle)?.earliestDate;
  if (!registrationDate) return 'unknown';
  if (registrationDate >= standard.usualFromDate) return 'likely-meets';
  return registrationDate >= (standard.smallVanFromDate ?? standard.usualFromDate)
    ? 'unknown'
    : 'likely-fails';
}

/** Checks the vehicle against the emission standard that every UK zone uses. */
export function checkCompliance(vehicle: Vehicle, vehicleClass: ZoneVehicleClass): Compliance {
  if (isZeroEmission(vehicle.fuelType)) return 'meets';
  const asPetrol = checkStandard(vehicle, STANDARDS[vehicleClass].petrol);
  const asDiesel = checkStandard(vehicle, STANDARDS[vehicleClass].diesel);
  const fuelKind = getFuelKind(vehicle.fuelType);
  if (fuelKind === 'petrol') return asPetrol;
  if (fuelKind === 'diesel' || fuelKind === 'diesel-hybrid') return asDiesel;
  if (fuelKind !== 'hybrid') return 'unknown';
  // "Hybrid electric" does not say which fuel the engine burns.
  return asPetrol === asDiesel || asPetrol === 'unknown' ? asPetrol : 'meets-if-petrol';
}
