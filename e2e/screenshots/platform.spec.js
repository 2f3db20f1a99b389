import {test} from '../support/fixtures';
import {openPlatform, submitField} from '../support/webPlatform';

const DESKTOP = {width: 1280, height: 800};
const LONG_TITLE =
  'Visita monitorada ao Museu de Zoologia da Universidade de São Paulo com piquenique no Parque da Independência';
const LONG_NAME =
  'Maria Eduarda Conceição de Albuquerque Vasconcellos Figueiredo D’Ávila Nascimento dos Santos Barbosa';

const platformTest = test.extend({
  /** Captures the whole page at the project's width and on a desktop. */
  captureBoth: ({page, capture, viewport}, use) =>
    use(async name => {
      await capture(`platform-${name}`, {fullPage: true});
      await page.setViewportSize(DESKTOP);
      await capture(`platform-${name}-desktop`, {fullPage: true});
      await page.setViewportSize(viewport);
    }),
  open: ({page, server, organizer}, use) =>
    use(path => openPlatform(page, {server, organizer, path})),
});

platformTest('signed out', async ({page, server, captureBoth}) => {
  await page.goto(server.url);
  await captureBoth('home');
  await submitField(page, 'email', 'helena@escola');
  await captureBoth('invalid-email');
  await submitField(page, 'email', 'helena@escola.example');
  await submitField(page, 'code', '004 217');
  await captureBoth('wrong-code');
  await page.goto(`${server.url}/account/sign-in?error=unverified_email`);
  await captureBoth('social-login-failed');
  await page.goto(`${server.url}/account/delete`);
  await captureBoth('delete-signed-out');
});

platformTest(
  'new account',
  async ({page, server, organizer, open, captureBoth}) => {
    await open('/account');
    await captureBoth('events-empty');
    const event = await organizer.publishEvent();
    await open(`/account/events/${event.id}`);
    await captureBoth('event-empty');
    await open(`/account/events/${event.id}?tab=waiting`);
    await captureBoth('waiting-no-roster');
    await organizer.request('POST', `/events/${event.id}/roster/entries`, {
      entries: [
        {participantName: 'João Pedro Lima'},
        {participantName: 'Theo Dias'},
      ],
    });
    await server.sign(event, {participantName: 'João Lima'});
    await page.reload();
    await captureBoth('waiting-suggestion');
    const draft = await organizer.createDraft({title: '', date: null});
    await open(`/account/events/${draft.id}`);
    await captureBoth('draft');
    await open('/account/settings#saved');
    await captureBoth('settings');
    await open('/account/delete');
    await submitField(page, 'confirmation_email', 'helena');
    await captureBoth('delete');
    await submitField(page, 'confirmation_email', organizer.user.email);
    await captureBoth('deleted');
  },
);

platformTest(
  'long names',
  async ({page, server, organizer, open, captureBoth}) => {
    const event = await organizer.publishEvent({
      kind: 'waiver',
      title: LONG_TITLE,
      location: 'Avenida Nazaré, 481, Ipiranga, São Paulo, portão principal',
    });
    const names = {participantName: LONG_NAME, guardianName: LONG_NAME};
    const {id} = await server.sign(event, names);
    await server.sign(event, {...names, authorized: false});
    await organizer.updateEvent(event, {startTime: '10:00'});
    await organizer.request('POST', `/events/${event.id}/close`);
    await open('/account');
    await captureBoth('events-long');
    await open(`/account/events/${event.id}`);
    await captureBoth('event-long');
    await open(`/account/events/${event.id}?tab=outdated`);
    await captureBoth('sign-again');
    await open(`/account/responses/${id}`);
    await page.locator('summary').click();
    await submitField(page, 'reason', ' ');
    await captureBoth('response-conflict');
    await submitField(page, 'reason', 'Assinada por engano');
    await captureBoth('response-void');
  },
);

platformTest.describe('sample account', () => {
  platformTest.use({isSeeded: true});

  platformTest('event', async ({page, organizer, open, captureBoth}) => {
    const {events} = await organizer.request('GET', '/events');
    const {id} = events.find(({code}) => code === 'K7P2QX');
    await open('/account');
    await captureBoth('events');
    await open(`/account/events/${id}`);
    await captureBoth('event');
    await page.locator('tbody a').last().click();
    await captureBoth('response');
    await open(`/account/events/${id}?tab=waiting`);
    await captureBoth('waiting');
    await open(`/account/events/${id}?tab=form`);
    await captureBoth('form');
    await open(`/account/events/${id}?search=xyz`);
    await page.context().setOffline(true);
    await captureBoth('no-match-offline');
  });
});
