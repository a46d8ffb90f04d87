export { plateCandidates } from './candidates';
export { suggestRegistrations } from './formats';
export type { RecognisedLine } from './spans';
