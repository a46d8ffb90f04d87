import { getYear, type IsoDate } from '../calendar';
import { formatDistance } from '../format';
import type { TestHistory } from '../history';
import { listDiscontinuities, type MileageAnalysis } from '../mileage';
import type { DistanceUnit, Explanation, Vehicle } from '../model';
import { getAgeStartDate } from '../vehicle';
import {
  ALL_CARS_FAIL_PERCENT_BY_YEAR,
  findModelFigures,
  NATIONAL_FIGURES_CREDIT,
  ODOMETER_MILES_BY_AGE,
  type OdometerQuartiles,
} from './figures';
import { getVehicleClass } from './vehicleClass';

export interface ComparedValue {
  label: string;
  value: number;
  text: string;
}

export interface NationalComparison {
  sentence: string;
  subject: ComparedValue;
  reference: ComparedValue;
  explanation: Explanation;
}

function countWholeYears(start: IsoDate, end: IsoDate): number {
  return getYear(end) - getYear(start) - (end.slice(5) < start.slice(5) ? 1 : 0);
}

function describeQuartile(miles: number, { lowerQuartile, upperQuartile }: OdometerQuartiles): string {
  if (miles < lowerQuartile) return 'lowest quarter';
  return miles > upperQuartile ? 'highest quarter' : 'middle half';
}

function compareOdometer(
  vehicle: Vehicle,
  mileage: MileageAnalysis,
  unit: DistanceUnit,
): NationalComparison[] {
  const startDate = getAgeStartDate(vehicle);
  const reading = mileage.latestReading;
  if (!startDate || !reading || listDiscontinuities(mileage).length > 0) return [];
  const age = countWholeYears(startDate, reading.date);
  const quartiles = ODOMETER_MILES_BY_AGE[age];
  if (!quartiles) return [];

  const readingText = formatDistance(reading.miles, unit);
  const medianText = formatDistance(quartiles.median, unit);
  return [
    {
      sentence: `At its last reading it was in the ${describeQuartile(reading.miles, quartiles)} of ${age}-year-old cars.`,
      subject: { label: 'This car', value: reading.miles, text: readingText },
      reference: { label: 'Typical', value: quartiles.median, text: medianText },
      explanation: {
        title: 'Mileage for its age',
        summary: `Its last reading, beside the readings of cars aged ${age} at their MOT in Great Britain in 2025.`,
        rows: [
          { label: 'This car', value: readingText },
          { label: 'A quarter are below', value: formatDistance(quartiles.lowerQuartile, unit) },
          { label: 'Half are below', value: medianText },
          { label: 'A quarter are above', value: formatDistance(quartiles.upperQuartile, unit) },
        ],
        links: [NATIONAL_FIGURES_CREDIT],
      },
    },
  ];
}

function compareModelFailures(vehicle: Vehicle): NationalComparison[] {
  const modelFigures = findModelFigures(vehicle);
  if (!modelFigures || !vehicle.firstUsedDate) return [];
  const year = getYear(vehicle.firstUsedDate);
  const modelPercent = modelFigures.failPercentByYear[year];
  const allCarsPercent = ALL_CARS_FAIL_PERCENT_BY_YEAR[year];
  if (modelPercent === undefined || allCarsPercent === undefined) return [];

  const modelName = `${year} ${modelFigures.make} ${modelFigures.model}`;
  const subject = { label: 'This model', value: modelPercent, text: `${modelPercent.toFixed(1)}%` };
  const reference = {
    label: `All ${year} cars`,
    value: allCarsPercent,
    text: `${allCarsPercent.toFixed(1)}%`,
  };
  return [
    {
      sentence: `A ${modelName} fails ${subject.text} of MOTs at the first attempt.`,
      subject,
      reference,
      explanation: {
        title: 'First-time failures',
        summary:
          'The share of first attempts that failed in Great Britain in 2025, faults repaired during the test included.',
        rows: [
          { label: modelName, value: subject.text },
          { label: reference.label, value: reference.text },
        ],
        notes: [
          "This describes the model, not this car. This car's own failure rate counts retests too, so the two cannot be compared.",
        ],
        links: [NATIONAL_FIGURES_CREDIT],
      },
    },
  ];
}

/** The figures cover cars tested in Great Britain. Any other vehicle gets no comparison. */
export function compareWithSimilarCars(
  vehicle: Vehicle,
  history: TestHistory,
  mileage: MileageAnalysis,
  unit: DistanceUnit,
): NationalComparison[] {
  if (getVehicleClass(vehicle) !== 'car' || history.latestTest?.source === 'NorthernIreland') return [];
  return [...compareOdometer(vehicle, mileage, unit), ...compareModelFailures(vehicle)];
}
