import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['test/server/**/*.test.ts', 'test/contract/**/*.test.ts'],
    globalSetup: ['test/server/globalSetup.ts'],
    setupFiles: ['test/server/seedPropertyTests.ts'],
    // The video worker inherits these arguments, and runs from TypeScript source.
    execArgv: ['--import', 'tsx'],
    // Each worker's server opens up to 15 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    // Importing the server takes seconds, and each file has its own server and database anyway.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
