import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    // Loading the server's modules takes seconds, and no test replaces one.
    isolate: false,
    // Node runs the product's modules itself: Vite's transform slows their loading and their calls.
    server: { deps: { external: [/\/server\/(src|dev|migrations)\//] } },
    globalSetup: 'test/support/template-database.js',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each test file runs a whole server. A fourth would come close to PostgreSQL's 100 connections.
    maxWorkers: 3,
  },
});
