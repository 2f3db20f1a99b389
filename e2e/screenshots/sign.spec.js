import {getFutureDate} from '../../src/testing/apiClient';
import {AppForm} from '../support/appForm';
import {drawSignature, drawStroke, setOffline} from '../support/browser';
import {test as baseTest} from '../support/fixtures';

const LONG_NAME =
  'Maria Eduarda Conceição D’Ávila de Albuquerque Vasconcelos Figueiredo dos Santos Cavalcanti de Moura';

const test = baseTest.extend({
  form: ({page, t}, use) => use(new AppForm(page, t)),
});

test.describe('sample account', () => {
  test.use({isSeeded: true});

  test('signing', async ({page, openApp, form, capture}) => {
    await openApp();
    await form.press('auth:continueWithoutAccount');
    await capture('sign-tab-empty');
    await form.getField('sign:lookup.label').fill('N4T8WE');
    await form.press('sign:lookup.open');
    await form.getText('errors.responses_closed').waitFor();
    await capture('sign-event-closed');
    await form.press('back');
    await form.getField('sign:lookup.label').fill('K7P2QX');
    await form.press('sign:lookup.open');
    await form.getControl('viewInvitation').waitFor();
    await capture('sign-event');
    await form.press('sign:event.fillForm');
    await form.press('continue');
    await capture('sign-identity-errors');
    await form.fillIdentity({className: '5º B'});
    await capture('sign-identity');
    await form.press('continue');
    await capture('sign-decision-empty');
    await form.fillDecision();
    await capture('sign-decision');
    await form.press('continue');
    await form.press('sign:signature.submit');
    await capture('sign-review-errors');
    await form.press('sign:signature.open');
    await drawStroke(form.pad, [{x: 90, y: 90}]);
    await form.press('sign:pad.done');
    await capture('sign-pad-too-short');
    await form.press('sign:clear');
    await drawSignature(form.pad, {top: 190});
    await capture('sign-pad');
    await form.press('sign:pad.done');
    await page.getByRole('checkbox').tap();
    await capture('sign-review');
    await form.press('sign:signature.submit');
    await form.getText('sign:receipt.number').waitFor();
    await capture('sign-receipt');
    await form.press('sign:receipt.correct');
    await capture('sign-correction');
    await form.press('back');
    await form.getControl('sign:clearData.event.open').scrollIntoViewIfNeeded();
    await capture('sign-event-receipts');
    await form.press('back');
    await capture('sign-tab');
    await form.press('sign:clear');
    await capture('sign-tab-clear');
  });
});

test('failures', async ({page, server, openApp, organizer, form, capture}) => {
  const event = await organizer.publishEvent({
    deadline: `${getFutureDate(20)}T21:00:00Z`,
  });
  await openApp();
  await form.openCode('ZZZZ22');
  await form.getText('errors.not_found').waitFor();
  await capture('sign-not-found');
  await openApp({path: `/e/${event.code}`});
  await form.fillUntilReview();
  await form.signForm();
  await page.route('**/responses', route => route.abort());
  await form.press('sign:signature.submit');
  await form.getControl('retry').waitFor();
  await setOffline(page, true);
  await capture('sign-submit-failed');
  await organizer.updateEvent(event, {date: getFutureDate(37)});
  await setOffline(page, false);
  await form.getText('sign:changes.title').waitFor();
  await capture('sign-event-changed');
  await server.setFault('refusal');
  await openApp({path: `/e/${event.code}`});
  await form.getText('loadFailed').waitFor();
  await capture('sign-event-failed');
});

test('declined waiver', async ({page, openApp, organizer, form, capture}) => {
  const event = await organizer.publishEvent({
    kind: 'waiver',
    title: 'Campeonato interescolar de natação e polo aquático da zona sul',
  });
  await openApp({path: `/e/${event.code}`});
  await form.press('sign:event.fillForm');
  await form.fillIdentity({
    guardianName: LONG_NAME,
    participantName: LONG_NAME,
  });
  await form.press('continue');
  await form.press('sign:waiver.no.choice', 'radio');
  await capture('sign-waiver-decision');
  await form.press('continue');
  await capture('sign-waiver-review');
  await form.signForm();
  await page.getByRole('checkbox').tap();
  await form.press('sign:signature.submit');
  await form.getText('sign:receipt.number').waitFor();
  await capture('sign-waiver-receipt');
  await form.press('close');
  await form.press('back');
  await capture('sign-tab-long-title');
});

test('paper answer', async ({page, openApp, organizer, form, capture, t}) => {
  const event = await organizer.publishEvent();
  const name = 'Ana Clara de Souza';
  await organizer.request('PUT', `/events/${event.id}/roster`, {
    entries: [{participantName: name, className: '4A'}],
  });
  await openApp({organizer});
  await page.getByText(event.title).click();
  await form.press('events:detail.responses');
  await page.getByRole('tab', {name: t('responses:tabs.waiting')}).tap();
  await page.getByLabel(t('responses:waiting.recordPaperFor', {name})).tap();
  await capture('sign-paper');
  await form.press('sign:permission.yes.status', 'radio');
  await form.getField('sign:paper.guardianName').fill('Paulo Souza');
  await form.press('sign:paper.submit');
  await capture('sign-paper-errors');
  await form.press('back');
  await capture('sign-paper-discard');
});
