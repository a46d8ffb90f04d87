import { addToDate, type IsoDate } from '../calendar';
import type { MotTestBody, ReportBody, Vehicle } from '../model';
import { getAgeStartDate } from '../vehicle';

const FIRST_TEST_AGE_YEARS = 3;
const EXEMPTION_AGE_YEARS = 40;

/** Returns the latest expiry among passed tests, or else the expiry that DVLA holds. */
export function getMotExpiryDate(vehicle: Vehicle, tests: MotTestBody[]): IsoDate | undefined {
  const expiryDates = tests.flatMap((test) => (test.result === 'Passed' && test.expiryDate) || []);
  return expiryDates.sort().at(-1) ?? vehicle.motExpiryDate;
}

/** Returns when an untested vehicle's first MOT is due. Without DVSA's date, only a future date is inferred. */
function getFirstMotDueDate(vehicle: Vehicle, today: IsoDate): IsoDate | undefined {
  if (vehicle.firstMotDueDate) return vehicle.firstMotDueDate;
  const startDate = getAgeStartDate(vehicle);
  const thirdAnniversary = startDate && addToDate(startDate, FIRST_TEST_AGE_YEARS, 'year');
  return thirdAnniversary && thirdAnniversary >= today ? thirdAnniversary : undefined;
}

/** Returns the date by which the next MOT is needed: the current expiry or the first due date. */
export function getMotDueDate({ vehicle, tests }: ReportBody, today: IsoDate): IsoDate | undefined {
  return (
    getMotExpiryDate(vehicle, tests) ?? (tests.length === 0 ? getFirstMotDueDate(vehicle, today) : undefined)
  );
}

/** True when the vehicle was built or first used over 40 years before `date`. */
export function mayBeMotExempt(vehicle: Vehicle, date: IsoDate): boolean {
  // A rebuilt or imported classic can have a first-use date decades after its manufacture.
  const latestBuildDate = vehicle.manufactureYear ? `${vehicle.manufactureYear}-12-31` : undefined;
  const cutoffDate = addToDate(date, -EXEMPTION_AGE_YEARS, 'year');
  return [getAgeStartDate(vehicle), latestBuildDate].some((startDate) => startDate && startDate < cutoffDate);
}

/** Derives the MOT status on `today`. `vehicle.motStatus` decides only when there is no date and no test. */
export function resolveMotStatus(
  vehicle: Vehicle,
  tests: MotTestBody[],
  today: IsoDate,
): Vehicle['motStatus'] {
  const expiryDate = getMotExpiryDate(vehicle, tests);
  if (expiryDate ? expiryDate >= today : vehicle.motStatus === 'Valid') return 'Valid';
  if (mayBeMotExempt(vehicle, today)) return 'NotRequired';

  const hasOnlyFailures = tests.length > 0 && tests.every((test) => test.result === 'Failed');
  return expiryDate || hasOnlyFailures ? 'Expired' : vehicle.motStatus;
}
