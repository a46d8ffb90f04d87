import { readFileSync } from 'node:fs';

import { normaliseRegistration, toUkDate } from '@platetale/shared';
import { z } from 'zod';

import { findSample } from '../samples';
import { buildDvlaReply, buildDvsaReply, type JsonObject } from '../samples/providerReplies';
import type { ProviderFault } from '../samples/sampleVehicle';

export type ProviderName = 'dvsa' | 'dvla';
export type RecordSource = (provider: ProviderName, registration: string) => JsonObject | ProviderFault;

interface RecordedReply {
  provider: ProviderName;
  registration: string;
  body: JsonObject;
}

const recordedBodySchema = z.looseObject({
  registration: z.string().optional(),
  registrationNumber: z.string().optional(),
});

export const findSampleReply: RecordSource = (provider, registration) => {
  const sample = findSample(registration);
  if (!sample) return 'no-record';
  const buildReply = provider === 'dvsa' ? buildDvsaReply : buildDvlaReply;
  return sample.faults?.[provider] ?? buildReply(sample, toUkDate(Date.now()));
};

function parseRecordedReply(line: string): RecordedReply {
  const body = recordedBodySchema.parse(JSON.parse(line));
  const registration = body.registrationNumber ?? body.registration;
  if (!registration) throw new Error('it has neither "registration" nor "registrationNumber"');
  return {
    provider: body.registrationNumber ? 'dvla' : 'dvsa',
    registration: normaliseRegistration(registration),
    body,
  };
}

/** Reads recorded provider replies from `path`, one JSON object a line. */
export function readRecordedReplies(path: string): RecordedReply[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      try {
        return line.trim() ? parseRecordedReply(line.trim()) : [];
      } catch (error) {
        throw new Error(`${path} line ${index + 1} is not a provider reply: ${String(error)}`);
      }
    });
}

/** Serves `replies` in preference to the samples. A recorded plate never takes its other half from a sample. */
export function createRecordedSource(replies: RecordedReply[]): RecordSource {
  return (provider, registration) => {
    const matches = replies.filter((reply) => reply.registration === registration);
    if (matches.length === 0) return findSampleReply(provider, registration);
    return matches.findLast((reply) => reply.provider === provider)?.body ?? 'no-record';
  };
}
