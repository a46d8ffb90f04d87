import { buildDevBackend } from './backend';
import { serveWebBuild, TEST_API_PORT, TEST_APP_ORIGIN } from './webBuild';

async function serveForTests(): Promise<void> {
  const backend = await buildDevBackend({ CORS_ORIGIN: TEST_APP_ORIGIN, CLIENT_RATE_PER_MINUTE: '6000' }, {});
  await backend.listen({ host: '127.0.0.1', port: TEST_API_PORT });
  await serveWebBuild();
}

void serveForTests();
