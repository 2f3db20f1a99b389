import {randomUUID} from 'node:crypto';
import {expect, test} from './support/webFormFixtures';

test('acceptance check 4: a signed-out guardian signs in a browser', async ({
  page,
  form,
  organizer,
  event,
}) => {
  await page.getByRole('button', {name: 'Fill form'}).tap();
  await page.getByLabel('Your full name').fill('Marta Lima');
  await page.getByLabel('Phone, with area code').fill('11987654321');
  await page.getByLabel('Child’s full name').fill('João Lima');
  await page.getByRole('radio', {name: '5B'}).tap();
  await page.getByRole('button', {name: 'Continue'}).tap();
  await page.getByRole('radio', {name: 'I authorize'}).tap();
  await page.getByRole('radio', {name: 'School bus'}).tap();
  await page.getByRole('button', {name: 'Continue'}).tap();
  await form.drawSignature();
  await page.getByRole('checkbox', {name: 'I am an adult'}).tap();
  await page.getByRole('button', {name: 'Submit'}).tap();

  await expect(
    page.getByRole('heading', {name: 'You authorized João'}),
  ).toBeVisible();
  expect((await organizer.getEvent(event)).responseCount).toBe(1);
  expect(await organizer.listResponses(event)).toMatchObject([
    {
      receiptNo: await form.receiptNumber.textContent(),
      guardianName: 'Marta Lima',
      participantName: 'João Lima',
      className: '5B',
      transport: 'School bus',
      authorized: true,
      source: 'web',
    },
  ]);
});

test('acceptance check 5: the web form without a signature saves nothing', async ({
  page,
  form,
  organizer,
  event,
}) => {
  await form.fillUntilReview();
  await form.getField('adultConfirmed').check();

  await page.getByRole('button', {name: 'Submit'}).tap();

  await expect(
    page.getByText('Signature required', {exact: true}),
  ).toBeInViewport();
  expect(await organizer.listResponses(event)).toEqual([]);
});

test('acceptance check 6: a closed event shows no web form', async ({
  page,
  organizer,
  event,
}) => {
  await organizer.request('POST', `/events/${event.id}/close`);

  await page.goto(event.publicUrl);

  await expect(
    page.getByRole('heading', {name: 'Responses closed'}),
  ).toBeVisible();
  await expect(page.locator('form, input, canvas')).toHaveCount(0);
});

test('an incomplete step focuses its first error', async ({page, form}) => {
  await form.pressMainButton();
  await form.getField('guardianName').fill('Marta Lima');

  await form.pressMainButton();

  const phone = page.getByLabel('Phone, with area code');
  await expect(phone).toBeFocused();
  await expect(phone).toHaveAccessibleDescription('Enter your phone number');
});

test('neither decision is selected at first', async ({form}) => {
  await form.pressMainButton();
  await form.fillIdentity();
  await form.pressMainButton();

  await expect(form.view.getByRole('radio')).toHaveCount(2);
  await expect(form.view.getByRole('radio', {checked: true})).toHaveCount(0);
});

test('the browser’s Back button returns one step and keeps the input', async ({
  page,
  form,
}) => {
  await form.fillUntilReview();

  await form.pressBrowserBack();

  await expect(page.getByRole('radio', {name: 'School bus'})).toBeChecked();
});

test('the steps can be completed with a keyboard', async ({page, form}) => {
  const pressKeys = async (...keys) => {
    for (const key of keys) {
      await page.keyboard.press(key);
    }
  };
  await page.getByRole('button', {name: 'Fill form'}).press('Enter');
  for (const text of ['Marta Lima', '11987654321', 'João Lima']) {
    await pressKeys('Tab');
    await page.keyboard.type(text);
  }
  await pressKeys('Tab', 'Space', 'Enter');
  await pressKeys('Tab', 'Space', 'Tab', 'Space', 'Enter');

  await expect(
    form.view.getByRole('heading', {name: 'Review and sign'}),
  ).toBeFocused();
  await expect(page.getByText('4A · School bus')).toBeVisible();
});

test('a deleted event’s link removes its answers from the browser', async ({
  page,
  form,
  organizer,
  event,
}) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await form.fillAndSign({participantName: 'João Lima'});
  await form.submitForReceipt();
  expect(await readStorage()).toContain('João Lima');
  await organizer.request('DELETE', `/events/${event.id}`);

  await page.reload();

  await expect.poll(readStorage).toBe('{}');
});

test('a typed code opens its event from “Event not found”', async ({
  page,
  server,
  event,
}) => {
  await page.goto(`${server.url}/e/ZZZZ22`);
  await page.getByLabel('Event code').fill(` ${event.code.toLowerCase()} `);

  await page.getByRole('button', {name: 'Open'}).tap();

  await expect(page.getByRole('heading', {name: event.title})).toBeVisible();
});

test('the invitation opens and zooms', async ({page, organizer}) => {
  const inviteImageKey = await organizer.uploadInvitation();
  await page.goto((await organizer.publishEvent({inviteImageKey})).publicUrl);
  await page.getByRole('link', {name: 'View invitation'}).tap();

  await page.getByRole('button', {name: 'Zoom in'}).tap();

  const box = await page
    .getByRole('img', {name: 'Invitation to'})
    .boundingBox();
  expect(box.width).toBeGreaterThan(2 * page.viewportSize().width);
});

test.describe('with extra questions', () => {
  const questions = [
    {id: randomUUID(), label: 'Allergies', type: 'text'},
    {id: randomUUID(), label: 'Photos?', type: 'yesno', required: true},
    {
      id: randomUUID(),
      label: 'Lunch',
      type: 'choice',
      options: ['Rice', 'Pasta'],
    },
  ];
  test.use({eventOverrides: {questions}});

  test('the answers are stored, except one that was cleared', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await form.fillAndSign();
    await page.getByRole('button', {name: 'Change'}).tap();
    await page.getByLabel('Allergies').fill('Peanuts <b>&');
    await page.getByRole('button', {name: 'Clear answer'}).tap();
    await form.pressMainButton();

    await form.submitForReceipt();

    const [{answers}] = await organizer.listResponses(event);
    expect(answers).toEqual({
      [questions[0].id]: 'Peanuts <b>&',
      [questions[1].id]: 'yes',
    });
  });

  test('a decline needs neither transport nor answers', async ({
    page,
    form,
    organizer,
    event,
  }) => {
    await form.fillAndSign({authorized: false});

    await form.submitForReceipt();

    await expect(
      page.getByRole('heading', {name: 'You did not authorize João'}),
    ).toBeVisible();
    expect(await organizer.listResponses(event)).toMatchObject([
      {authorized: false, transport: null},
    ]);
  });
});

test.describe('with long terms', () => {
  const description = `${'I authorize the visit. '.repeat(200)}Last sentence.`;
  test.use({eventOverrides: {description}});

  test('“Read all” shows them whole before signing', async ({page, form}) => {
    await form.fillUntilReview();

    await page.getByRole('button', {name: 'Read all'}).tap();

    await expect(form.view.getByText('Last sentence.')).toBeVisible();
  });
});

test.describe('with only the required details', () => {
  test.use({
    eventOverrides: {
      kind: 'waiver',
      description: '',
      endTime: null,
      classes: [],
      transportOptions: [],
    },
  });

  test('a waiver is accepted', async ({page, form}) => {
    await form.fillAndSign({className: null});

    await form.submitForReceipt();

    await expect(
      page.getByRole('heading', {name: 'You accepted the waiver for João'}),
    ).toBeVisible();
  });
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('the event is readable, with a note on what signing needs', async ({
    page,
    event,
  }) => {
    await page.goto(event.publicUrl);

    await expect(page.getByText(event.description).first()).toBeVisible();
    await expect(page.getByText('Signing needs JavaScript')).toBeVisible();
  });
});

test('the page loads at most 20 KB of script and 40 KB in all, from its own origin', async ({
  page,
  organizer,
  server,
}) => {
  const event = await organizer.publishEvent();
  const requests = [];
  page.on('request', request => requests.push(request));

  await page.goto(event.publicUrl, {waitUntil: 'networkidle'});

  const sumBytes = async selectedRequests => {
    const sizes = await Promise.all(
      selectedRequests.map(request => request.sizes()),
    );
    // A response from the cache reports a negative size.
    return sizes.reduce(
      (sum, size) => sum + Math.max(size.responseBodySize, 0),
      0,
    );
  };
  const scripts = requests.filter(
    request => request.resourceType() === 'script',
  );
  expect(scripts).toHaveLength(1);
  const scriptBytes = await sumBytes(scripts);
  const totalBytes = await sumBytes(requests);
  test.info().annotations.push({
    type: 'bytes',
    description: `${scriptBytes} of script, ${totalBytes} in all`,
  });
  expect(scriptBytes).toBeLessThanOrEqual(20000);
  expect(totalBytes).toBeLessThanOrEqual(40000);
  expect(
    new Set(requests.map(request => new URL(request.url()).origin)),
  ).toEqual(new Set([server.url]));
});
