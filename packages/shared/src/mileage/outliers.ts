import { KM_PER_MILE } from '../format';
import {
  getAnnualRate,
  getPointBefore,
  getRateRatio,
  getUsualRate,
  isImpossibleRise,
  NATIONAL_ANNUAL_RATE,
  type Timeline,
} from './rates';
import type { MileagePoint, ReadingGroup } from './readings';

const LARGE_DROP_MILES = 5000;
const MAX_FIT_RATIO = 1.6;

/** How many times the usual rate a jump must be before one wrong reading is likelier than a lasting drop. */
const MIN_JUMP_MULTIPLE = {
  smallDrop: 1.5,
  largeDrop: 2.7,
  largeDropWithSmoothBridge: 1.8,
  firstReading: 3,
  firstReadingInOtherUnit: 2,
};

/** A bridge is smooth when the jump is at least this many times further from the usual rate than it is. */
const SMOOTH_BRIDGE_FACTOR = 1.25;
const IMPLAUSIBLE_FINAL_RISE = { minAnnualRate: 40_000, minUsualMultiple: 5 };

export interface Outlier {
  index: number;
  cause: 'wrong-unit' | 'outlier';
}

interface Candidate {
  index: number;
  group: ReadingGroup;
  before?: MileagePoint;
  after?: MileagePoint;
  usualRate: number;
}

function buildCandidate(timeline: Timeline, index: number, group: ReadingGroup): Candidate {
  const before = getPointBefore(timeline, index);
  const after = timeline.groups[index + 1]?.first;
  return { index, group, before, after, usualRate: getUsualRate(timeline, index) };
}

/** Returns how far from the usual rate the readings are once the candidate is removed. */
function getBridgeRatio({ before, after, usualRate }: Candidate): number {
  return before && after ? getRateRatio(getAnnualRate(before, after), usualRate) : 1;
}

/** True when the candidate's reading, multiplied by `factor`, lies between its neighbours at near the usual rate. */
function fitsWhenScaled({ index, group, before, after, usualRate }: Candidate, factor: number): boolean {
  const scaled = { date: group.first.date, miles: group.first.miles * factor };
  const rates = [index > 0 && before && getAnnualRate(before, scaled), after && getAnnualRate(scaled, after)];
  return rates.every(
    (rate) => typeof rate !== 'number' || (rate >= 0 && getRateRatio(rate, usualRate) <= MAX_FIT_RATIO),
  );
}

function fitsOtherUnit(candidate: Candidate): boolean {
  return fitsWhenScaled(
    candidate,
    candidate.group.first.recordedUnit === 'km' ? KM_PER_MILE : 1 / KM_PER_MILE,
  );
}

function risesWithout({ before, after }: Candidate): boolean {
  return after !== undefined && after.miles >= (before?.miles ?? 0);
}

/** Returns the steeper of the rises into and out of the candidate, as a multiple of the usual rate. */
function getJumpMultiple({ group, before, after, usualRate }: Candidate): number {
  const rateInto = before ? getAnnualRate(before, group.first) : 0;
  const rateOutOf = after ? getAnnualRate(group.last, after) : 0;
  return Math.max(rateInto, rateOutOf) / usualRate;
}

/** Use before the first test often differs from later use, so the national rate counts equally here. */
function isUnusualFirstReading(candidate: Candidate): boolean {
  const blended = { ...candidate, usualRate: Math.sqrt(candidate.usualRate * NATIONAL_ANNUAL_RATE) };
  const { firstReading, firstReadingInOtherUnit } = MIN_JUMP_MULTIPLE;
  const minMultiple = fitsOtherUnit(candidate) ? firstReadingInOtherUnit : firstReading;
  return getJumpMultiple(blended) >= Math.max(minMultiple, getBridgeRatio(blended));
}

function hasUnusualJump(candidate: Candidate, isLargeDrop: boolean): boolean {
  if (candidate.index === 0) return isUnusualFirstReading(candidate);
  const { smallDrop, largeDrop, largeDropWithSmoothBridge } = MIN_JUMP_MULTIPLE;
  const jumpMultiple = getJumpMultiple(candidate);
  if (!isLargeDrop) return jumpMultiple >= smallDrop;
  const hasSmoothBridge = jumpMultiple >= getBridgeRatio(candidate) * SMOOTH_BRIDGE_FACTOR;
  return jumpMultiple >= (hasSmoothBridge ? largeDropWithSmoothBridge : largeDrop);
}

function selectFallCandidates(earlier: Candidate, later: Candidate): Candidate[] {
  const isLargeDrop = Math.round(earlier.group.last.miles - later.group.first.miles) >= LARGE_DROP_MILES;
  const isRetestError = earlier.group.last.visitIndex === later.group.first.visitIndex && !isLargeDrop;
  return [earlier, later].filter(
    (candidate) => risesWithout(candidate) && (isRetestError || hasUnusualJump(candidate, isLargeDrop)),
  );
}

function selectRiseCandidates(earlier: Candidate, later: Candidate): Candidate[] {
  const start = earlier.group.last;
  const end = later.group.first;
  if (isImpossibleRise(start, end, later.usualRate)) {
    return [earlier, later].filter(
      ({ before, after, usualRate }) => !before || !after || !isImpossibleRise(before, after, usualRate),
    );
  }
  const { minAnnualRate, minUsualMultiple } = IMPLAUSIBLE_FINAL_RISE;
  const isImplausibleRise =
    getAnnualRate(start, end) > Math.max(minAnnualRate, later.usualRate * minUsualMultiple);
  return !later.after && isImplausibleRise && (fitsOtherUnit(later) || fitsWhenScaled(later, 0.1))
    ? [later]
    : [];
}

/** Returns the one group whose removal explains a fall, or an impossible rise, into the group at `index`. */
export function findOutlier(timeline: Timeline, index: number, step: 'fall' | 'rise'): Outlier | undefined {
  const earlierGroup = timeline.groups[index - 1];
  const laterGroup = timeline.groups[index];
  if (!earlierGroup || !laterGroup) return undefined;
  const isFall = laterGroup.first.miles < earlierGroup.last.miles;
  if (isFall !== (step === 'fall')) return undefined;
  const isOrdinaryRise =
    !isFall && getAnnualRate(earlierGroup.last, laterGroup.first) <= IMPLAUSIBLE_FINAL_RISE.minAnnualRate;
  if (isOrdinaryRise) return undefined;

  const earlier = buildCandidate(timeline, index - 1, earlierGroup);
  const later = buildCandidate(timeline, index, laterGroup);
  const candidates = isFall ? selectFallCandidates(earlier, later) : selectRiseCandidates(earlier, later);
  const [best] = candidates.sort((a, b) => getBridgeRatio(a) - getBridgeRatio(b));
  return best && { index: best.index, cause: fitsOtherUnit(best) ? 'wrong-unit' : 'outlier' };
}
