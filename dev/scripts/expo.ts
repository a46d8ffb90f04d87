import { spawnSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from './environment';

/** Runs Expo's command line in `projectDirectory`. Throws with its output if it fails. */
export function runExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): void {
  const { status, stdout, stderr } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1', EXPO_NO_DOTENV: '1', ...environment },
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} exited with ${status}\n${stdout}${stderr}`);
}
