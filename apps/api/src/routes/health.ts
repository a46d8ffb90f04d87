import type { FastifyInstance } from 'fastify';

export function registerHealthRoute(app: FastifyInstance): void {
  app.get('/health', { config: { rateLimit: false } }, () => ({ status: 'ok' }));
}
