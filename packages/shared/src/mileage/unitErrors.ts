import { convertToMiles } from '../format';
import type { DistanceUnit } from '../model';
import { getAnnualRate, getRateRatio, getUsualRate, isImpossibleRise, type Timeline } from './rates';
import { RETEST_TOLERANCE_MILES, type MileagePoint, type Reading, type ReadingGroup } from './readings';

const MIN_USUAL_MULTIPLE = 2;

function readAsUnit(reading: Reading, unit: DistanceUnit): MileagePoint {
  return { date: reading.date, miles: convertToMiles(reading.recordedValue, unit) };
}

/** True when the step into the group at `index` is out of line as labelled and fits when read in `unit`. */
function fitsOnlyAsUnit(timeline: Timeline, index: number, unit: DistanceUnit): boolean {
  const start = timeline.groups[index - 1]?.last;
  const end = timeline.groups[index]?.first;
  if (!start || !end) return false;

  const usualRate = getUsualRate(timeline, end.recordedUnit === unit ? index - 1 : index);
  const relabelledStart = readAsUnit(start, unit);
  const relabelledEnd = readAsUnit(end, unit);
  const tolerance = start.visitIndex === end.visitIndex ? RETEST_TOLERANCE_MILES : 0;
  if (relabelledEnd.miles < relabelledStart.miles - tolerance) return false;
  if (isImpossibleRise(relabelledStart, relabelledEnd, usualRate)) return false;
  if (end.miles < start.miles) return true;

  const labelledRate = getAnnualRate(start, end);
  const relabelledRate = getAnnualRate(relabelledStart, relabelledEnd);
  return labelledRate / usualRate > Math.max(MIN_USUAL_MULTIPLE, getRateRatio(relabelledRate, usualRate));
}

/** Returns each run of groups that is labelled in the history's less common unit but fits the more common one. */
export function findMislabelledRuns(timeline: Timeline): ReadingGroup[][] {
  const { groups } = timeline;
  const kmCount = groups.filter((group) => group.first.recordedUnit === 'km').length;
  const commonUnit = kmCount * 2 > groups.length ? 'km' : 'mi';

  const runs: ReadingGroup[][] = [];
  let startIndex = 0;
  for (let endIndex = 0; endIndex <= groups.length; endIndex += 1) {
    if ((groups[endIndex]?.first.recordedUnit ?? commonUnit) !== commonUnit) continue;
    const boundaryIndexes = endIndex > startIndex ? [startIndex, endIndex] : [];
    if (boundaryIndexes.some((index) => fitsOnlyAsUnit(timeline, index, commonUnit))) {
      runs.push(groups.slice(startIndex, endIndex));
    }
    startIndex = endIndex + 1;
  }
  return runs;
}
