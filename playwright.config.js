import { chromiumPath } from './dev/chromium';

export default {
  testDir: 'test/browser',
  outputDir: 'build/playwright',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    locale: 'es-CO',
    viewport: { width: 360, height: 640 },
    actionTimeout: 60_000,
    launchOptions: { executablePath: chromiumPath() },
  },
};
