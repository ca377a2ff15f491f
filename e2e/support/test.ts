import { test as baseTest } from '@playwright/test';
import { launchApp } from './app';
import { Marketplace } from './marketplace';
import { startServer } from './server';

export { expect } from '@playwright/test';

/** Gives each test its own server, database and clock. */
export const test = baseTest.extend({
  serverSettings: [{}, { option: true }],

  marketplace: async ({ serverSettings }, provide) => {
    const server = await startServer(serverSettings);
    await provide(new Marketplace(server));
    await server.stop();
  },

  /** `launchAs(member)` starts the app signed in, and `launchAs()` signed out. */
  launchAs: ({ page, marketplace }, provide) =>
    provide(member => launchApp(page, marketplace.server.url, member)),
});
