import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    testTimeout: 60_000,
    // The first test file of a run may build the template databases.
    hookTimeout: 180_000,
  },
});
