import {startTestServer} from '../src/testing/testServer';
import {Editor} from './support/editor';
import {expect, loadPreview, test} from './support/fixtures';
import {WebForm} from './support/webForm';

const EMAIL = 'helena@escola.example';
const TITLE = 'Trip to the São Paulo Zoo';

let server;

test.afterEach(() => server.stop());

function startServer({port, previewUrl}) {
  return startTestServer([
    ...['--no-seed', '--port', port, '--preview-origin', previewUrl],
    ...['--data-directory', test.info().outputPath('data')],
  ]);
}

async function expectSignedResponse(page, receiptNumber) {
  await page.getByRole('button', {name: 'Responses', exact: true}).click();
  await page.getByRole('button', {name: /João Lima/}).click();
  await expect(page.getByText(receiptNumber)).toBeVisible();
  await expect(
    page.getByRole('img', {name: 'Signature of Marta Lima'}).first(),
  ).toBeVisible();
}

test('an organizer publishes, a guardian signs in a browser, and the response persists across a restart', async ({
  page,
  browser,
  previewUrl,
  t,
}) => {
  const editor = new Editor(page, t);
  const answeredCount = page.getByText('1 answered').filter({visible: true});
  server = await startServer({port: '0', previewUrl});

  await test.step('a new organizer signs in', async () => {
    await loadPreview(page, {previewUrl, apiUrl: server.url});
    await page.getByLabel('E-mail').fill(EMAIL);
    await page.getByRole('button', {name: 'Send me a code'}).click();
    await page
      .getByLabel('6-digit code')
      .fill(await server.readSignInCode(EMAIL));
    await expect(page.getByText('No events yet')).toBeVisible();
  });

  const link =
    await test.step('the organizer publishes and shares the link', async () => {
      await editor.openNewEvent();
      await editor.fillRequiredFields({title: TITLE});
      await editor.getInput('classes').fill('4A, 5B');
      await page.getByRole('button', {name: 'Add School bus'}).click();
      await editor.getButton('editor:publish').click();
      await page.getByLabel('Name that families see').fill('Helena Duarte');
      await editor.submit('editor:publish');
      await page.getByRole('button', {name: 'Share link'}).click();
      await page
        .getByRole('dialog', {name: 'Share sheet'})
        .getByRole('button', {name: 'Close'})
        .click();
      const [{message}] = await page.evaluate(
        () => window.podeIrPreview.sharedItems,
      );
      return /http\S+/.exec(message)[0];
    });

  const receiptNumber =
    await test.step('a guardian signs in another browser', async () => {
      const context = await browser.newContext();
      const guardianPage = await context.newPage();
      await guardianPage.goto(link);
      await expect(
        guardianPage.getByRole('heading', {name: TITLE}),
      ).toBeVisible();
      const form = new WebForm(guardianPage);
      await form.fillAndSign();
      const number = await form.submitForReceipt();
      await context.close();
      return number;
    });

  await test.step('the organizer sees a count of 1 and the response', async () => {
    await editor.getButton('back').click();
    await expect(answeredCount).toBeVisible();
    await page.getByText(TITLE).click();
    await expectSignedResponse(page, receiptNumber);
  });

  await test.step('the count and the response persist after the app and the server restart', async () => {
    await server.stop();
    server = await startServer({port: new URL(server.url).port, previewUrl});
    // Without its offline cache, the app can show only what the server kept.
    await page.goto(`${previewUrl}/metadata.json`);
    await page.evaluate(() => localStorage.removeItem('accountCache'));
    await page.goto(previewUrl);
    await expect(answeredCount).toBeVisible();
    await page.getByText(TITLE).click();
    await expectSignedResponse(page, receiptNumber);
  });
});
