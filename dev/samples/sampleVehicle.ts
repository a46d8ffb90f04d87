export interface SampleVisit {
  odometer: number;
  unit?: 'MI' | 'KM';
  /** Months since the previous visit. Default: 12. */
  intervalMonths?: number;
  /** Any of these three makes the visit a failure, followed by a retest unless `unresolved` is set. */
  major?: string[];
  dangerous?: string[];
  repairedDuringTest?: string[];
  unresolved?: boolean;
  advisories?: string[];
}

export type ProviderFault = 'no-record' | 'throttled' | 'outage';

/** An invented vehicle. Its dates are offsets from today, so it never goes stale. */
export interface SampleVehicle {
  registration: string;
  description: string;
  make: string;
  model: string;
  colour: string;
  fuel: 'Petrol' | 'Diesel' | 'Electric' | 'Hybrid';
  /** Years before today, or a fixed date. */
  firstUse: number | string;
  engineCc?: number;
  motDueInDays: number;
  taxDueInDays?: number;
  logbookAgeDays?: number;
  supplementEndsInDays?: number;
  hasOutstandingRecall?: boolean;
  testedInNorthernIreland?: boolean;
  /** Fields that replace the defaults in DVLA's reply. */
  dvla?: Record<string, unknown>;
  /** Oldest first. */
  visits: SampleVisit[];
  faults?: { dvsa?: ProviderFault; dvla?: ProviderFault };
}
