import type { SampleVehicle } from './sampleVehicle';
import { TROUBLED_VEHICLES } from './troubledVehicles';
import { FORD_FOCUS, VEHICLES } from './vehicles';

/** The backend always answers within 8 s, so this plate stalls the connection to it instead of a provider. */
export const TIMEOUT_REGISTRATION = 'ER15SLW';

const ERROR_SAMPLES: Pick<SampleVehicle, 'registration' | 'description' | 'faults'>[] = [
  { registration: 'ER04NFD', description: 'No record', faults: { dvsa: 'no-record', dvla: 'no-record' } },
  {
    registration: 'ER29THR',
    description: 'Too many checks',
    faults: { dvsa: 'throttled', dvla: 'throttled' },
  },
  { registration: 'ER53OUT', description: 'Both providers down', faults: { dvsa: 'outage', dvla: 'outage' } },
  { registration: 'ER10MOT', description: 'MOT unavailable', faults: { dvsa: 'outage' } },
  { registration: 'ER10TAX', description: 'Tax unavailable', faults: { dvla: 'outage' } },
  { registration: TIMEOUT_REGISTRATION, description: 'No reply in 15 seconds' },
];

export const SAMPLES: SampleVehicle[] = [
  ...VEHICLES,
  ...TROUBLED_VEHICLES,
  ...ERROR_SAMPLES.map((sample) => ({ ...FORD_FOCUS, ...sample })),
];

export function findSample(registration: string): SampleVehicle | undefined {
  return SAMPLES.find((sample) => sample.registration === registration);
}
