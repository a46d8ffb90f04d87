export * from './analysis';
export * from './comparison';
export * from './savedReport';
export * from './vehicleFacts';
