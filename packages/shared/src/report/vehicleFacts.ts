import { formatDate, type IsoDate } from '../calendar';
import { getRegistrationPeriod } from '../costs';
import { formatInteger, toSentenceCase } from '../format';
import type { ExternalLink, LabelledValue, Vehicle } from '../model';
import { formatAge, formatFuel, getAgeYears, getFuelKind } from '../vehicle';

export const OPEN_GOVERNMENT_LICENCE: ExternalLink = {
  label: 'Contains public sector information licensed under the Open Government Licence v3.0.',
  url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
};

const RECALL_LABELS = { Outstanding: 'Outstanding', Repaired: 'All repaired', NoneFound: 'None found' };

/** Returns the lines under the vehicle's name: "Grey · Diesel · 11.6 years old" and "First used 15 June 2015". */
export function listHeaderLines(vehicle: Vehicle, today: IsoDate): string[] {
  const { colour, fuelType, firstUsedDate } = vehicle;
  const ageYears = getAgeYears(vehicle, today);
  const traits = [
    colour && toSentenceCase(colour),
    fuelType && formatFuel(fuelType),
    ageYears !== undefined && `${formatAge(ageYears)} old`,
  ];
  return [
    traits.filter(Boolean).join(' · '),
    firstUsedDate ? `First used ${formatDate(firstUsedDate)}` : '',
  ].filter(Boolean);
}

/** Lists the emissions and specification facts that the record holds. */
export function listSpecifications(vehicle: Vehicle): LabelledValue[] {
  const { co2Gkm, engineCc, wheelplan, revenueWeightKg, v5cIssuedDate, supplementEndDate, recallStatus } =
    vehicle;
  // DVLA records 0 g/km for a combustion engine that has no approved figure.
  const isCo2Placeholder = co2Gkm === 0 && ['petrol', 'diesel'].includes(getFuelKind(vehicle.fuelType));
  const valuesByLabel = {
    'CO₂': co2Gkm !== undefined && !isCo2Placeholder && `${co2Gkm} g/km`,
    'Euro status': vehicle.euroStatus?.replace(/^euro\s*/i, 'Euro '),
    Engine: engineCc && `${formatInteger(engineCc)} cc`,
    'Year of manufacture': vehicle.manufactureYear?.toString(),
    'First registered': getRegistrationPeriod(vehicle)?.text,
    Wheelplan: wheelplan && toSentenceCase(wheelplan),
    'Type approval': vehicle.typeApproval,
    'Revenue weight': revenueWeightKg && `${formatInteger(revenueWeightKg)} kg`,
    'Logbook (V5C) issued': v5cIssuedDate && formatDate(v5cIssuedDate),
    'Tax supplement end date': supplementEndDate && formatDate(supplementEndDate),
    'Safety recalls': recallStatus && RECALL_LABELS[recallStatus],
    'Marked for export': vehicle.markedForExport && 'Yes',
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? { label, value } : []));
}
