import {
  analyseReport,
  type AnalysisOptions,
  type ReportAnalysis,
  type SavedReport,
} from '@platetale/shared';

const analysesByReport = new WeakMap<SavedReport, ReportAnalysis>();

/** Returns the same analysis to every screen that shows `saved`, until `options` change. */
export function getAnalysis(saved: SavedReport, options: AnalysisOptions): ReportAnalysis {
  const cached = analysesByReport.get(saved);
  if (cached && JSON.stringify(cached.options) === JSON.stringify(options)) return cached;
  const analysis = analyseReport(saved, options);
  analysesByReport.set(saved, analysis);
  return analysis;
}
