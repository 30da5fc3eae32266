import { test as base, expect } from '@playwright/test';
import { launchApp } from './launch.js';

export { expect };

/** `app.restart()` resolves to a new page; the old one is closed. */
export const test = base.extend({
  servedFolder: [undefined, { option: true }],
  app: async (
    { servedFolder, viewport, hasTouch, colorScheme, deviceScaleFactor },
    use,
  ) => {
    const faults = [];
    async function prepare(context, url) {
      context.on('weberror', (failure) =>
        faults.push(`Page error: ${failure.error().stack ?? failure.error()}`),
      );
      await context.route(
        ({ origin }) => origin !== url,
        (route) => {
          faults.push(`Network request: ${route.request().url()}`);
          return route.abort('internetdisconnected');
        },
      );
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
