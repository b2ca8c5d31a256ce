import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) },
  },
  test: {
    include: ['{core,server,dev}/test/**/*.test.ts', 'e2e/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
