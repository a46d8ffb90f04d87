import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/*,packages/*}/test/**/*.test.ts'],
    setupFiles: ['./vitest.setup.mts'],
    testTimeout: 60_000,
  },
});
