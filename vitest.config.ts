import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['domain/test/**/*.test.ts', 'test/**/*.test.ts'],

    // Each file's server can hold 15 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
