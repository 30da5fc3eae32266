// Plain functions, so that the benchmarks can use them outside the test runner.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import sirv from 'sirv';
import { startLoopback } from './loopback.js';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const APP_BUILD = process.env.APP_BUILD ?? join(ROOT, 'apps/mobile/dist');
export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const BROWSER_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    BROWSER_NAMES.map((name) => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_PATH.');
  return found;
}

/** Serves a folder on a free loopback port. */
async function serve(folder = APP_BUILD) {
  const server = createServer(sirv(folder, { dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

/** Chromium with a profile on disk, playing into the loopback. Other options go to Playwright. */
const launchBrowser = ({ profile, loopback, args = [], ...options }) =>
  chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    env: { ...process.env, ...loopback.env },
    ignoreDefaultArgs: ['--mute-audio'],
    args: [...BROWSER_FLAGS, ...args],
    viewport: PHONE,
    ...options,
  });

/**
 * A fresh install with its own server, profile and PulseAudio: `{ url, loopback, context, page, restart, close }`.
 * `prepare(context, url)` runs before each first load. `restart()` quits the browser and resolves to the new page.
 */
export async function launchApp({ folder, prepare, ...options } = {}) {
  const loopback = await startLoopback();
  const server = await serve(folder);
  const profile = await mkdtemp(join(tmpdir(), 'stagecue-profile-'));
  const app = { url: server.url, loopback, restart, close };

  async function restart() {
    await app.context?.close();
    app.context = await launchBrowser({ profile, loopback, ...options });
    await prepare?.(app.context, app.url);
    app.page = app.context.pages()[0];
    await app.page.goto(app.url);
    return app.page;
  }
  async function close() {
    await app.context?.close();
    await Promise.all([loopback.stop(), server.close()]);
    await rm(profile, { recursive: true, force: true, maxRetries: 3 });
  }

  await restart().catch(async (error) => {
    await close();
    throw error;
  });
  return app;
}
