import closeWithGrace from 'close-with-grace';

import { buildApp } from './app';
import { ConfigError, loadConfig } from './config';
import { toLogFields } from './lib/errors';

/** Longer than the 8 s provider deadline, so that every lookup in flight can finish. */
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 100;

async function startServer(): Promise<void> {
  const config = loadConfig(process.env);
  const app = await buildApp(config);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) app.log.error(toLogFields(err), 'Shutting down after an uncaught error');
    else app.log.info({ signal }, 'Shutting down');
    // A keep-alive connection that is busy now would otherwise stay open after its reply.
    setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS).unref();
    await app.close();
  });

  if (!config.DVLA_API_KEY) app.log.warn('DVLA_API_KEY is not set, so tax data is unavailable');
  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
