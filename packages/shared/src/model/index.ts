export * from './apiError';
export type * from './finding';
export type { Defect, MotTest, MotTestBody } from './motTest';
export type * from './presentation';
export * from './report';
export * from './searchEntry';
export { BASELINE_MILES_RANGE, DEFAULT_SETTINGS, settingsSchema } from './settings';
export type { DistanceUnit, Settings } from './settings';
export type { Vehicle } from './vehicle';
