import { z } from 'zod';

import { MS_PER_DAY } from '../calendar';
import { vehicleReportSchema, type ProviderResults, type VehicleReport } from '../model';
import { formatVehicleLabel } from '../vehicle';

const HALVES = ['mot', 'tax'] as const;

export const savedReportSchema = z.object({
  report: vehicleReportSchema,
  /** When the backend last returned a report. */
  checkedAt: z.iso.datetime(),
  /** When each provider last returned a record. Absent if it never has. */
  motFetchedAt: z.iso.datetime().optional(),
  taxFetchedAt: z.iso.datetime().optional(),
  /** The vehicle that the saved report described before the plate moved to this one. */
  previousVehicleLabel: z.string().optional(),
});

export type SavedReport = z.infer<typeof savedReportSchema>;

/** Returns `report.providers`, or derives it from the availability flags when the body has none. */
export function getProviderResults({
  providers,
  vehicle,
  motAvailable,
  taxAvailable,
}: VehicleReport): ProviderResults {
  const found = { outcome: 'found', make: vehicle.make } as const;
  const failed = { outcome: 'failed' } as const;
  return providers ?? { mot: motAvailable ? found : failed, tax: taxAvailable ? found : failed };
}

/** True when one provider now gives another make or first-use year than it gave before. */
export function isDifferentVehicle(previous: ProviderResults, current: ProviderResults): boolean {
  return HALVES.some((half) =>
    (['make', 'firstUseYear'] as const).some((field) => {
      const [before, after] = [previous, current].map((results) =>
        results[half][field]?.toString().toUpperCase(),
      );
      return before !== undefined && after !== undefined && before !== after;
    }),
  );
}

/** Combines the MOT half of one report with the tax half of another. */
function combineHalves(
  motSource: VehicleReport,
  taxSource: VehicleReport,
): Pick<VehicleReport, 'vehicle' | 'tests'> {
  const { model, firstUsedDate, firstRegistrationDate, firstMotDueDate, recallStatus, fetchedAt } =
    motSource.vehicle;
  return {
    vehicle: {
      ...motSource.vehicle,
      ...taxSource.vehicle,
      model,
      firstUsedDate,
      firstRegistrationDate,
      firstMotDueDate,
      recallStatus,
      fetchedAt,
    },
    tests: motSource.tests,
  };
}

/** Applies a `fetched` report to the `saved` one. A half that failed or has no record never replaces a saved half. */
export function applyRefresh(
  saved: SavedReport | undefined,
  fetched: VehicleReport,
  nowMs: number,
): SavedReport {
  const checkedAt = new Date(nowMs).toISOString();
  const results = getProviderResults(fetched);
  const replacement: SavedReport = {
    report: fetched,
    checkedAt,
    motFetchedAt: results.mot.outcome === 'found' ? checkedAt : undefined,
    taxFetchedAt: results.tax.outcome === 'found' ? checkedAt : undefined,
  };
  if (!saved) return replacement;

  const savedResults = getProviderResults(saved.report);
  if (isDifferentVehicle(savedResults, results)) {
    return { ...replacement, previousVehicleLabel: formatVehicleLabel(saved.report.vehicle) };
  }

  const keepsMot = saved.motFetchedAt !== undefined && !replacement.motFetchedAt;
  const keepsTax = saved.taxFetchedAt !== undefined && !replacement.taxFetchedAt;
  return {
    report: {
      ...combineHalves(keepsMot ? saved.report : fetched, keepsTax ? saved.report : fetched),
      motAvailable: fetched.motAvailable && !keepsMot,
      taxAvailable: fetched.taxAvailable && !keepsTax,
      providers: {
        mot: { ...(keepsMot ? savedResults : results).mot, outcome: results.mot.outcome },
        tax: { ...(keepsTax ? savedResults : results).tax, outcome: results.tax.outcome },
      },
    },
    checkedAt,
    motFetchedAt: replacement.motFetchedAt ?? saved.motFetchedAt,
    taxFetchedAt: replacement.taxFetchedAt ?? saved.taxFetchedAt,
    previousVehicleLabel: saved.previousVehicleLabel,
  };
}

export function hasFailedHalf(report: VehicleReport): boolean {
  return Object.values(getProviderResults(report)).some(
    ({ outcome }) => outcome === 'failed' || outcome === 'throttled',
  );
}

/** True within 24 hours of the last check, unless a half failed then. */
export function isReportFresh({ report, checkedAt }: SavedReport, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(checkedAt);

  return ageMs >= 0 && ageMs < MS_PER_DAY && !hasFailedHalf(report);
}
