import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildStandInSettings } from '../../../dev/providers/credentials';
import { startProviderStandIn } from '../../../dev/providers/standIn';
import { loadConfig } from '../src/config';

const API_DIRECTORY = new URL('..', import.meta.url);

describe('loadConfig', () => {
  const validSettings = buildStandInSettings('http://127.0.0.1:1');

  it('reads an empty value as unset', () => {
    expect(loadConfig({ ...validSettings, PORT: '', DVLA_API_KEY: ' ' })).toMatchObject({
      PORT: 3001,
      DVLA_API_KEY: undefined,
      DVSA_RATE_PER_SECOND: 15,
    });
  });

  it.each([
    ['PORT', '70000', 'must be a port number'],
    ['DVSA_RATE_PER_SECOND', '0', 'must be a number above 0'],
    ['DVSA_TOKEN_URL', 'login', 'must be an http or https URL'],
    ['DVLA_BASE_URL', 'https://example.com/v1', 'must be an origin'],
    ['TRUST_PROXY', '2', 'must be true, false, or a list'],
  ])('names %s when it is %s', (name, value, expected) => {
    expect(() => loadConfig({ ...validSettings, [name]: value })).toThrow(`${name} ${expected}`);
  });
});

describe('the built server', () => {
  beforeAll(() => void execSync('npm run build', { cwd: API_DIRECTORY }), 60_000);

  function spawnServer(env) {
    const child = spawn(process.execPath, ['dist/server.cjs'], { cwd: API_DIRECTORY, env });
    onTestFinished(() => void child.kill('SIGKILL'));
    return { child, exit: once(child, 'exit') };
  }

  it('exits and names the missing settings', async () => {
    const { child, exit } = spawnServer({ DVSA_CLIENT_ID: 'id', DVSA_CLIENT_SECRET: 'secret' });
    expect(await text(child.stderr)).toContain('DVSA_API_KEY is not set\n  DVSA_TOKEN_URL is not set');
    expect(await exit).toEqual([1, null]);
  });

  it('finishes a lookup in flight before it exits on SIGTERM', async () => {
    const standIn = await startProviderStandIn({ latencyMs: { dvsa: 500 } });
    onTestFinished(standIn.close);
    const { child, exit } = spawnServer({ ...buildStandInSettings(standIn.origin), PORT: '0' });
    const [logLine] = await once(createInterface(child.stdout), 'line');

    const response = fetch(`${/http:[^"]+/.exec(logLine)[0]}/vehicle/AB12CDE`);
    await vi.waitUntil(() => standIn.callCounts.dvsa === 1, { timeout: 20_000 });
    child.kill('SIGTERM');

    expect((await response).status).toBe(200);
    expect(await exit).toEqual([0, null]);
  });
});
