import { onTestFinished } from 'vitest';

import { buildStandInSettings } from '../../../dev/providers/credentials';
import { startProviderStandIn } from '../../../dev/providers/standIn';
import { buildApp } from '../src/app';
import { loadConfig } from '../src/config';

/** Builds the production app over a new provider stand-in on loopback. Both close when the test ends. */
export async function startApi({ settings = {}, providerTimeoutMs, ...standInOptions } = {}) {
  const standIn = await startProviderStandIn(standInOptions);
  const logLines = [];
  const config = loadConfig({ ...buildStandInSettings(standIn.origin), ...settings });
  const app = await buildApp(config, {
    providerTimeoutMs,
    logStream: { write: (line) => logLines.push(line) },
  });
  onTestFinished(() => Promise.all([app.close(), standIn.close()]));
  const getVehicle = (registration, options) => app.inject({ url: `/vehicle/${registration}`, ...options });
  return { app, standIn, logLines, getVehicle };
}

/** Returns an interceptor that answers every call to `targetEndpoint` with a fixed reply. */
export function replyWith(targetEndpoint, statusCode, body) {
  return (endpoint, reply) =>
    endpoint === targetEndpoint && Boolean(reply.raw.writeHead(statusCode).end(body));
}
