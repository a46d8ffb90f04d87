import { countDaysBetween, DAYS_PER_YEAR, getYear, type IsoDate } from '../calendar';
import { convertFromMiles } from '../format';
import type { AnalysisOptions, Tone, Vehicle } from '../model';
import { getAgeStartDate } from '../vehicle';
import type { MileageAnalysis } from './mileageAnalysis';

const MAX_AXIS_SECTIONS = 4;
const MAX_YEAR_LABELS = 5;
const MAX_BAR_LABELS = 8;
/** About one slice for each dot's width on a phone. */
const TIME_SLICE_COUNT = 40;

export interface ChartAxis {
  maxValue: number;
  /** From zero upwards, evenly spaced. */
  labels: string[];
}

/** Values are in the display unit. Both the app's charts and the PDF's draw from these models. */
export interface YearChart {
  axis: ChartAxis;
  averageValue: number;
  /** `position` is the bar's centre, from 0 to 1. */
  bars: { year: number; position: number; value?: number; flagTone?: Tone }[];
  /** One bar in this many has room for a label. */
  labelStep: number;
}

interface OdometerPoint {
  /** Position along the time axis, from 0 to 1. */
  position: number;
  value: number;
  expectedValue?: number;
  flagTone?: Tone;
}

export interface OdometerChart {
  axis: ChartAxis;
  points: OdometerPoint[];
  yearLabels: { year: number; position: number }[];
}

function buildAxis(values: number[]): ChartAxis {
  const largestValue = Math.max(100, ...values);
  const magnitude = 10 ** Math.floor(Math.log10(largestValue / MAX_AXIS_SECTIONS));
  const multiplier =
    [1, 2, 2.5, 5].find((factor) => factor * magnitude * MAX_AXIS_SECTIONS >= largestValue) ?? 10;
  const step = multiplier * magnitude;
  const sectionCount = Math.ceil(largestValue / step);
  const ticks = Array.from({ length: sectionCount + 1 }, (_, index) => index * step);
  return {
    maxValue: sectionCount * step,
    labels: ticks.map((tick) => (tick >= 1000 ? `${tick / 1000}k` : String(tick))),
  };
}

export function buildYearChart(
  { years }: MileageAnalysis,
  { unit, baselineAnnualMiles }: AnalysisOptions,
): YearChart | undefined {
  if (years.length === 0) return undefined;
  const averageValue = convertFromMiles(baselineAnnualMiles, unit);
  const bars = years.map(({ year, miles, discrepancy }, index) => ({
    year,
    position: (index + 0.5) / years.length,
    value: miles === undefined ? undefined : convertFromMiles(miles, unit),
    flagTone: discrepancy?.tone,
  }));
  return {
    axis: buildAxis([averageValue, ...bars.map((bar) => bar.value ?? 0)]),
    averageValue,
    bars,
    labelStep: Math.ceil(bars.length / MAX_BAR_LABELS),
  };
}

/** Returns the value at `position` on the line through `points`, or the nearest end's value beyond it. */
function interpolateValue(points: OdometerPoint[], position: number): number {
  const after = points.find((point) => point.position >= position);
  const before = points.findLast((point) => point.position < position);
  if (!before || !after) return (before ?? after)?.value ?? 0;
  const fraction = (position - before.position) / (after.position - before.position);
  return before.value + fraction * (after.value - before.value);
}

/** Keeps the first point, the last in each slice of the axis, and each flagged point with the one before it. */
function downsamplePoints(points: OdometerPoint[]): OdometerPoint[] {
  const getSliceIndex = ({ position }: OdometerPoint): number => Math.round(position * TIME_SLICE_COUNT);
  return points.filter((point, index) => {
    const next = points[index + 1];
    return (
      index === 0 || !next || point.flagTone || next.flagTone || getSliceIndex(point) !== getSliceIndex(next)
    );
  });
}

/** Labels the anniversaries of `startDate`, so that annual tests sit above their own year. */
function listYearLabels(startDate: IsoDate, dayCount: number): OdometerChart['yearLabels'] {
  const wholeYearCount = Math.floor((dayCount + 31) / DAYS_PER_YEAR);
  const step = Math.max(1, Math.ceil(wholeYearCount / (MAX_YEAR_LABELS - 1)));
  return Array.from({ length: Math.floor(wholeYearCount / step) + 1 }, (_, index) => ({
    year: getYear(startDate) + index * step,
    position: Math.min(1, (index * step * DAYS_PER_YEAR) / dayCount),
  }));
}

/** A reading that is set aside is drawn as a flagged point on the line that bridges its neighbours. */
export function buildOdometerChart(
  mileage: MileageAnalysis,
  vehicle: Vehicle,
  options: AnalysisOptions,
): OdometerChart | undefined {
  const startDate = mileage.readings[0]?.date;
  const endDate = mileage.readings.at(-1)?.date;
  if (!startDate || !endDate || startDate === endDate) return undefined;

  const dayCount = countDaysBetween(startDate, endDate);
  const ageStartDate = getAgeStartDate(vehicle);
  const expectedPerDay = convertFromMiles(options.baselineAnnualMiles, options.unit) / DAYS_PER_YEAR;
  const tonesByReading = new Map(
    mileage.discrepancies.flatMap(({ reading, excludedReadings, tone }) =>
      [reading, ...excludedReadings].map((flaggedReading) => [flaggedReading, tone] as const),
    ),
  );
  const acceptedReadings = new Set(mileage.acceptedReadings);
  const rawPoints = mileage.readings.map((reading) => ({
    position: countDaysBetween(startDate, reading.date) / dayCount,
    value: convertFromMiles(reading.miles, options.unit),
    expectedValue: ageStartDate
      ? Math.max(0, countDaysBetween(ageStartDate, reading.date)) * expectedPerDay
      : undefined,
    flagTone: tonesByReading.get(reading),
    isAccepted: acceptedReadings.has(reading),
  }));
  const acceptedPoints = rawPoints.filter((point) => point.isAccepted);
  const points = rawPoints.map(({ isAccepted, ...point }) =>
    isAccepted ? point : { ...point, value: interpolateValue(acceptedPoints, point.position) },
  );
  return {
    axis: buildAxis(points.flatMap((point) => [point.value, point.expectedValue ?? 0])),
    points: downsamplePoints(points),
    yearLabels: listYearLabels(startDate, dayCount),
  };
}
