import type { IsoDate } from '../calendar';
import type { DistanceUnit } from './settings';

export type Tone = 'good' | 'caution' | 'bad' | 'neutral';

export interface ExternalLink {
  label: string;
  url: string;
}

export interface LabelledValue {
  label: string;
  value: string;
  tone?: Tone;
}

/** The content of a "how this is worked out" sheet, with one vehicle's own numbers. */
export interface Explanation {
  title: string;
  summary: string;
  rows: LabelledValue[];
  notes?: string[];
  links?: ExternalLink[];
}

/** Everything outside the report that a derived figure depends on. */
export interface AnalysisOptions {
  today: IsoDate;
  baselineAnnualMiles: number;
  /** The unit of distances in generated text. Numeric results are always miles. */
  unit: DistanceUnit;
}
