import { describe, expect, it } from 'vitest';

import { findSampleReply } from '../../../dev/providers/recordSource';
import { replyWith, startApi } from './harness';

async function lookUpWithOutcomes(outcomes, settings) {
  const findRecord = (provider) =>
    outcomes[provider] === 'found' ? findSampleReply(provider, 'AB12CDE') : outcomes[provider];
  const { getVehicle } = await startApi({ findRecord, settings });
  return getVehicle('AB12CDE');
}

describe('combining the providers', () => {
  it.each([
    [
      'found',
      'found',
      {
        motAvailable: true,
        taxAvailable: true,
        vehicle: { model: 'FOCUS', taxStatus: 'Taxed', motStatus: 'Valid' },
      },
    ],
    ['found', 'no-record', { motAvailable: true, taxAvailable: true, vehicle: { taxStatus: 'Unknown' } }],
    [
      'no-record',
      'found',
      {
        motAvailable: true,
        taxAvailable: true,
        tests: [],
        vehicle: { motStatus: 'Valid', motExpiryDate: expect.any(String) },
      },
    ],
    ['found', 'outage', { motAvailable: true, taxAvailable: false }],
    ['found', 'throttled', { motAvailable: true, taxAvailable: false }],
    ['outage', 'found', { motAvailable: false, taxAvailable: true }],
    ['throttled', 'found', { motAvailable: false, taxAvailable: true }],
  ])('gives a report for DVSA %s and DVLA %s', async (dvsa, dvla, expected) => {
    expect((await lookUpWithOutcomes({ dvsa, dvla })).json()).toMatchObject(expected);
  });

  it.each([
    ['no-record', 'no-record', 404, 'VEHICLE_NOT_FOUND', undefined],
    ['no-record', 'throttled', 429, 'PROVIDER_THROTTLED', '2'],
    ['throttled', 'outage', 429, 'PROVIDER_THROTTLED', '2'],
    ['no-record', 'outage', 503, 'PROVIDER_UNAVAILABLE', undefined],
    ['outage', 'no-record', 503, 'PROVIDER_UNAVAILABLE', undefined],
  ])('gives an error for DVSA %s and DVLA %s', async (dvsa, dvla, ...expected) => {
    const response = await lookUpWithOutcomes({ dvsa, dvla });
    expect([response.statusCode, response.json().error.code, response.headers['retry-after']]).toEqual(
      expected,
    );
  });

  it('says that tax is off by configuration without a DVLA key', async () => {
    const response = await lookUpWithOutcomes({ dvsa: 'found' }, { DVLA_API_KEY: '' });
    expect(response.json()).toMatchObject({
      taxAvailable: false,
      providers: { tax: { outcome: 'not-configured' } },
    });
  });

  it('lets DVSA alone decide a 404 without a DVLA key', async () => {
    expect((await lookUpWithOutcomes({ dvsa: 'no-record' }, { DVLA_API_KEY: '' })).statusCode).toBe(404);
  });
});

it.each([
  ['dvsa', 400, '{"errorCode":"MOTH-IV-03"}', 'no-record'],
  ['dvsa', 400, '{"errorCode":"MOTH-BR-01"}', 'failed'],
  ['dvsa', 404, '{"errorCode":"MOTH-NF-02"}', 'failed'],
  ['dvsa', 404, '<html>Not found</html>', 'failed'],
  ['dvsa', 200, '{}', 'failed'],
  ['dvsa', 200, '{"make":"FORD","motTests":"none"}', 'failed'],
  ['dvla', 400, '{"errors":[{"title":"Bad Request"}]}', 'no-record'],
  ['dvla', 404, '{"message":"No route"}', 'failed'],
  ['dvla', 200, '[]', 'failed'],
])('reads a %s %i with %s as %s', async (endpoint, statusCode, body, expected) => {
  const { getVehicle } = await startApi({ interceptRequest: replyWith(endpoint, statusCode, body) });
  const { providers } = (await getVehicle('AB12CDE')).json();
  expect(providers[endpoint === 'dvsa' ? 'mot' : 'tax'].outcome).toBe(expected);
});

describe('requests', () => {
  it('normalises the plate', async () => {
    const { getVehicle } = await startApi();
    expect((await getVehicle('ab12%20cde')).json().vehicle.registration).toBe('AB12CDE');
  });

  it.each(['!!', '1234', 'ABCDEFGHI', '%E0%A4%A', 'A'.repeat(101)])(
    'refuses %s with no provider call',
    async (registration) => {
      const { getVehicle, standIn } = await startApi();
      const response = await getVehicle(registration);
      expect([response.statusCode, Object.keys(response.json().error)]).toEqual([400, ['code', 'message']]);
      expect(standIn.callCounts).toMatchObject({ token: 0, dvsa: 0, dvla: 0 });
    },
  );

  it('gives an unknown route its own error code', async () => {
    const { app } = await startApi();
    expect((await app.inject('/vehicles/AB12CDE')).json().error.code).toBe('ROUTE_NOT_FOUND');
  });

  it('sends a report compressed, uncacheable and with security headers', async () => {
    const { getVehicle } = await startApi();
    const response = await getVehicle('AB12CDE', { headers: { 'accept-encoding': 'gzip' } });
    expect(response.headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([
    ['https://app.example.com', 'https://app.example.com'],
    ['https://other.example.com', undefined],
  ])('applies CORS_ORIGIN to %s', async (origin, expected) => {
    const { getVehicle } = await startApi({ settings: { CORS_ORIGIN: 'https://app.example.com/' } });
    expect(
      (await getVehicle('ER04NFD', { headers: { origin } })).headers['access-control-allow-origin'],
    ).toBe(expected);
  });
});
