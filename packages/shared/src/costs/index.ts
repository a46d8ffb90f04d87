export * from './emissionZones';
export { getRegistrationPeriod } from './registrationPeriod';
export { estimateYearlyTax, type YearlyTax } from './yearlyTax';
