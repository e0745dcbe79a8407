const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const PREVIEW_URL = 'http://127.0.0.1:4173';
const FIND_CHROMIUM =
  'command -v chromium || command -v chromium-browser || command -v google-chrome';

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: '*.screenshots.js', timeout: 300_000 },
    { name: 'bench', testMatch: '*.bench.js', workers: 1 },
  ],
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync(FIND_CHROMIUM).toString().trim(),
      args: ['--disable-gpu', '--disable-quic'],
      env: { ...process.env, FONTCONFIG_FILE: `${__dirname}/e2e/fonts.conf` },
    },
  },
  webServer: [
    {
      command:
        'node -r esbuild-register dev/relay/runWithRelay.js npx sirv dist/web --host 127.0.0.1 --port 4173 --quiet',
      url: PREVIEW_URL,
    },
  ],
});
