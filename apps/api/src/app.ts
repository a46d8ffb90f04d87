import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { Config } from './config';
import { HttpError } from './lib/errors';
import { sendError } from './routes/errorHandler';
import { registerHealthRoute } from './routes/health';
import { registerVehicleRoute } from './routes/vehicle';
import { createVehicleService } from './services/vehicleService';

/** These headers affect only HTML documents, which the API never serves, and each costs time on every reply. */
const DISABLED_DOCUMENT_HEADERS = {
  contentSecurityPolicy: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
} as const;

interface AppOptions {
  logStream?: { write(line: string): void };
  /** Each provider's total time, token request and queueing included. */
  providerTimeoutMs?: number;
}

export async function buildApp(config: Config, options: AppOptions = {}): Promise<FastifyInstance> {
  const { logStream = process.stdout, providerTimeoutMs = 8000 } = options;
  const app = Fastify({
    logger: { stream: logStream },
    // A request's URL holds a plate, which is personal data.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
    routerOptions: { maxParamLength: 100 },
    bodyLimit: 1024,
    requestTimeout: 10_000,
    // Requests already on an open connection are answered during shutdown.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new HttpError('ROUTE_NOT_FOUND'), request, reply));

  // @fastify/helmet rebuilds this middleware on every request, which costs over a quarter of a cached lookup.
  const setSecurityHeaders = helmet(DISABLED_DOCUMENT_HEADERS);
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  if (config.CORS_ORIGIN.length > 0)
    await app.register(cors, { origin: config.CORS_ORIGIN, methods: ['GET'] });
  await app.register(rateLimit, {
    max: config.CLIENT_RATE_PER_MINUTE,
    timeWindow: 60_000,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () => new HttpError('CLIENT_RATE_LIMITED'),
  });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });

  registerHealthRoute(app);
  registerVehicleRoute(app, createVehicleService(config, { logger: app.log, timeoutMs: providerTimeoutMs }));
  return app;
}
