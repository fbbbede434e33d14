import { defineConfig } from '@playwright/test';
import { CHROMIUM_OPTIONS } from './e2e/chromium-options';

const PORT = 8090;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

const screenshotProjects = VIEWPORTS.flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screenshots-${viewport.width}-${colorScheme}`,
    testMatch: 'capture-screenshots.ts',
    use: { viewport, colorScheme, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: CHROMIUM_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Chicago',
    actionTimeout: 15_000,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '*.browser.ts', timeout: 600_000 },
    ...screenshotProjects,
  ],
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
    url: `http://127.0.0.1:${PORT}`,
  },
});
