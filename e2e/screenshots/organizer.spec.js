import {setOffline, swipeLeft} from '../support/browser';
import {getSampleEvent, test} from '../support/fixtures';
import {LONG_TITLE} from './longTitle';

function getButton(page, name) {
  return page.getByRole('button', {name, exact: true}).last();
}

async function openEvent(page, title) {
  await page.getByRole('button').filter({hasText: title}).first().click();
}

test('sign-in', async ({page, openApp, capture, t}) => {
  await openApp();
  await page.getByText(t('auth:or'), {exact: true}).waitFor();
  await capture('auth-sign-in');
  await page.getByLabel(t('auth:email')).fill('helena@escola');
  await getButton(page, t('auth:sendCode')).click();
  await capture('auth-invalid-email');
  await page.getByLabel(t('auth:email')).fill('helena@escola.example');
  await getButton(page, t('auth:sendCode')).click();
  await page.getByLabel(t('auth:code.label')).fill('004');
  await capture('auth-code');
  await page.getByLabel(t('auth:code.label')).fill('004217');
  await page.getByText(t('fieldErrors.invalid_code')).waitFor();
  await capture('auth-wrong-code');
});

test('signed out', async ({page, openApp, organizer, capture, t}) => {
  await organizer.request('POST', '/auth/sign-out');
  await openApp({organizer});
  await page.getByText(t('auth:sessionExpired')).waitFor();
  await capture('auth-expired');
  await getButton(page, t('auth:continueWithoutAccount')).click();
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await capture('settings-signed-out');
});

test('list states', async ({page, server, openApp, organizer, capture, t}) => {
  await server.setFault('timeout');
  await openApp({organizer});
  await page.getByRole('progressbar').waitFor();
  await capture('events-loading');
  await server.setFault('refusal');
  await page.reload();
  await page.getByText(t('loadFailed')).waitFor();
  await capture('events-failed');
  await server.setFault('none');
  await getButton(page, t('retry')).click();
  await page.getByText(t('events:empty.account.title')).waitFor();
  await capture('events-empty');
  await setOffline(page, true);
  await capture('events-empty-offline');
});

test('long names', async ({page, server, openApp, organizer, capture, t}) => {
  const event = await organizer.publishEvent({
    kind: 'waiver',
    title: LONG_TITLE,
    location: 'Avenida Nazaré, 481, Ipiranga, São Paulo, portão principal',
  });
  await server.signForm(event);
  await organizer.updateEvent(event, {
    startTime: '10:00',
    deadline: new Date(Date.now() - 3600000).toISOString(),
  });
  await openApp({organizer});
  await page.getByText(LONG_TITLE).waitFor();
  await capture('events-long-title');
  await openEvent(page, LONG_TITLE);
  await page.getByText(t('events:consent.shareChange')).waitFor();
  await capture('detail-past-deadline');
  await getButton(page, t('events:actions.reopen')).click();
  await capture('detail-move-deadline');
});

test.describe('sample account', () => {
  test.use({isSeeded: true});

  test.beforeEach(async ({page, openApp, organizer}) => {
    await openApp({organizer});
    await page.getByRole('radiogroup').waitFor();
  });

  test('events', async ({page, capture, t}) => {
    await capture('events-upcoming');
    await page.getByRole('radio', {name: t('events:filters.past')}).click();
    await capture('events-past');
    await swipeLeft(page.getByRole('button').filter({hasText: 'Teatro'}));
    await capture('events-swiped');
    await page.getByRole('radio', {name: t('events:filters.drafts')}).click();
    await capture('events-drafts');
    await openEvent(page, t('events:notPublished'));
    await capture('detail-draft');
    await getButton(page, t('back')).click();
    await page.getByLabel(t('events:search')).fill('teatro de bonecos');
    await capture('events-no-match');
  });

  test('event detail', async ({page, organizer, capture, t}) => {
    await openEvent(page, (await getSampleEvent(organizer)).title);
    await getButton(page, t('viewInvitation')).waitFor();
    await capture('detail');
    await getButton(page, t('viewInvitation')).click();
    await capture('detail-invitation');
    await getButton(page, t('close')).click();
    await getButton(page, t('events:detail.copyLink')).click();
    await capture('detail-link-copied');
    await getButton(page, t('events:detail.showQrCode')).click();
    await capture('detail-qr-code');
    await getButton(page, t('close')).click();
    await page.getByText(t('events:detail.classes')).scrollIntoViewIfNeeded();
    await capture('detail-end');
    await getButton(page, t('menu')).click();
    await capture('detail-menu');
    await getButton(page, t('delete')).click();
    await capture('detail-delete');
  });

  test('settings', async ({page, capture, t}) => {
    await page.getByRole('tab', {name: t('tabs.Settings')}).click();
    await page.getByRole('switch').click();
    await capture('settings');
    await page.getByText(t('displayName.label')).click();
    await capture('settings-name');
    await getButton(page, t('cancel')).click();
    await getButton(page, t('settings:signOut')).click();
    await capture('settings-sign-out');
    await getButton(page, t('cancel')).click();
    await getButton(page, t('settings:deleteAccount')).click();
    await capture('settings-delete-account');
  });
});
