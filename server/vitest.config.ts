import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/contracts/**', 'test/faults/**'],
    globalSetup: 'test/support/global-setup.ts',
    // A zone with daylight saving, so that any use of local time fails a test.
    env: { TZ: 'America/Toronto' },
    expect: { poll: { timeout: 30_000 } },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
