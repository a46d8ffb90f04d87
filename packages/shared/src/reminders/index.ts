export { IMMEDIATE_DELAY_MS, resolveFireTime } from './fireTime';
export * from './notifications';
export * from './reminder';
export * from './renewal';
