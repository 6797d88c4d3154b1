import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const PORT = 8137;

// PREVIEW_URL selects a server that is already running, such as `npm run dev`.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL: previewUrl ?? `http://localhost:${PORT}`,
        viewport: { width: 390, height: 844 },
        actionTimeout: 30_000,
        launchOptions: { executablePath: findChromium() },
    },
    projects: [
        { name: 'e2e', testMatch: '*.spec.ts' },
        { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
        { name: 'benchmark', testDir: 'benchmark', testMatch: 'screens.ts', timeout: 600_000 },
    ],
    webServer: previewUrl
        ? undefined
        : {
              command: `npm run export:preview && npx expo serve dev/dist --port ${PORT}`,
              env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
              port: PORT,
              timeout: 600_000,
          },
});
