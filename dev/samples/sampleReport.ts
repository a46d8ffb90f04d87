import type { ProviderAnswer } from '@platetale/api/lib/providerCache';
import { mapDvlaReply } from '@platetale/api/services/dvla/mapping';
import { mapDvsaReply } from '@platetale/api/services/dvsa/mapping';
import { mergeAnswers } from '@platetale/api/services/merge';
import { toUkDate, type VehicleReport } from '@platetale/shared';

import { buildDvlaReply, buildDvsaReply } from './providerReplies';
import type { ProviderFault, SampleVehicle } from './sampleVehicle';

function toAnswer<TRecord>(
  record: TRecord | undefined,
  fault: ProviderFault | undefined,
): ProviderAnswer<TRecord> {
  if (fault === 'outage') return { outcome: 'failed' };
  if (fault === 'throttled') return { outcome: 'throttled' };
  const fetchedAtMs = Date.now();
  return record && !fault ? { outcome: 'found', record, fetchedAtMs } : { outcome: 'no-record', fetchedAtMs };
}

/** Returns the body that the backend gives for `sample` today, or throws the `HttpError` that it would send. */
export function buildSampleReport(sample: SampleVehicle): VehicleReport {
  const today = toUkDate(Date.now());
  return mergeAnswers(sample.registration, {
    mot: toAnswer(mapDvsaReply(buildDvsaReply(sample, today)), sample.faults?.dvsa),
    tax: toAnswer(mapDvlaReply(buildDvlaReply(sample, today)), sample.faults?.dvla),
  });
}
