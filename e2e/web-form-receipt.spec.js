import {WebForm} from './support/webForm';
import {expect, test} from './support/webFormFixtures';

async function signCorrection(form) {
  await form.page.getByRole('button', {name: 'Correct this answer'}).tap();
  await form.pressMainButton();
  await form.fillDecision({authorized: false});
  await form.pressMainButton();
  await form.drawSignature();
  await form.getField('adultConfirmed').check();
}

test.beforeEach(async ({form}) => {
  await form.fillAndSign();
  await form.submitForReceipt();
});

test('“Add another child” keeps the guardian and nothing of the child', async ({
  page,
  form,
}) => {
  await page.getByRole('button', {name: 'Add another child'}).tap();

  await expect(form.getField('guardianName')).toHaveValue('Marta Lima');
  await expect(form.getField('guardianPhone')).toHaveValue('(11) 98765-4321');
  await expect(form.getField('participantName')).toHaveValue('');
  await expect(page.locator('input:checked')).toHaveCount(0);
});

test('another child needs a new signature', async ({page, form}) => {
  await form.pressBrowserBack();
  await form.fillUntilReview({participantName: 'Luísa Lima'});

  await form.pressMainButton();

  await expect(page.getByText('Signature required')).toBeVisible();
});

test('two children get two responses without a duplicate flag', async ({
  page,
  form,
  organizer,
  event,
}) => {
  await form.pressBrowserBack();
  await form.fillAndSign({participantName: 'Luísa Lima', className: '4A'});

  await form.submitForReceipt();

  expect(await organizer.listResponses(event)).toMatchObject([
    {participantName: 'Luísa Lima', status: 'valid', possibleDuplicate: false},
    {participantName: 'João Lima', status: 'valid', possibleDuplicate: false},
  ]);
});

test('a correction replaces the response', async ({form, organizer, event}) => {
  await signCorrection(form);

  await form.submitForReceipt();

  expect(await organizer.listResponses(event)).toMatchObject([
    {participantName: 'João Lima', status: 'valid', authorized: false},
    {status: 'void', isReplaced: true},
  ]);
});

test('a correction of an erased response is sent as a new one on Retry', async ({
  page,
  form,
  organizer,
  event,
}) => {
  const [{id}] = await organizer.listResponses(event);
  await organizer.request('POST', `/responses/${id}/void`, {reason: 'Mistake'});
  await organizer.request('DELETE', `/responses/${id}`);
  await signCorrection(form);
  await form.pressMainButton();
  await expect(page.getByRole('alert')).toContainText('no longer counts');

  await form.submitForReceipt();

  expect(await organizer.listResponses(event)).toMatchObject([
    {authorized: false},
  ]);
  await form.pressBrowserBack();
  await expect(page.getByRole('button', {name: 'João Lima'})).toHaveCount(1);
});

test('opening the link again offers the earlier receipt', async ({
  context,
  form,
  event,
}) => {
  const newForm = new WebForm(await context.newPage());
  await newForm.page.goto(event.publicUrl);

  await newForm.page
    .getByRole('button', {name: 'João Lima · 5B Authorized'})
    .tap();

  await expect(newForm.receiptNumber).toHaveText(
    await form.receiptNumber.textContent(),
  );
});

test('a receipt cannot be corrected after responses close', async ({
  page,
  organizer,
  event,
}) => {
  await organizer.request('POST', `/events/${event.id}/close`);

  await page.reload();

  await expect(page.getByRole('link', {name: 'Save a copy'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Correct'})).toHaveCount(0);
});

test('forgetting leaves nothing in the browser', async ({page, context}) => {
  await page.getByRole('button', {name: 'Back'}).tap();
  await page.getByRole('button', {name: 'Forget my answers'}).tap();

  await page.getByRole('button', {name: 'Forget', exact: true}).tap();

  await expect(page.getByRole('button', {name: 'Fill form'})).toBeVisible();
  expect(await page.content()).not.toContain('João');
  expect(await context.storageState()).toEqual({cookies: [], origins: []});
});

test('“Save a copy” is an ordinary page with the same receipt', async ({
  page,
  form,
}) => {
  const receiptNo = await form.receiptNumber.textContent();

  await page.getByRole('link', {name: 'Save a copy'}).tap();

  await expect(page).toHaveURL(/^http.*\/r\//);
  await expect(page.getByText(receiptNo, {exact: true})).toBeVisible();
});
