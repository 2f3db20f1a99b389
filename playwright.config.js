const {execFileSync} = require('node:child_process');
const {defineConfig} = require('@playwright/test');

const executablePath =
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 640};

function defineScreenshotProject(name, use) {
  return {name, testDir: 'e2e/screenshots', timeout: 240000, use};
}

module.exports = defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120000,
  expect: {timeout: 20000},
  use: {
    viewport: PHONE,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 20000,
    launchOptions: {executablePath, args: ['--disable-quic']},
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: /\/e2e\/(screenshots|release)\//},
    {name: 'release', testDir: 'e2e/release'},
    defineScreenshotProject('light', {colorScheme: 'light'}),
    defineScreenshotProject('dark', {colorScheme: 'dark'}),
    defineScreenshotProject('small-pt', {
      locale: 'pt-BR',
      viewport: SMALL_PHONE,
    }),
  ],
});
