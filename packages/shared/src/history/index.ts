export * from './defectGroups';
export * from './testHistory';
export * from './testSummary';
export * from './testText';
