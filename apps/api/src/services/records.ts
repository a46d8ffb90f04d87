import type { MotTestBody, Vehicle } from '@platetale/shared';

/** What DVSA knows of a vehicle, in the product's model. */
export interface MotRecord {
  vehicle: Partial<Vehicle>;
  tests: MotTestBody[];
}

/** What DVLA knows of a vehicle, in the product's model. */
export type TaxRecord = Partial<Vehicle>;
