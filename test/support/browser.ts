import { test as base, expect } from '@playwright/test';

import { serve } from './serve';

const STAYS_LOCAL = /^(data:|blob:|about:|http:\/\/localhost:)/;

/** Playwright's `test` on the dev build. It fails on a console error or an outside request. */
export const test = base.extend({
  devServer: [
    async ({}, provide) => {
      const server = await serve();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ devServer }, provide) => provide(devServer.url),
  page: async ({ page }, provide) => {
    const faults = [];
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.on('request', (request) => STAYS_LOCAL.test(request.url()) || faults.push(request.url()));
    await provide(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
