import {expect, test} from '@playwright/test';
import {startReleaseServer} from '../../src/testing/releaseServer';
import {WebForm} from '../support/webForm';

let server;

test.beforeEach(async () => {
  server = await startReleaseServer();
});

test.afterEach(() => server.stop());

test('the release directory does the main job outside the checkout', async ({
  page,
}) => {
  const organizer = await server.createOrganizer();
  const event = await organizer.publishEvent();
  await page.goto(event.publicUrl);
  const form = new WebForm(page);
  await form.fillAndSign({participantName: 'João Lima'});
  await form.submitForReceipt();
  expect(await organizer.listResponses(event)).toMatchObject([
    {
      participantName: 'João Lima',
      receiptNo: await form.receiptNumber.textContent(),
    },
  ]);
});

for (const path of ['/dev/mail', '/public/events/K7P2QX']) {
  test(`the release server has no ${path}`, async ({request}) => {
    expect((await request.get(server.url + path)).status()).toBe(404);
  });
}
