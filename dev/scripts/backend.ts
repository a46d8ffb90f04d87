import { setTimeout as sleep } from 'node:timers/promises';

import { buildApp } from '@platetale/api/app';
import { loadConfig } from '@platetale/api/config';
import type { FastifyInstance } from 'fastify';

import { buildStandInSettings } from '../providers/credentials';
import { startProviderStandIn, type StandInOptions } from '../providers/standIn';
import { TIMEOUT_REGISTRATION } from '../samples';

const STALL_DURATION_MS = 20_000;

/** Builds the real backend over a new provider stand-in. Closing the backend closes the stand-in. */
export async function buildDevBackend(
  settings: Record<string, string>,
  standInOptions: StandInOptions,
): Promise<FastifyInstance> {
  const standIn = await startProviderStandIn(standInOptions);
  const app = await buildApp(loadConfig({ ...buildStandInSettings(standIn.origin), ...settings }));
  app.addHook('onClose', () => standIn.close());
  app.addHook('onRequest', async (request) => {
    if (request.url.endsWith(`/${TIMEOUT_REGISTRATION}`))
      await sleep(STALL_DURATION_MS, undefined, { ref: false });
  });
  return app;
}
