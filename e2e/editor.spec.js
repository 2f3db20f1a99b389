import {findSeriousViolations} from './support/browser';
import {Editor} from './support/editor';
import {expect, test} from './support/fixtures';

const MAX_PHOTO_BYTE_COUNT = 2 * 1024 * 1024;

let editor;

test.beforeEach(({page, t}) => {
  editor = new Editor(page, t);
});

async function getOnlyEvent(organizer) {
  const events = await organizer.listEvents();
  expect(events).toHaveLength(1);
  return events[0];
}

/** A PNG of random pixels, which JPEG compresses worst. */
async function createNoisePhoto(page, size) {
  const dataUri = await page.evaluate(({width, height}) => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    const image = new ImageData(width, height);
    image.data.forEach((_, index) => {
      image.data[index] = index % 4 === 3 ? 255 : Math.random() * 256;
    });
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL('image/png');
  }, size);
  const buffer = Buffer.from(dataUri.split(',')[1], 'base64');
  return {name: 'photo.png', mimeType: 'image/png', buffer};
}

async function inspectInvitation({page, server, organizer}) {
  const {inviteImageKey} = await getOnlyEvent(organizer);
  const response = await page.request.get(
    `${server.url}/media/${inviteImageKey}`,
    {headers: {Authorization: `Bearer ${organizer.token}`}},
  );
  const bytes = await response.body();
  const size = await page.evaluate(async base64 => {
    const image = new Image();
    image.src = `data:image/jpeg;base64,${base64}`;
    await image.decode();
    return {width: image.naturalWidth, height: image.naturalHeight};
  }, bytes.toString('base64'));
  const mimeType = response.headers()['content-type'];
  return {...size, mimeType, byteCount: bytes.length};
}

test.describe('a new event', () => {
  test.beforeEach(async ({openApp, organizer}) => {
    await openApp({organizer});
    await editor.openNewEvent();
  });

  async function addNoisePhoto(page, size) {
    await editor.choosePhoto(await createNoisePhoto(page, size));
    await editor.getButton('viewInvitation').waitFor();
  }

  test('a large photo is stored as a JPEG within 1600 px and 2 MB', async ({
    page,
    server,
    organizer,
  }) => {
    await addNoisePhoto(page, {width: 2000, height: 1500});
    await editor.submit('save');

    const invitation = await inspectInvitation({page, server, organizer});
    expect(invitation).toMatchObject({
      mimeType: 'image/jpeg',
      width: 1600,
      height: 1200,
    });
    expect(invitation.byteCount).toBeLessThanOrEqual(MAX_PHOTO_BYTE_COUNT);
  });

  test('a small photo is not enlarged', async ({page, server, organizer}) => {
    const size = {width: 300, height: 420};
    await addNoisePhoto(page, size);
    await editor.submit('save');
    expect(await inspectInvitation({page, server, organizer})).toMatchObject(
      size,
    );
  });

  test('a picked photo survives a restart', async ({page, organizer}) => {
    await addNoisePhoto(page, {width: 300, height: 420});
    await page.goto(new URL(page.url()).origin);
    await editor.openNewEvent();
    await editor.submit('save');
    expect((await getOnlyEvent(organizer)).inviteImageKey).not.toBeNull();
  });

  test('a file that is not an image is explained', async ({page}) => {
    const buffer = Buffer.from('%PDF-1.7');
    await editor.choosePhoto({name: 'a.jpg', mimeType: 'image/jpeg', buffer});
    await expect(page.getByText('That image could not be read')).toBeVisible();
  });

  test('classes typed with commas and Enter become chips', async ({page}) => {
    await editor.getInput('classes').pressSequentially('4A, 4B\n5A\n');
    await expect(page.getByRole('button', {name: /^Remove \d/})).toHaveText([
      '4A',
      '4B',
      '5A',
    ]);
  });

  test('the first error is scrolled into view', async ({page}) => {
    await editor.getButton('editor:questions.add').click();
    await editor.getButton('editor:publish').click();
    await expect(page.getByText('Give the event a title')).toBeInViewport();
  });

  test('the form has no serious accessibility violation', async ({page}) => {
    await editor.getButton('editor:questions.add').click();
    await page.getByRole('radio', {name: 'Choice'}).click();
    await editor.getButton('editor:publish').click();
    await page.getByText('Give the event a title').waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);
  });
});

test('14 May picked at 21:30 in São Paulo is stored as 14 May', async ({
  page,
  openApp,
  organizer,
}) => {
  await page.clock.setFixedTime(new Date('2027-05-14T21:30:00-03:00'));
  await openApp({organizer});
  await editor.openNewEvent();
  await editor.pick('date', '2027-05-14');
  await editor.submit('save');
  expect((await getOnlyEvent(organizer)).date).toBe('2027-05-14');
});

test('a deadline at 23:00 in São Paulo on the day of the event publishes', async ({
  openApp,
  organizer,
}) => {
  await openApp({organizer});
  await editor.openNewEvent();
  await editor.fillRequiredFields({date: '2027-05-14'});
  await editor.pick('deadline', '2027-05-14', '23:00');
  await editor.submit('editor:publish');
  expect(await getOnlyEvent(organizer)).toMatchObject({
    status: 'open',
    deadline: '2027-05-15T02:00:00Z',
  });
});

for (const timezoneId of [
  'America/Sao_Paulo',
  'America/Rio_Branco',
  'Asia/Tokyo',
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('an event on 9 May reads 9 May and keeps its terms when saved', async ({
      openApp,
      organizer,
    }) => {
      const event = await organizer.publishEvent({date: '2077-05-09'});
      await openApp({organizer});
      await editor.openEvent(event);
      await expect(editor.getPickerField('date')).toHaveText(
        'Sunday, 9 May 2077',
      );
      await editor.submit('save');
      expect((await getOnlyEvent(organizer)).termsVersion).toBe(1);
    });
  });
}

test('reopening past the deadline scrolls to the deadline', async ({
  page,
  openApp,
  organizer,
}) => {
  const deadline = new Date(Date.now() - 3600000).toISOString();
  const event = await organizer.publishEvent({deadline});
  await openApp({organizer});
  await page.getByText(event.title).click();
  await editor.getButton('events:actions.reopen').click();
  await editor.getButton('events:reopen.confirm').click();
  await expect(editor.getPickerField('deadline')).toBeInViewport();
});
