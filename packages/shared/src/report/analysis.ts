import { toUkDate, type IsoDate } from '../calendar';
import { assessEmissionZones, estimateYearlyTax, type EmissionZones, type YearlyTax } from '../costs';
import { buildDefectLog, buildTroubleSpots, type DefectLog, type TroubleSpotGrid } from '../defects';
import { collectFindings, getHistoryVerdict, type HistoryVerdict } from '../findings';
import { buildTestHistory, summariseTests, type TestHistory, type TestSummary } from '../history';
import { analyseMileage, type MileageAnalysis } from '../mileage';
import {
  normaliseReport,
  type AnalysisOptions,
  type DistanceUnit,
  type Finding,
  type ReportBody,
  type Vehicle,
  type VehicleReport,
} from '../model';
import { compareWithSimilarCars, type NationalComparison } from '../national';
import { describeMotStatus, describeTaxStatus, type DueStatus } from '../status';
import type { SavedReport } from './savedReport';

interface HistoryAnalysis {
  options: AnalysisOptions;
  vehicle: Vehicle;
  history: TestHistory;
  defectLog: DefectLog;
  mileage: MileageAnalysis;
  findings: Finding[];
}

/** Everything that the report screen, the comparison and the PDF show. */
export interface ReportAnalysis extends HistoryAnalysis {
  checkedAtMs: number;
  motStatus: DueStatus;
  taxStatus: DueStatus;
  summary: TestSummary;
  verdict?: HistoryVerdict;
  troubleSpots: TroubleSpotGrid;
  similarCars: NationalComparison[];
  yearlyTax?: YearlyTax;
  emissionZones?: EmissionZones;
}

function analyseHistory(report: VehicleReport, options: AnalysisOptions): HistoryAnalysis {
  const { vehicle } = report;
  const history = buildTestHistory(report);
  const inputs = {
    options,
    vehicle,
    history,
    defectLog: buildDefectLog(history),
    mileage: analyseMileage(history, vehicle, options),
  };
  return { ...inputs, findings: collectFindings(inputs) };
}

/** Lists the findings for an API body, most important first. */
export function listFindings(
  report: ReportBody,
  options: Omit<AnalysisOptions, 'unit'> & { unit?: DistanceUnit },
): Finding[] {
  return analyseHistory(normaliseReport(report), { unit: 'mi', ...options }).findings;
}

export function analyseReport(saved: SavedReport, options: AnalysisOptions): ReportAnalysis {
  const { report, checkedAt } = saved;
  const { today, unit } = options;
  const historyAnalysis = analyseHistory(report, options);
  const { vehicle, history, defectLog, mileage, findings } = historyAnalysis;

  const getFetchedDate = (isAvailable: boolean, fetchedAt: string | undefined): IsoDate | undefined => {
    const instant = isAvailable ? checkedAt : fetchedAt;
    return instant ? toUkDate(Date.parse(instant)) : undefined;
  };
  return {
    ...historyAnalysis,
    checkedAtMs: Date.parse(checkedAt),
    motStatus: describeMotStatus(report, history, {
      today,
      fetchedDate: getFetchedDate(report.motAvailable, saved.motFetchedAt),
    }),
    taxStatus: describeTaxStatus(report, {
      today,
      fetchedDate: getFetchedDate(report.taxAvailable, saved.taxFetchedAt),
    }),
    summary: summariseTests(history),
    verdict: getHistoryVerdict(history, findings),
    troubleSpots: buildTroubleSpots(history, defectLog),
    similarCars: compareWithSimilarCars(vehicle, history, mileage, unit),
    yearlyTax: estimateYearlyTax(vehicle, today),
    emissionZones: assessEmissionZones(vehicle, today),
  };
}
