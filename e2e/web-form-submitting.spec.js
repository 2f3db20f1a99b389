import {getFutureDate} from '../src/testing/apiClient';
import {setOffline} from './support/browser';
import {WebForm} from './support/webForm';
import {
  SUBMISSION_ROUTE,
  expect,
  submitWithLostReply,
  submitWithRateLimit,
  submitWithTimeout,
  test,
} from './support/webFormFixtures';

test('a reload keeps the half-filled step', async ({page, form}) => {
  await form.pressMainButton();
  await form.getField('guardianName').fill('Marta Li');

  await page.reload();

  await expect(page.getByRole('textbox', {name: 'Your full name'})).toHaveValue(
    'Marta Li',
  );
});

test('the form works where storage throws, through changed terms too', async ({
  page,
  organizer,
  event,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('access is denied', 'SecurityError');
      },
    }),
  );
  await page.goto(event.publicUrl);
  const form = new WebForm(page);
  await form.fillAndSign();
  await organizer.updateEvent(event, {location: 'Jardim Botânico'});
  await form.pressMainButton();

  await page.getByRole('button', {name: 'Continue the form'}).tap();
  await form.pressMainButton();
  await form.pressMainButton();
  await form.submitForReceipt();

  expect(await organizer.listResponses(event)).toMatchObject([
    {participantName: 'João Lima', termsVersion: 2},
  ]);
});

test.describe('a signed form', () => {
  test.beforeEach(({form}) => form.fillAndSign());

  test('survives a reload with its signature', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await page.reload();

    const receiptNo = await form.submitForReceipt();

    expect(await organizer.listResponses(event)).toMatchObject([{receiptNo}]);
  });

  test('is stored once after a double tap on Submit', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await page.getByRole('button', {name: 'Submit'}).evaluate(button => {
      button.click();
      button.click();
    });

    await form.receiptNumber.waitFor();
    expect(await organizer.listResponses(event)).toHaveLength(1);
  });

  test('times out after 15 s and succeeds on Retry', async ({
    page,
    form,
    server,
    organizer,
    event,
  }) => {
    await submitWithTimeout(form, server);
    await expect(page.getByRole('alert')).toContainText('took too long');

    await page.getByRole('button', {name: 'Retry'}).tap();

    await form.receiptNumber.waitFor();
    expect(await organizer.listResponses(event)).toHaveLength(1);
  });

  test('is not submitted when the signature upload fails', async ({
    page,
    form,
    server,
    organizer,
    event,
  }) => {
    await server.setFault('refusal');

    await form.pressMainButton();

    await expect(page.getByRole('alert')).toContainText(
      'couldn’t send your signature',
    );
    await expect(form.signaturePreview).toBeVisible();
    await server.setFault('none');
    expect(await organizer.listResponses(event)).toEqual([]);
  });

  test('says when to try again after a rate limit', async ({page, form}) => {
    await submitWithRateLimit(form);

    await expect(page.getByRole('alert')).toContainText(
      'Try again in 3 minutes',
    );
  });

  test('cannot be submitted offline', async ({page}) => {
    await setOffline(page, true);

    await expect(page.getByText('No connection')).toBeInViewport();
    await expect(page.getByRole('button', {name: 'Submit'})).toBeDisabled();
  });

  test('is not sent automatically when the connection returns', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await page.route(SUBMISSION_ROUTE, route => route.abort(), {times: 1});
    await form.pressMainButton();
    await expect(page.getByRole('alert')).toContainText(
      'The connection dropped',
    );
    await setOffline(page, true);
    await page.getByText('No connection').waitFor();

    await setOffline(page, false);

    await expect(page.getByRole('button', {name: 'Retry'})).toBeEnabled();
    expect(await organizer.listResponses(event)).toEqual([]);
  });

  test('shows a moved date before it is stored', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await organizer.updateEvent(event, {date: getFutureDate(37)});

    await form.pressMainButton();

    await expect(page.getByRole('alert')).toContainText('What changed: date.');
    expect(await organizer.listResponses(event)).toEqual([]);
  });

  test('shows a change that happened before a reload', async ({
    page,
    organizer,
    event,
  }) => {
    await organizer.updateEvent(event, {description: 'New terms'});

    await page.reload();

    await expect(page.getByRole('alert')).toContainText('What changed: terms.');
  });

  test('asks for the class again when it was renamed', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await organizer.updateEvent(event, {classes: ['6A', '6B']});

    await form.pressMainButton();

    await expect(page.getByText('The options have changed')).toBeVisible();
    await expect(page.getByRole('radio', {name: '6B'})).toBeVisible();
  });

  test('says that it was not sent when responses have closed', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await organizer.request('POST', `/events/${event.id}/close`);

    await form.pressMainButton();

    await expect(
      page.getByRole('heading', {name: 'Responses closed'}),
    ).toBeVisible();
    await expect(page.getByText('was not sent')).toBeVisible();
  });

  test('shows “Event not found” when the event was deleted', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await organizer.request('DELETE', `/events/${event.id}`);

    await form.pressMainButton();

    await expect(
      page.getByRole('heading', {name: 'Event not found'}),
    ).toBeVisible();
  });

  test('uploads its signature again when a kept upload has expired', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await page.route(
      '**/media',
      route => route.fulfill({status: 201, json: {key: 'expired'}}),
      {times: 1},
    );
    await submitWithRateLimit(form);

    const receiptNo = await form.submitForReceipt();

    expect(await organizer.listResponses(event)).toMatchObject([{receiptNo}]);
  });
});

test.describe('after a reply was lost', () => {
  test.beforeEach(async ({form}) => {
    await form.fillAndSign();
    await submitWithLostReply(form);
  });

  test('Retry returns the stored response’s receipt', async ({
    form,
    organizer,
    event,
  }) => {
    const receiptNo = await form.submitForReceipt();

    expect(await organizer.listResponses(event)).toMatchObject([{receiptNo}]);
  });

  test('Submit after a reload adds no second response', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await page.reload();

    const receiptNo = await form.submitForReceipt();

    expect(await organizer.listResponses(event)).toMatchObject([{receiptNo}]);
  });

  test('the receipt is recovered after responses close', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await organizer.request('POST', `/events/${event.id}/close`);
    await page.reload();

    await page.getByRole('button', {name: 'Send again'}).tap();

    const receiptNo = await form.receiptNumber.textContent();
    expect(await organizer.listResponses(event)).toMatchObject([{receiptNo}]);
  });

  test('an edit corrects the stored response', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await page.getByRole('button', {name: 'Change'}).tap();
    await page.getByRole('radio', {name: 'Own transport'}).tap();
    await form.pressMainButton();

    await form.submitForReceipt();

    expect(await organizer.listResponses(event)).toMatchObject([
      {status: 'valid', transport: 'Own transport'},
      {status: 'void', isReplaced: true},
    ]);
  });
});
