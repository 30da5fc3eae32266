import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_FOLDER = fileURLToPath(
  new URL('../apps/mobile/', import.meta.url),
);

const CLI = createRequire(APP_FOLDER).resolve('expo/bin/cli');
// The Expo CLI would otherwise call home.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(
  args: string[],
  { debug = false, capture = false } = {},
): string {
  return execFileSync(process.execPath, [CLI, ...args], {
    cwd: APP_FOLDER,
    env: { ...process.env, ...OFFLINE, STAGECUE_DEBUG: debug ? '1' : '' },
    stdio: ['inherit', capture ? 'pipe' : 'inherit', 'inherit'],
    encoding: 'utf8',
  });
}
