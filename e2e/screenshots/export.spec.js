import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {listStudentNames} from '../../src/testing/documentData';
import {setOffline} from '../support/browser';
import {
  chooseDocument,
  openExportScreen,
  previewPdf,
} from '../support/exportScreen';
import {test} from '../support/fixtures';
import {printPdf} from '../support/pdf';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

test.describe('the sample event', () => {
  test.use({isSeeded: true});

  test.beforeEach(async ({page, openApp, organizer, t}) => {
    await openApp({organizer});
    await openExportScreen(page, 'Passeio ao Zoológico', t);
  });

  test('documents', async ({page, context, capture, t}, {project}) => {
    async function captureDocument(type) {
      const {html} = await previewPdf(page, t);
      await capture(`export-preview-${type}`);
      const {bytes} = await printPdf(context, html);
      const prefix = path.join(
        SCREENSHOT_DIRECTORY,
        project.name,
        `document-${type}`,
      );
      execFileSync('pdftoppm', ['-png', '-r', '90', '-l', '2', '-', prefix], {
        input: bytes,
      });
      await pressButton(page, t('back'));
    }

    await capture('export-start');
    for (const type of ['signedForms', 'busList', 'blankForm']) {
      await chooseDocument(page, type, t);
      await captureDocument(type);
    }
    await chooseDocument(page, 'attendanceList', t);
    await page.getByRole('checkbox', {name: /alergia/}).click();
    await page.getByLabel(t('export:heading.label')).fill('Ônibus 1');
    await capture('export-options');
    await captureDocument('attendanceList');
    await setOffline(page, true);
    await page.getByText(t('export:saved')).scrollIntoViewIfNeeded();
    await capture('export-offline');
  });

  test('failures', async ({page, server, capture, t}) => {
    await server.setFault('timeout');
    await pressButton(page, t('export:previewPdf'));
    await capture('export-progress');
    await pressButton(page, t('cancel'));
    await server.setFault('refusal');
    await pressButton(page, t('export:previewPdf'));
    await page.getByText(t('export:failed')).waitFor();
    await capture('export-failed');
    await server.setFault('none');
    await page.evaluate(() => (window.podeIrPreview.pdfErrorCode = 'timeout'));
    await pressButton(page, t('retry'));
    await page.getByText(t('export:parts.timeout')).waitFor();
    await capture('export-timeout');
    await page.evaluate(() => (window.podeIrPreview.pdfErrorCode = null));
    await pressButton(page, t('export:parts.preview', {partNumber: 1}));
    await page.getByTitle('PDF').waitFor();
    await pressButton(page, t('back'));
    await page.getByText(t('export:parts.exported')).scrollIntoViewIfNeeded();
    await capture('export-parts');
  });
});

test('empty and over the limit', async ({
  page,
  server,
  openApp,
  organizer,
  capture,
  t,
}) => {
  const event = await organizer.publishEvent();
  await openApp({organizer});
  await openExportScreen(page, event.title, t);
  await capture('export-empty');
  await page.goto('about:blank');
  await server.signAll(
    event,
    listStudentNames(520).map((participantName, index) => ({
      participantName,
      className: event.classes[index % 2],
    })),
  );
  await openApp({organizer});
  await openExportScreen(page, event.title, t);
  await page.getByText(t('export:tooMany.title', {limit: 500})).waitFor();
  await capture('export-over-limit');
});
