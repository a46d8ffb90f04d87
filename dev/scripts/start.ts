import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildApp } from '@platetale/api/app';
import { loadConfig } from '@platetale/api/config';
import { formatRegistration } from '@platetale/shared';
import { concurrently } from 'concurrently';
import type { FastifyInstance } from 'fastify';

import { createRecordedSource, readRecordedReplies } from '../providers/recordSource';
import { SAMPLES } from '../samples';
import { buildDevBackend } from './backend';
import { DEV_DIRECTORY, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment';

const APP_PORT = 8081;
const API_PORT = 3001;
const CORS_ORIGIN = `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`;

function buildLiveBackend(): Promise<FastifyInstance> {
  process.loadEnvFile(path.join(ROOT_DIRECTORY, '.env'));
  console.log('Using the real DVSA and DVLA services with the keys in .env.');
  return buildApp(loadConfig({ ...process.env, CORS_ORIGIN }));
}

function buildSampleBackend(recordsPath: string | undefined): Promise<FastifyInstance> {
  const replies = recordsPath
    ? readRecordedReplies(path.resolve(process.env.INIT_CWD ?? '.', recordsPath))
    : [];
  console.log('Sample plates:');
  for (const { registration, description } of SAMPLES) {
    console.log(`  ${formatRegistration(registration).padEnd(10)}${description}`);
  }
  if (replies.length > 0)
    console.log('Recorded plates:', ...new Set(replies.map((reply) => reply.registration)));
  return buildDevBackend(
    { CORS_ORIGIN, CLIENT_RATE_PER_MINUTE: '6000' },
    { findRecord: createRecordedSource(replies), latencyMs: { dvsa: 150, dvla: 100 } },
  );
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({
    options: {
      records: { type: 'string' },
      live: { type: 'boolean' },
      host: { type: 'string', default: 'localhost' },
    },
  });
  if (values.live && values.records) throw new Error('--live and --records cannot be combined.');

  const backend = await (values.live ? buildLiveBackend() : buildSampleBackend(values.records));
  await backend.listen({ host: values.host, port: API_PORT });
  console.log(`\nApp: http://localhost:${APP_PORT}\nAPI: http://localhost:${API_PORT}\n`);

  const hasDesktop =
    process.platform !== 'linux' || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);
  const env = {
    ...EXPO_ENVIRONMENT,
    ...(hasDesktop ? {} : { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' }),
    EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}`,
  };
  const command = `expo start --web --localhost --port ${APP_PORT}`;
  await concurrently([{ command, cwd: DEV_DIRECTORY, env }], { prefix: 'none' }).result;
}

// concurrently stops Expo on a signal. The backend runs in this process and ends with it.
startDevelopment().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : 'The Expo server stopped.');
    process.exit(1);
  },
);
