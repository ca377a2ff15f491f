import { defineConfig } from 'vitest/config';

if (!process.env.PROVIDER_CONTRACTS_DIRECTORY) {
  throw new Error(
    'Set PROVIDER_CONTRACTS_DIRECTORY to the provider data that docs/operations.md describes.',
  );
}

export default defineConfig({
  test: { include: ['test/contracts/**/*.test.ts'], testTimeout: 120_000, hookTimeout: 120_000 },
});
