import {drawSignature, drawStroke} from './support/browser';
import {expect, test} from './support/webFormFixtures';

/** Returns the bounds of the dark pixels of a canvas or image, and its size. */
function measureInk(locator) {
  return locator.evaluate(async source => {
    const bitmap = await createImageBitmap(source);
    const {width, height} = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const {data} = context.getImageData(0, 0, width, height);
    const ink = {left: width, top: height, right: 0, bottom: 0};
    for (let index = 0; index < width * height; index++) {
      if (data[4 * index] < 128 && data[4 * index + 3] > 128) {
        const [x, y] = [index % width, Math.floor(index / width)];
        ink.left = Math.min(ink.left, x);
        ink.right = Math.max(ink.right, x);
        ink.top = Math.min(ink.top, y);
        ink.bottom = Math.max(ink.bottom, y);
      }
    }
    return {
      ...ink,
      aspectRatio: (ink.right - ink.left) / (ink.bottom - ink.top),
      imageWidth: width,
      cornerColor: Array.from(data.slice(0, 4)),
    };
  });
}

function buildVerticalLine(x, top, bottom) {
  return Array.from({length: 21}, (_, index) => ({
    x,
    y: bottom - ((bottom - top) * index) / 20,
  }));
}

async function rotateViewport(form) {
  const {width, height} = form.page.viewportSize();
  await form.page.setViewportSize({width: height, height: width});
  await form.waitForPadSize();
}

/** Finishes the form from the pad and returns the copy's signature image. */
async function submitAndOpenCopy(form) {
  await form.pressMainButton();
  await form.submitForReceipt();
  await form.page.getByRole('link', {name: 'Save a copy'}).tap();
  await form.page.waitForURL('**/r/*');
  return form.page.getByRole('img', {name: 'Signature of Marta Lima'});
}

test.beforeEach(async ({form}) => {
  await form.fillUntilReview();
  await form.getField('adultConfirmed').check();
  await form.openPad();
});

test('strokes stay whole when the phone rotates', async ({form}) => {
  await rotateViewport(form);
  await drawSignature(form.pad, {left: 40, top: 180, width: 560});
  const before = await measureInk(form.pad);

  await rotateViewport(form);

  const after = await measureInk(form.pad);
  expect(after.right).toBeLessThan(after.imageWidth - 1);
  expect(after.aspectRatio / before.aspectRatio).toBeCloseTo(1, 1);
});

test.describe('on a high-density screen', () => {
  test.use({deviceScaleFactor: 2});

  test('a stroke after a rotation is drawn at the touch position', async ({
    form,
  }) => {
    await rotateViewport(form);

    await drawStroke(form.pad, buildVerticalLine(500, 60, 200));

    const {left, right, top, bottom} = await measureInk(form.pad);
    expect((left + right) / 4).toBeCloseTo(500, -1);
    expect((top + bottom) / 4).toBeCloseTo(130, -1);
  });
});

test('a cleared signature is required again', async ({
  page,
  form,
  organizer,
  event,
}) => {
  await drawSignature(form.pad);
  await page.getByRole('button', {name: 'Clear'}).tap();
  await page.getByRole('button', {name: 'Done'}).tap();

  await page.getByRole('button', {name: 'Submit'}).tap();

  await expect(
    page.getByText('Signature required', {exact: true}),
  ).toBeVisible();
  expect(await organizer.listResponses(event)).toEqual([]);
});

test('a single tap is not a signature', async ({
  page,
  form,
  organizer,
  event,
}) => {
  await form.pad.tap();
  await page.getByRole('button', {name: 'Done'}).tap();

  await page.getByRole('button', {name: 'Submit'}).tap();

  await expect(page.getByText(/^Signature required.*too short/)).toBeVisible();
  expect(await organizer.listResponses(event)).toEqual([]);
});

test('a vertical stroke draws a line and does not scroll', async ({
  page,
  form,
}) => {
  await drawStroke(form.pad, buildVerticalLine(150, 40, 240));

  const {top, bottom} = await measureInk(form.pad);
  expect(bottom - top).toBeGreaterThanOrEqual(200);
  expect(await page.evaluate(() => window.scrollY)).toBe(0);
});

test('a small, slow signature of 80 px is accepted', async ({form}) => {
  const points = Array.from({length: 60}, (_, index) => ({
    x: 100 + (80 * index) / 59,
    y: 150,
  }));
  await drawStroke(form.pad, points);
  await form.pressMainButton();

  expect(await form.submitForReceipt()).toMatch(/^\w{4}-\w{4}-\w{4}$/);
});

test('a signature made in the dark theme is dark on white', async ({
  page,
  form,
}) => {
  await page.emulateMedia({colorScheme: 'dark'});
  await drawSignature(form.pad);

  const {cornerColor, left, right} = await measureInk(
    await submitAndOpenCopy(form),
  );

  expect(cornerColor).toEqual([255, 255, 255, 255]);
  expect(right).toBeGreaterThan(left);
});

test('strokes in one corner are cropped and enlarged in proportion', async ({
  form,
}) => {
  await drawSignature(form.pad, {left: 15, top: 25, width: 100});
  const drawn = await measureInk(form.pad);

  const stored = await measureInk(await submitAndOpenCopy(form));

  expect(stored.right - stored.left).toBeGreaterThan(250);
  expect(stored.imageWidth).toBeLessThanOrEqual(480);
  expect(stored.aspectRatio / drawn.aspectRatio).toBeCloseTo(1, 1);
});
