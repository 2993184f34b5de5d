import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

const globalSetup = ['test/support/global-setup.ts'];

export default defineConfig({
  // Nest's dependency injection needs the decorator metadata that SWC emits.
  plugins: [swc.vite()],
  oxc: false,
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['test/unit/**/*.test.ts'] } },
      { extends: true, test: { name: 'e2e', include: ['test/e2e/**/*.test.ts'], globalSetup } },
      { extends: true, test: { name: 'data', include: ['test/data/**/*.test.ts'], globalSetup } },
    ],
  },
});
