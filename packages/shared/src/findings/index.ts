export * from './findings';
export * from './verdict';
