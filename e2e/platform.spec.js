import {readFile} from 'node:fs/promises';
import {findSeriousViolations} from './support/browser';
import {expect, getSampleEvent, test} from './support/fixtures';
import {openPlatform, signInOnWeb, submitField} from './support/webPlatform';

test.use({viewport: {width: 1280, height: 800}, hasTouch: false});

const getRowLinks = page => page.locator('tbody').getByRole('link');

/** Publishes an event that João and Ana have answered, and opens its page. */
async function openAnsweredEvent({page, server, organizer}) {
  const event = await organizer.publishEvent();
  await server.signForm(event);
  await server.signForm(event, {participantName: 'Ana Souza', className: '4A'});
  const path = `/account/events/${event.id}`;
  await openPlatform(page, {server, organizer, path});
  return event;
}

/** Also waits for the refresh that follows the socket's `ready` message. */
async function openConnectedEvent({page, server, organizer}) {
  const [event] = await Promise.all([
    openAnsweredEvent({page, server, organizer}),
    page.waitForResponse(
      response => response.request().resourceType() === 'fetch',
    ),
  ]);
  return event;
}

test('the home page opens an event by its code as typed', async ({
  page,
  server,
  organizer,
}) => {
  const event = await organizer.publishEvent();
  await page.goto(server.url);
  await submitField(page, 'code', ` ${event.code.toLowerCase()} `);
  await expect(page).toHaveURL(`${server.url}/e/${event.code}`);
});

test('a social login opens the events page', async ({page, server}) => {
  await page.goto(server.url);
  await page.getByRole('link', {name: /^Continue with/}).click();
  await page.getByRole('link', {name: 'Continue as Helena Duarte'}).click();
  await expect(page.getByText('No events yet')).toBeVisible();
});

test('a social login returns to the requested page', async ({page, server}) => {
  await page.goto(`${server.url}/account/settings`);
  await page.getByRole('link', {name: /^Continue with/}).click();
  await page.getByRole('link', {name: 'Continue as Helena Duarte'}).click();
  await expect(page.getByLabel('Name that families see')).toBeVisible();
});

test('the copy button is absent without a clipboard', async ({
  page,
  server,
  organizer,
}) => {
  await page.addInitScript(() => delete window.Navigator.prototype.clipboard);
  await openAnsweredEvent({page, server, organizer});
  await expect(page.getByText('Event code')).toBeVisible();
  await expect(page.getByText('Copy link')).toBeHidden();
});

test('typing filters the table, and a reload keeps the search', async ({
  page,
  server,
  organizer,
}) => {
  await openAnsweredEvent({page, server, organizer});
  await page.getByRole('searchbox').pressSequentially('joao');
  await expect(getRowLinks(page)).toHaveText(['João Lima']);
  await page.reload();
  await expect(getRowLinks(page)).toHaveText(['João Lima']);
});

test('a new response appears without a reload', async ({
  page,
  server,
  organizer,
}) => {
  const event = await openConnectedEvent({page, server, organizer});
  await server.signForm(event, {participantName: 'Davi Gonçalves'});
  await expect(getRowLinks(page).first()).toHaveText('Davi Gonçalves');
  await expect(page.getByText('3 answered')).toBeVisible();
});

test('an open page leaves for sign-in when its session ends', async ({
  page,
  server,
  organizer,
}) => {
  await openConnectedEvent({page, server, organizer});
  await organizer.request('POST', '/auth/sign-out');
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
});

test('losing the connection shows a notice until it returns', async ({
  page,
  server,
  organizer,
}) => {
  await openAnsweredEvent({page, server, organizer});
  await page.context().setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('No connection')).toBeHidden();
});

test('Copy link puts the public URL on the clipboard', async ({
  page,
  server,
  organizer,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const event = await openAnsweredEvent({page, server, organizer});
  await page.getByRole('button', {name: 'Copy link'}).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(event.publicUrl);
});

test('Download CSV saves the responses', async ({page, server, organizer}) => {
  await openAnsweredEvent({page, server, organizer});
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', {name: 'Download CSV'}).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '"João Lima","5B","Authorized"',
  );
});

test('confirming a near match takes the child off the waiting list', async ({
  page,
  server,
  organizer,
}) => {
  const event = await openAnsweredEvent({page, server, organizer});
  await organizer.request('PUT', `/events/${event.id}/roster`, {
    entries: [{participantName: 'Ana Clara de Souza'}],
  });
  await page.getByRole('link', {name: 'Waiting'}).click();
  await page.getByRole('button', {name: 'Same child', exact: true}).click();
  await expect(page.getByText('Everyone has answered')).toBeVisible();
});

test('another organizer gets 404 for the pages and the CSV', async ({
  page,
  server,
  organizer,
}) => {
  const event = await organizer.publishEvent();
  const response = await server.signForm(event);
  await signInOnWeb(page, server, 'other@school.example');
  for (const path of [
    `/account/events/${event.id}`,
    `/account/events/${event.id}/responses.csv`,
    `/account/responses/${response.id}`,
  ]) {
    expect((await page.goto(server.url + path)).status()).toBe(404);
  }
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('the table is filtered by its form', async ({
    page,
    server,
    organizer,
  }) => {
    await openAnsweredEvent({page, server, organizer});
    await page.getByLabel('Class', {exact: true}).selectOption('4A');
    await page.getByRole('button', {name: 'Search'}).click();
    await expect(getRowLinks(page)).toHaveText(['Ana Souza']);
  });
});

/** Opens each page of the sample account, and calls `inspectPage` on it. */
async function visitEveryPage({page, server, organizer}, inspectPage) {
  for (const path of ['/', '/account/sign-in?error=denied']) {
    await page.goto(server.url + path);
    await inspectPage();
  }
  await submitField(page, 'email', 'helena@school.example');
  await submitField(page, 'code', '0');
  await page.getByRole('alert').waitFor();
  await inspectPage();

  const event = await getSampleEvent(organizer);
  const responses = await organizer.listResponses(event);
  const duplicate = responses.find(response => response.possibleDuplicate);
  for (const path of [
    '/account',
    '/account?section=drafts',
    `/account/events/${event.id}`,
    `/account/events/${event.id}?search=xyz`,
    `/account/events/${event.id}?tab=waiting`,
    `/account/events/${event.id}?tab=outdated`,
    `/account/events/${event.id}?tab=form`,
    `/account/responses/${duplicate.id}`,
    '/account/settings#saved',
    '/account/delete',
  ]) {
    await openPlatform(page, {server, organizer, path});
    await inspectPage();
  }
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({colorScheme, isSeeded: true});

    test('axe-core finds nothing serious', ({page, server, organizer}) =>
      visitEveryPage({page, server, organizer}, async () =>
        expect(await findSeriousViolations(page), page.url()).toEqual([]),
      ));
  });
}

test.describe('320 px in Portuguese', () => {
  const viewport = {width: 320, height: 640};
  test.use({viewport, locale: 'pt-BR', isSeeded: true});

  test('no page scrolls sideways', ({page, server, organizer}) =>
    visitEveryPage({page, server, organizer}, async () =>
      expect(
        await page.evaluate(() => document.documentElement.scrollWidth),
        page.url(),
      ).toBe(viewport.width),
    ));
});
