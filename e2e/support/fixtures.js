import { test as base, expect } from '@playwright/test';
import { launchApp } from './launch.js';

export { expect };

const ACTION_TIMEOUT_MS = 20_000;

/** `app.restart()` resolves to a new page; the old one is closed. */
export const test = base.extend({
  servedFolder: [undefined, { option: true }],
  airplaneMode: [false, { option: true }],
  app: async (
    {
      servedFolder,
      airplaneMode,
      viewport,
      hasTouch,
      colorScheme,
      deviceScaleFactor,
    },
    use,
  ) => {
    const faults = [];
    async function prepare(context, url) {
      context.on('weberror', (failure) =>
        faults.push(`Page error: ${failure.error().stack ?? failure.error()}`),
      );
      context.setDefaultTimeout(ACTION_TIMEOUT_MS);
      await context.route(
        ({ origin }) => origin !== url,
        (route) => {
          faults.push(`Network request: ${route.request().url()}`);
          return route.abort('internetdisconnected');
        },
      );
      if (!airplaneMode) return;
      // The browser has no network at all, and the app's files come from the test, as from an installed app.
      await context.setOffline(true);
      await context.route(`${url}/**`, async (route) => {
        const response = await fetch(route.request().url());
        await route.fulfill({
          status: response.status,
          contentType: response.headers.get('content-type') ?? undefined,
          body: Buffer.from(await response.arrayBuffer()),
        });
      });
    }
    const app = await launchApp({
      folder: servedFolder,
      prepare,
      viewport,
      hasTouch,
      colorScheme,
      deviceScaleFactor,
    });
    await use(app);
    await app.close();
    expect(faults, 'page errors and requests to other origins').toEqual([]);
  },
  context: ({ app }, use) => use(app.context),
  page: ({ app }, use) => use(app.page),
  loopback: ({ app }, use) => use(app.loopback),
});
