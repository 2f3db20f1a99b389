import {swipeLeft} from './support/browser';
import {expect, test} from './support/fixtures';

test('a swipe reveals Delete, which asks before deleting', async ({
  page,
  openApp,
  organizer,
}) => {
  const event = await organizer.publishEvent();
  await openApp({organizer});
  const card = page.getByRole('button').filter({hasText: event.title});
  await swipeLeft(card);
  // Chromium treats a tap right after a swipe as the end of its fling.
  await page.getByText('Delete', {exact: true}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).tap();
  await expect(page.getByText('No events yet')).toBeVisible();
});

test('social login signs in through the provider', async ({page, openApp}) => {
  await openApp();
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', {name: /Continue with Escola/}).click();
  const popup = await popupPromise;
  await popup.getByText('Continue as Helena Duarte').click();
  await expect(page.getByText('No events yet')).toBeVisible();
});

test('a request that gets no reply ends in Retry', async ({
  page,
  server,
  openApp,
  organizer,
}) => {
  await page.clock.install();
  await server.setFault('timeout');
  const request = page.waitForRequest(`${server.url}/events`);
  await openApp({organizer});
  await request;
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(15000);
  await expect(page.getByText(/took too long/)).toBeVisible();
  await server.setFault('none');
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByText('No events yet')).toBeVisible();
});

for (const timezoneId of [
  'America/Sao_Paulo',
  'America/Rio_Branco',
  'Asia/Tokyo',
]) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});

    test('an event on 9 May reads 9 May', async ({
      page,
      openApp,
      organizer,
    }) => {
      const event = await organizer.publishEvent({date: '2099-05-09'});
      await openApp({organizer});
      await page.getByText(event.title).click();
      await expect(page.getByText('Sat, 9 May')).toBeVisible();
    });
  });
}
