import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { DEV_DIRECTORY } from './environment';
import { runExpo } from './expo';

/** Tests and benchmarks use their own ports, so they can run beside `npm run dev`. */
const TEST_APP_PORT = 8181;
export const TEST_API_PORT = 3101;
export const TEST_APP_ORIGIN = `http://127.0.0.1:${TEST_APP_PORT}`;

/** Builds the dev entry in production mode and serves it on `TEST_APP_ORIGIN`. */
export async function serveWebBuild(): Promise<Server> {
  // Without --clear, Metro's cache can keep the API address of an earlier export.
  runExpo(DEV_DIRECTORY, ['export', '--clear', '--platform', 'web'], {
    EXPO_PUBLIC_API_URL: `http://127.0.0.1:${TEST_API_PORT}`,
  });
  const server = createServer(sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(TEST_APP_PORT, '127.0.0.1'), 'listening');
  return server;
}
