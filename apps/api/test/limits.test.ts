import { afterEach, describe, expect, it, vi } from 'vitest';

import { createDailyQuota } from '../src/lib/dailyQuota';
import { startApi } from './harness';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

async function advanceClocks(durationMs) {
  const monotonicMs = performance.now();
  vi.setSystemTime(Date.now() + durationMs);
  vi.spyOn(performance, 'now').mockReturnValue(monotonicMs + durationMs);
  // lru-cache holds its last clock reading until a 1 ms timer fires.
  await new Promise((resolve) => setTimeout(resolve, 5));
}

describe('sharing and caching', () => {
  it('makes one call to each endpoint for simultaneous lookups of one plate', async () => {
    const { getVehicle, standIn } = await startApi();
    await Promise.all(Array.from({ length: 60 }, () => getVehicle('AB12CDE')));
    expect(standIn.callCounts).toMatchObject({ token: 1, dvsa: 1, dvla: 1 });
  });

  it('caches the half that answered and not the half that failed', async () => {
    const { getVehicle, standIn } = await startApi();
    await getVehicle('ER10TAX');
    await getVehicle('ER10TAX');
    expect(standIn.callCounts).toMatchObject({ dvsa: 1, dvla: 2 });
  });

  it.each([
    [14, { token: 1, dvsa: 1 }],
    [16, { token: 1, dvsa: 2 }],
    [19.5, { token: 2, dvsa: 2 }],
  ])('after %f minutes, has made the calls %j', async (minutes, expected) => {
    const { getVehicle, standIn } = await startApi();
    await getVehicle('AB12CDE');
    await advanceClocks(minutes * 60_000);
    await getVehicle('AB12CDE');
    expect(standIn.callCounts).toMatchObject(expected);
  });

  it('renews a rejected token once for all waiting lookups', async () => {
    const { getVehicle, standIn } = await startApi();
    await getVehicle('AB12CDE');
    standIn.expireTokens();
    const responses = await Promise.all(
      ['XY19ABC', 'LK15RXM', 'FG17TYP'].map((registration) => getVehicle(registration)),
    );
    expect(responses.map((response) => response.json().motAvailable)).toEqual([true, true, true]);
    expect(standIn.callCounts.token).toBe(2);
  });
});

describe('provider limits', () => {
  it('queues a burst instead of being throttled by DVSA', async () => {
    const { getVehicle, standIn } = await startApi({ settings: { DVSA_RATE_PER_SECOND: '8' } });
    await Promise.all(Array.from({ length: 14 }, (_, index) => getVehicle(`A${index}`)));
    expect(standIn.callCounts).toMatchObject({ dvsa: 14, dvsaThrottled: 0 });
  });

  it.each([
    ['the queue would pass the deadline', { DVSA_RATE_PER_SECOND: '0.01' }],
    ['the daily quota is nearly spent', { DVSA_DAILY_QUOTA: '2' }],
  ])('counts DVSA as throttled, with no call, when %s', async (_name, settings) => {
    const { getVehicle, standIn } = await startApi({ settings });
    await getVehicle('AB12CDE');
    expect((await getVehicle('XY19ABC')).json().providers.mot.outcome).toBe('throttled');
    expect(standIn.callCounts.dvsa).toBe(1);
  });

  it('frees the quota only after a whole day', () => {
    vi.useFakeTimers({ now: Date.parse('2027-01-08T12:59:00Z') });
    const quota = createDailyQuota(2);
    quota.consumeRequest();
    vi.setSystemTime('2027-01-09T12:58:00Z');
    expect(quota.consumeRequest).toThrow('quota-exhausted');
    vi.setSystemTime('2027-01-09T13:00:00Z');
    expect(quota.consumeRequest).not.toThrow();
  });
});

describe('the client limit', () => {
  it.each([
    ['ignores a forwarding header by default', '', ['192.0.2.1', '192.0.2.2'], 429],
    [
      'ignores a forged entry behind a trusted proxy',
      'true',
      ['192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9'],
      429,
    ],
    ['tells clients apart behind a trusted proxy', '127.0.0.1', ['192.0.2.1', '192.0.2.2'], 200],
  ])('%s', async (_name, TRUST_PROXY, [firstHeader, secondHeader], expected) => {
    const { getVehicle } = await startApi({ settings: { CLIENT_RATE_PER_MINUTE: '1', TRUST_PROXY } });
    await getVehicle('AB12CDE', { headers: { 'x-forwarded-for': firstHeader } });
    expect((await getVehicle('AB12CDE', { headers: { 'x-forwarded-for': secondHeader } })).statusCode).toBe(
      expected,
    );
  });

  it('does not apply to the health check', async () => {
    const { app } = await startApi({ settings: { CLIENT_RATE_PER_MINUTE: '1' } });
    await app.inject('/health');
    expect((await app.inject('/health')).json()).toEqual({ status: 'ok' });
  });
});
