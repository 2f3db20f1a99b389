import AxeBuilder from '@axe-core/playwright';

/** The axe-core violations of serious or critical impact on `page`. */
export async function findSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => ({id, elements: nodes.map(node => node.html)}));
}

/** Drags a finger through `points`, given in pixels within `locator`. */
export async function drawStroke(locator, points) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  for (const [index, {x, y}] of points.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{x: box.x + x, y: box.y + y}],
    });
    // Signature pads sample a stroke at most every 16 ms.
    await page.waitForTimeout(17);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** Draws a looping signature `width` pixels wide on the pad `locator`. */
export function drawSignature(
  locator,
  {width = 220, left = 30, top = 70} = {},
) {
  const pointCount = 60;
  const points = Array.from({length: pointCount}, (_, index) => {
    const angle = index * 0.55;
    const height = (width / 7) * (index < 12 ? 1 : 0.5);
    return {
      x: left + (index / pointCount) * width + (Math.cos(angle) * width) / 22,
      y: top - Math.sin(angle) * height,
    };
  });
  return drawStroke(locator, points);
}

export function swipeLeft(locator) {
  const points = Array.from({length: 20}, (_, index) => ({
    x: 260 - index * 10,
    y: 60,
  }));
  return drawStroke(locator, points);
}

/** Sets airplane mode, with the event that the preview's netinfo listens to. */
export async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  await page.evaluate(() =>
    navigator.connection.dispatchEvent(new Event('change')),
  );
}
