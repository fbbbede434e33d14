import { defineConfig } from 'vitest/config';

const HOST_TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Australia/Sydney'];

export default defineConfig({
  test: {
    projects: HOST_TIME_ZONES.map((timeZone) => ({
      test: { name: timeZone, env: { TZ: timeZone }, include: ['src/**/*.test.ts'], testTimeout: 30_000 },
    })),
  },
});
