export * from './advertCheck';
export { listDiscontinuities } from './annualMileage';
export * from './charts';
export type { Discrepancy } from './discrepancies';
export * from './discrepancyText';
export * from './explanations';
export { analyseMileage, formatComparison, NOT_ENOUGH_DATA } from './mileageAnalysis';
export type { MileageAnalysis, MileageComparison } from './mileageAnalysis';
export { getAnnualRate } from './rates';
