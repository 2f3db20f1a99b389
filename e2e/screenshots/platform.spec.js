import {getSampleEvent, test} from '../support/fixtures';
import {openPlatform, submitField} from '../support/webPlatform';
import {LONG_TITLE} from './longTitle';

const DESKTOP = {width: 1280, height: 800};
const LONG_NAME =
  'Maria Eduarda Conceição de Albuquerque Vasconcellos Figueiredo D’Ávila Nascimento dos Santos Barbosa';

const platformTest = test.extend({
  /** Captures the whole page at the project's width and on a desktop. */
  captureBothWidths: ({page, capture, viewport}, use) =>
    use(async name => {
      await capture(`platform-${name}`, {fullPage: true});
      await page.setViewportSize(DESKTOP);
      await capture(`platform-${name}-desktop`, {fullPage: true});
      await page.setViewportSize(viewport);
    }),
  openPath: ({page, server, organizer}, use) =>
    use(path => openPlatform(page, {server, organizer, path})),
});

platformTest('signed out', async ({page, server, captureBothWidths}) => {
  await page.goto(server.url);
  await captureBothWidths('home');
  await submitField(page, 'email', 'helena@escola');
  await captureBothWidths('invalid-email');
  await submitField(page, 'email', 'helena@escola.example');
  await submitField(page, 'code', '004 217');
  await captureBothWidths('wrong-code');
  await page.goto(`${server.url}/account/sign-in?error=unverified_email`);
  await captureBothWidths('social-login-failed');
  await page.goto(`${server.url}/account/delete`);
  await captureBothWidths('delete-signed-out');
});

platformTest(
  'new account',
  async ({page, server, organizer, openPath, captureBothWidths}) => {
    await openPath('/account');
    await captureBothWidths('events-empty');
    const event = await organizer.publishEvent();
    await openPath(`/account/events/${event.id}`);
    await captureBothWidths('event-empty');
    await openPath(`/account/events/${event.id}?tab=waiting`);
    await captureBothWidths('waiting-no-roster');
    await organizer.request('POST', `/events/${event.id}/roster/entries`, {
      entries: [
        {participantName: 'João Pedro Lima'},
        {participantName: 'Theo Dias'},
      ],
    });
    await server.signForm(event, {participantName: 'João Lima'});
    await page.reload();
    await captureBothWidths('waiting-suggestion');
    const draft = await organizer.createDraft({title: '', date: null});
    await openPath(`/account/events/${draft.id}`);
    await captureBothWidths('draft');
    await openPath('/account/settings#saved');
    await captureBothWidths('settings');
    await openPath('/account/delete');
    await submitField(page, 'confirmation_email', 'helena');
    await captureBothWidths('delete');
    await submitField(page, 'confirmation_email', organizer.user.email);
    await captureBothWidths('deleted');
  },
);

platformTest(
  'long names',
  async ({page, server, organizer, openPath, captureBothWidths}) => {
    const event = await organizer.publishEvent({
      kind: 'waiver',
      title: LONG_TITLE,
      location: 'Avenida Nazaré, 481, Ipiranga, São Paulo, portão principal',
    });
    const names = {participantName: LONG_NAME, guardianName: LONG_NAME};
    const {id} = await server.signForm(event, names);
    await server.signForm(event, {...names, authorized: false});
    await organizer.updateEvent(event, {startTime: '10:00'});
    await organizer.request('POST', `/events/${event.id}/close`);
    await openPath('/account');
    await captureBothWidths('events-long');
    await openPath(`/account/events/${event.id}`);
    await captureBothWidths('event-long');
    await openPath(`/account/events/${event.id}?tab=outdated`);
    await captureBothWidths('sign-again');
    await openPath(`/account/responses/${id}`);
    await page.locator('summary').click();
    await submitField(page, 'reason', ' ');
    await captureBothWidths('response-conflict');
    await submitField(page, 'reason', 'Assinada por engano');
    await captureBothWidths('response-void');
  },
);

platformTest.describe('sample account', () => {
  platformTest.use({isSeeded: true});

  platformTest(
    'event',
    async ({page, organizer, openPath, captureBothWidths}) => {
      const {id} = await getSampleEvent(organizer);
      await openPath('/account');
      await captureBothWidths('events');
      await openPath(`/account/events/${id}`);
      await captureBothWidths('event');
      await page.locator('tbody a').last().click();
      await captureBothWidths('response');
      await openPath(`/account/events/${id}?tab=waiting`);
      await captureBothWidths('waiting');
      await openPath(`/account/events/${id}?tab=form`);
      await captureBothWidths('form');
      await openPath(`/account/events/${id}?search=xyz`);
      await page.context().setOffline(true);
      await captureBothWidths('no-match-offline');
    },
  );
});
