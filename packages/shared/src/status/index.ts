export * from './countdown';
export type { DueStatus } from './dueStatus';
export { getMotDueDate, getMotExpiryDate, resolveMotStatus } from './motDates';
export * from './motStatus';
export * from './taxStatus';
