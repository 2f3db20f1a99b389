import {getFutureDate} from '../../src/testing/apiClient';
import {INVITATION_PATH} from '../../src/testing/media';
import {setOffline} from '../support/browser';
import {Editor} from '../support/editor';
import {test} from '../support/fixtures';
import {LONG_TITLE} from './longTitle';

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

test('new event', async ({page, server, openApp, organizer, capture, t}) => {
  const editor = new Editor(page, t);
  const scrollToSection = key =>
    scrollToTop(page.getByRole('heading', {name: t(key), exact: true}));
  await openApp({organizer});
  await editor.openNewEvent();
  await capture('editor-new');
  await editor.getButton('editor:publish').click();
  await capture('editor-required');
  await editor.fillRequiredFields();
  await editor.pick('endTime', '08:00');
  await capture('editor-invalid-times');
  await editor.pick('endTime', '15:00');
  await page.evaluate(
    () => (window.podeIrPreview.isPhotoPermissionDenied = true),
  );
  await editor.getButton('editor:invitation.camera').click();
  await scrollToSection('editor:fields.invitation');
  await capture('editor-photo-denied');
  await page.evaluate(
    () => (window.podeIrPreview.isPhotoPermissionDenied = false),
  );
  await editor.choosePhoto(INVITATION_PATH);
  await editor.getButton('viewInvitation').waitFor();
  await editor.getInput('classes').fill('4º A, 4º B, 5º A');
  await editor.getInput('transportOptions').fill('Van');
  await scrollToSection('editor:fields.invitation');
  await capture('editor-photo');
  await editor.pick('deadline', getFutureDate(25), '18:00');
  await editor.getButton('editor:questions.add').click();
  await page.keyboard.type('Como será o almoço?');
  await page
    .getByRole('radio', {name: t('editor:questions.types.choice')})
    .click();
  await page
    .getByLabel(t('editor:questions.options'), {exact: true})
    .fill('Leva de casa; Compra na lanchonete');
  await scrollToSection('editor:sections.responses');
  await capture('editor-questions');
  await server.setFault('refusal');
  await editor.getButton('save').click();
  await page.getByText(t('editor:failures.upload')).waitFor();
  await capture('editor-upload-failed');
  await server.setFault('none');
  await editor.getButton('back').click();
  await editor.openNewEvent();
  await setOffline(page, true);
  await capture('editor-restored-offline');
});

test('templates', async ({page, server, openApp, capture, t}) => {
  const editor = new Editor(page, t);
  await openApp({organizer: await server.createOrganizer({displayName: null})});
  await editor.openNewEvent();
  await editor.getButton('editor:templates.open').click();
  await page.getByRole('checkbox').first().click();
  await capture('editor-templates');
  await editor.getButton('editor:templates.apply').click();
  await capture('editor-template-applied');
  await editor.fillRequiredFields();
  await editor.getButton('editor:publish').click();
  await capture('editor-display-name');
});

test('published event', async ({
  page,
  server,
  openApp,
  organizer,
  capture,
  t,
}) => {
  const editor = new Editor(page, t);
  const event = await organizer.publishEvent({title: LONG_TITLE});
  await server.signForm(event);
  await openApp({organizer});
  await editor.openEvent(event);
  await capture('editor-has-responses');
  await editor.pick('date', getFutureDate(37));
  await scrollToTop(page.getByText(t('editor:sections.schedule')));
  await capture('editor-date-changed');
  await organizer.updateEvent(event, {
    location: 'Portão 2',
    startTime: '08:30',
  });
  await editor.getButton('editor:version.choose').click();
  await capture('editor-newer-version');
  await editor.getButton('continue').click();
  await page.getByText(t('editor:version.merged')).waitFor();
  await editor.getButton('save').click();
  await capture('editor-terms-change');
  await editor.getButton('editor:termsChange.confirm').click();
  await page.getByText(t('editor:shareChange.title')).waitFor();
  await capture('editor-share-change');
  await editor.getButton('editor:shareChange.cancel').click();
  await editor.getButton('menu').click();
  await editor.getButton('events:actions.duplicate').click();
  await page.getByText(t('editor:review.duplicate')).waitFor();
  await capture('editor-duplicate');
});
