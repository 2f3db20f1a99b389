import {AppForm} from './support/appForm';
import {drawStroke, findSeriousViolations, setOffline} from './support/browser';
import {test as baseTest, expect, getSampleEvent} from './support/fixtures';

const RECEIPT_NUMBER = /^\w{4}-\w{4}-\w{4}$/;

const test = baseTest.extend({
  form: ({page, t}, use) => use(new AppForm(page, t)),

  /** An open event, whose form is filled in except for the signature. */
  unsignedEvent: async ({openApp, organizer, form}, use) => {
    const event = await organizer.publishEvent();
    await openApp({path: `/e/${event.code}`});
    await form.fillUntilReview();
    await use(event);
  },
});

/** The width and height of the ink on the pad, in CSS pixels. */
function measureInk(pad) {
  return pad.evaluate(canvas => {
    const {width, height} = canvas;
    const {data} = canvas.getContext('2d').getImageData(0, 0, width, height);
    const columns = new Set();
    const rows = new Set();
    for (let index = 0; index < width * height; index += 1) {
      if (data[index * 4 + 3] > 0) {
        columns.add(index % width);
        rows.add(Math.floor(index / width));
      }
    }
    return {
      width: columns.size / devicePixelRatio,
      height: rows.size / devicePixelRatio,
    };
  });
}

test.describe('sample account', () => {
  test.use({isSeeded: true});

  test('acceptance check 4: a signed-out guardian signs K7P2QX in the app', async ({
    page,
    openApp,
    organizer,
    form,
  }) => {
    const event = await getSampleEvent(organizer);
    await openApp();
    await form.openCode('K7P2QX');
    await form.fillUntilReview({
      participantName: 'Rui Lima',
      className: '5º B',
    });
    await form.signForm();
    await form.press('sign:signature.submit');

    await expect(page.getByText(RECEIPT_NUMBER)).toBeVisible();
    const {responseCount} = await organizer.getEvent(event);
    expect(responseCount).toBe(event.responseCount + 1);
  });

  test('no screen of the flow has a serious accessibility violation', async ({
    page,
    openApp,
    form,
  }) => {
    const expectAccessible = async key => {
      await form.getText(key).first().waitFor();
      expect(await findSeriousViolations(page)).toEqual([]);
    };
    await openApp({path: '/e/K7P2QX'});
    await expectAccessible('sign:event.fillForm');
    await form.press('sign:event.fillForm');
    await form.fillIdentity({className: '5º B'});
    await expectAccessible('sign:identity.title');
    await form.press('continue');
    await form.fillDecision();
    await expectAccessible('sign:decision.title');
    await form.press('continue');
    await form.press('sign:signature.submit');
    await expectAccessible('sign:formErrors.signatureKey.required');
    await form.signForm();
    await page.getByRole('checkbox').tap();
    await form.press('sign:signature.submit');
    await expectAccessible('sign:receipt.number');
    await form.press('close');
    await form.press('back');
    await expectAccessible('sign:recent.signed');
  });
});

test('acceptance check 5: the app refuses a form without a signature', async ({
  page,
  organizer,
  form,
  unsignedEvent,
}) => {
  await form.press('sign:signature.submit');
  await expect(page.getByText('Signature required')).toBeInViewport();
  expect(await organizer.listResponses(unsignedEvent)).toEqual([]);
});

test('acceptance check 6: the app shows a closed event without a form', async ({
  page,
  openApp,
  organizer,
  form,
}) => {
  const event = await organizer.publishEvent();
  await organizer.request('POST', `/events/${event.id}/close`);
  await openApp();
  await form.openCode(event.code);
  await expect(page.getByText('Responses closed')).toBeVisible();
  await expect(form.getControl('sign:event.fillForm')).toHaveCount(0);
});

test('a single tap is no signature', async ({
  page,
  organizer,
  form,
  unsignedEvent,
}) => {
  await form.press('sign:signature.open');
  await drawStroke(form.pad, [{x: 100, y: 100}]);
  await form.press('back');
  await form.press('sign:signature.submit');
  await expect(page.getByText(/^Signature required/)).toBeVisible();
  expect(await organizer.listResponses(unsignedEvent)).toEqual([]);
});

test('a small signature in a corner is accepted', async ({
  page,
  organizer,
  form,
  unsignedEvent,
}) => {
  await form.signForm({width: 80, left: 10, top: 25});
  await form.press('sign:signature.submit');
  await expect(page.getByText(RECEIPT_NUMBER)).toBeVisible();
  expect(await organizer.listResponses(unsignedEvent)).toHaveLength(1);
});

test.describe('on the pad', () => {
  const VERTICAL_STROKE = Array.from({length: 26}, (_, index) => ({
    x: 120,
    y: 240 - index * 8,
  }));

  test.beforeEach(async ({openApp, organizer, form}) => {
    await openApp({path: `/e/${(await organizer.publishEvent()).code}`});
    await form.fillUntilReview();
    await form.press('sign:signature.open');
  });

  test('a vertical stroke draws a line and scrolls nothing', async ({form}) => {
    const box = await form.pad.boundingBox();
    await drawStroke(form.pad, VERTICAL_STROKE);
    expect((await measureInk(form.pad)).height).toBeGreaterThan(170);
    expect(await form.pad.boundingBox()).toEqual(box);
  });

  test('a stroke stays whole when the viewport shrinks', async ({
    page,
    form,
  }) => {
    await drawStroke(form.pad, VERTICAL_STROKE);
    const inkSize = await measureInk(form.pad);
    await page.setViewportSize({width: 320, height: 640});
    await expect(form.pad).toHaveJSProperty('width', 286);
    expect(await measureInk(form.pad)).toEqual(inkSize);
  });
});

test('a reload keeps the form and the signature', async ({
  page,
  openApp,
  organizer,
  form,
  unsignedEvent,
}) => {
  await form.signForm();
  await openApp({path: `/e/${unsignedEvent.code}`});
  await form.press('sign:event.resumeForm');
  await form.press('continue');
  await form.getText('sign:decision.title').waitFor();
  await form.press('continue');
  await form.press('sign:signature.submit');
  await expect(page.getByText(RECEIPT_NUMBER)).toBeVisible();
  expect(await organizer.listResponses(unsignedEvent)).toMatchObject([
    {participantName: 'João Lima', className: '5B', transport: 'School bus'},
  ]);
});

test('Submit is disabled while offline', async ({
  page,
  organizer,
  form,
  unsignedEvent,
}) => {
  await form.signForm();
  await setOffline(page, true);
  await expect(form.getText('noConnection')).toBeVisible();
  await expect(form.getControl('sign:signature.submit')).toBeDisabled();
  expect(await organizer.listResponses(unsignedEvent)).toEqual([]);
});

test('Retry after a timeout stores one response', async ({
  page,
  organizer,
  form,
  unsignedEvent,
}) => {
  await form.signForm();
  await page.clock.install();
  // The server stores the submission, and its reply never reaches the app.
  const serverReply = new Promise(resolve =>
    page.route('**/responses', route => route.fetch().then(resolve), {
      times: 1,
    }),
  );
  await form.press('sign:signature.submit');
  await serverReply;
  await page.clock.fastForward(15000);
  await expect(form.getText('sign:submitErrors.timeout')).toBeVisible();
  await form.press('retry');
  await expect(page.getByText(RECEIPT_NUMBER)).toBeVisible();
  expect(await organizer.listResponses(unsignedEvent)).toHaveLength(1);
});
