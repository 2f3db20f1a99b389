import {Editor} from './support/editor';
import {expect, test} from './support/fixtures';
import {signInOnWeb} from './support/webPlatform';

const TITLE = 'Trip to the São Paulo Zoo';

test('a response voided on the web lowers the count of an event created in the app', async ({
  page,
  browser,
  server,
  organizer,
  openApp,
  t,
}) => {
  const editor = new Editor(page, t);
  const getAppText = text => page.getByText(text).filter({visible: true});
  await openApp({organizer});
  await editor.openNewEvent();
  await editor.fillRequiredFields({title: TITLE});
  await editor.submit('editor:publish');
  await editor.getButton('back').click();

  const events = await organizer.listEvents();
  await server.signForm(events[0]);
  await server.signForm(events[0], {participantName: 'Ana Souza'});
  await expect(getAppText('2 answered')).toBeVisible();

  const webPage = await browser.newPage();
  await signInOnWeb(webPage, server, organizer.user.email);
  await webPage.getByRole('link', {name: TITLE}).click();
  await webPage.getByRole('link', {name: 'João Lima'}).click();
  await webPage.getByText('Void this response').click();
  await webPage.getByLabel('Reason').fill('Signed for the wrong trip');
  await webPage.getByRole('button', {name: 'Void response'}).click();
  await expect(webPage.getByText('This response is void')).toBeVisible();
  await webPage.close();

  await expect(getAppText('1 answered')).toBeVisible();
});
