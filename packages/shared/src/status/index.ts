export * from './countdown';
export type { DueStatus } from './dueStatus';
export { getMotDueDate, getMotExpiryDate, mayBeMotExempt, resolveMotStatus } from './motDates';
export * from './motStatus';
export * from './taxStatus';
