import { addToDate, type IsoDate } from '../calendar';
import type { Explanation, ExternalLink, LabelledValue, Tone, Vehicle } from '../model';
import { getVehicleClass } from '../national';
import { getAgeStartDate, isZeroEmission } from '../vehicle';
import { checkCompliance, parseEuroLevel, type Compliance, type ZoneVehicleClass } from './emissionStandard';
import { getRegistrationPeriod } from './registrationPeriod';
import { qualifiesAsHistoric } from './yearlyTax';

const SCOTTISH_HISTORIC_AGE_YEARS = 30;

interface Zone {
  name: string;
  restrictedClasses: ZoneVehicleClass[];
  /** Classes that the zone may restrict by local option. */
  optionalClasses?: ZoneVehicleClass[];
  penalty: 'Charged' | 'Banned';
  mayExempt: (vehicle: Vehicle, today: IsoDate) => boolean;
}

const CHARGING_ZONE = { penalty: 'Charged', mayExempt: qualifiesAsHistoric } as const;
const LONDON_ZONE: Zone = {
  ...CHARGING_ZONE,
  name: 'London ULEZ',
  restrictedClasses: ['car', 'van', 'motorcycle'],
};

const OTHER_ZONES: Zone[] = [
  {
    ...CHARGING_ZONE,
    name: 'Birmingham, Bristol',
    restrictedClasses: ['car', 'van'],
    optionalClasses: ['motorcycle'],
  },
  { ...CHARGING_ZONE, name: 'Bath, Bradford, Sheffield, Tyneside', restrictedClasses: ['van'] },
  { ...CHARGING_ZONE, name: 'Portsmouth', restrictedClasses: [] },
  {
    name: 'Aberdeen, Dundee, Edinburgh, Glasgow',
    restrictedClasses: ['car', 'van'],
    penalty: 'Banned',
    mayExempt: (vehicle, today) =>
      (getAgeStartDate(vehicle) ?? today) <= addToDate(today, -SCOTTISH_HISTORIC_AGE_YEARS, 'year'),
  },
];

const OFFICIAL_CHECKERS: ExternalLink[] = [
  { label: 'London: TfL checker', url: 'https://tfl.gov.uk/modes/driving/check-your-vehicle/' },
  { label: 'England: Clean Air Zone checker', url: 'https://www.gov.uk/clean-air-zones' },
  {
    label: 'Scotland: Low Emission Zone checker',
    url: 'https://www.lowemissionzones.scot/vehicle-registration-checker',
  },
];

export interface EmissionZones {
  london: Required<LabelledValue>;
  /** Its rows hold the result for every zone, London first. */
  explanation: Explanation;
}

function evaluateZone(
  zone: Zone,
  vehicleClass: ZoneVehicleClass,
  compliance: Compliance,
  mayBeExempt: boolean,
): [string, Tone] {
  const isLocalOption = zone.optionalClasses?.includes(vehicleClass);
  if (!zone.restrictedClasses.includes(vehicleClass) && !isLocalOption) return ['Not restricted', 'good'];
  if (compliance === 'meets') return ['Meets it', 'good'];
  if (compliance === 'likely-meets') return ['Likely meets it', 'good'];
  if (compliance === 'meets-if-petrol') return ['Likely meets it if petrol', 'neutral'];
  if (mayBeExempt) return ['May be exempt', 'neutral'];
  if (compliance === 'unknown' || isLocalOption) return ['Cannot tell', 'neutral'];
  return [compliance === 'fails' ? zone.penalty : `Likely ${zone.penalty.toLowerCase()}`, 'caution'];
}

function describeBasis(vehicle: Vehicle): string {
  if (isZeroEmission(vehicle.fuelType)) return 'It has no exhaust emissions.';
  const euroLevel = parseEuroLevel(vehicle.euroStatus);
  if (euroLevel) return `Based on its fuel and its recorded standard, Euro ${euroLevel}.`;
  const period = getRegistrationPeriod(vehicle);
  return period
    ? `Its Euro standard is not recorded, so this is an estimate from its fuel and first registration, ${period.text}.`
    : 'Neither its Euro standard nor its first registration is recorded.';
}

/** Returns `undefined` for lorries, buses and other classes whose rules the app does not hold. */
export function assessEmissionZones(vehicle: Vehicle, today: IsoDate): EmissionZones | undefined {
  const knownClass = getVehicleClass(vehicle);
  if (knownClass === 'other') return undefined;
  const vehicleClass = knownClass === 'unknown' ? 'car' : knownClass;
  const compliance = checkCompliance(vehicle, vehicleClass);

  const toRow = (zone: Zone): Required<LabelledValue> => {
    const [result, tone] = evaluateZone(zone, vehicleClass, compliance, zone.mayExempt(vehicle, today));
    const needsCondition = knownClass === 'unknown' && result !== 'Cannot tell';
    return { label: zone.name, value: needsCondition ? `${result}, if this is a car` : result, tone };
  };
  const london = toRow(LONDON_ZONE);
  return {
    london,
    explanation: {
      title: 'Emission zones',
      summary: describeBasis(vehicle),
      rows: [london, ...OTHER_ZONES.map(toRow)],
      notes: [
        'Zones ask for Euro 4 from petrol engines, Euro 6 from diesels and Euro 3 from motorcycles.',
        'A private car that falls short pays £12.50 a day in London, £8 in Birmingham and £9 in Bristol. Scottish zones fine it £60. Rules change, so check with the zone before you buy.',
      ],
      links: OFFICIAL_CHECKERS,
    },
  };
}
