import { getYear } from '../calendar';
import type { TestHistory } from '../history';
import { SYSTEM_LABELS, type DefectSystem } from './components';
import type { DefectLog, LoggedDefect } from './defectLog';

export interface TroubleSpot {
  system: DefectSystem;
  marksByYear: Map<number, 'failed' | 'advised'>;
  /** Newest first. */
  items: LoggedDefect[];
}

export interface TroubleSpotGrid {
  /** The years that have a test with published defects, oldest first. */
  years: number[];
  rows: TroubleSpot[];
}

export function buildTroubleSpots(history: TestHistory, log: DefectLog): TroubleSpotGrid {
  const spotsBySystem = new Map<string, TroubleSpot>();
  for (const item of log.flat().reverse()) {
    if (item.isInspectionRemark && !item.causedFailure) continue;
    const spot: TroubleSpot = spotsBySystem.get(item.system) ?? {
      system: item.system,
      marksByYear: new Map(),
      items: [],
    };
    const year = getYear(item.test.date);
    if (spot.marksByYear.get(year) !== 'failed')
      spot.marksByYear.set(year, item.causedFailure ? 'failed' : 'advised');
    spot.items.push(item);
    spotsBySystem.set(item.system, spot);
  }
  const publishedTests = history.visits
    .flatMap((visit) => visit.tests)
    .filter((test) => test.defectsPublished);
  return {
    years: [...new Set(publishedTests.map((test) => getYear(test.date)))],
    rows: Object.keys(SYSTEM_LABELS).flatMap((system) => spotsBySystem.get(system) ?? []),
  };
}
