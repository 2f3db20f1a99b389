import {once} from 'node:events';
import {createServer} from 'node:http';
import path from 'node:path';
import {test as baseTest, expect} from '@playwright/test';
import sirv from 'sirv';
import {createI18n} from '../../src/locales/createI18n';
import {buildStoredSession} from '../../src/testing/storedSession';
import {startTestServer} from '../../src/testing/testServer';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const SEEDED_EMAIL = 'professora@escola.example';

/** Returns the sample account's open event, K7P2QX. */
export async function getSampleEvent(organizer) {
  const events = await organizer.listEvents();
  return events.find(({code}) => code === 'K7P2QX');
}

/** Opens the app's browser preview, signed in when `organizer` is given. */
export async function loadPreview(
  page,
  {previewUrl, apiUrl, organizer, path: appPath = '/'},
) {
  await page.addInitScript(url => (window.podeIrApiUrl = url), apiUrl);
  if (organizer) {
    // A static page of the same origin gives access to the preview's storage.
    await page.goto(`${previewUrl}/metadata.json`);
    await page.evaluate(
      entries => entries.forEach(entry => localStorage.setItem(...entry)),
      [
        buildStoredSession(organizer.user),
        ['podeIrPreview.token', organizer.token],
      ],
    );
  }
  await page.goto(previewUrl + appPath);
}

export const test = baseTest.extend({
  /** Set with `test.use({isSeeded: true})` for the dev entry's sample account. */
  isSeeded: [false, {option: true}],

  previewUrl: [
    async ({}, use) => {
      const directory = path.join(PROJECT_ROOT, 'dev/dist');
      const httpServer = createServer(
        sirv(directory, {single: true, dev: true}),
      ).listen(0, '127.0.0.1');
      await once(httpServer, 'listening');
      await use(`http://127.0.0.1:${httpServer.address().port}`);
      httpServer.close();
    },
    {scope: 'worker'},
  ],

  /** The test's own in-memory server, with its API client. */
  server: async ({previewUrl, isSeeded}, use) => {
    const server = await startTestServer([
      ...['--in-memory', '--port', '0', '--preview-origin', previewUrl],
      ...(isSeeded ? [] : ['--no-seed']),
    ]);
    await use(server);
    await server.stop();
  },

  /** A new organizer, or the sample account when `isSeeded`. */
  organizer: async ({server, isSeeded}, use) => {
    const options = isSeeded ? {email: SEEDED_EMAIL, displayName: null} : {};
    await use(await server.createOrganizer(options));
  },

  /** `openApp({organizer, path})` opens the preview in `page`. */
  openApp: ({page, previewUrl, server}, use) =>
    use(options =>
      loadPreview(page, {previewUrl, apiUrl: server.url, ...options}),
    ),

  /** The app's translation function in the browser's language. */
  t: ({locale}, use) => use(createI18n(locale === 'pt-BR' ? locale : 'en').t),

  /** `capture(name, options)` saves screenshots/<project>/<name>.png. */
  capture: ({page}, use, {project}) =>
    use(async (name, options) => {
      const directory = path.join(PROJECT_ROOT, 'screenshots', project.name);
      // Lets JavaScript-driven transitions finish.
      await page.waitForTimeout(400);
      await page.screenshot({
        path: path.join(directory, `${name}.png`),
        animations: 'disabled',
        ...options,
      });
    }),
});

export {expect};
