export { defectSystem } from './classification';
export { SYSTEM_LABELS, type DefectSystem } from './components';
export * from './defectContext';
export { buildDefectLog, listEarlierAdvisories, type DefectLog, type LoggedDefect } from './defectLog';
export * from './troubleSpots';
