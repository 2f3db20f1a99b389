// Drives the web form as a guardian does. Controls are found by their `name`
// or action, so the same steps work in either language.

const DEFAULT_IDENTITY = {
  guardianName: 'Marta Lima',
  guardianPhone: '(11) 98765-4321',
  participantName: 'João Lima',
  className: '5B',
};

/** Returns `pointCount` points of a looped line that fills `box`. */
export function buildCursivePath({x, y, width, height}, pointCount = 60) {
  return Array.from({length: pointCount}, (_, index) => {
    const progress = index / (pointCount - 1);
    const angle = progress * 9 * Math.PI;
    const amplitude = 0.5 - 0.3 * progress;
    return {
      x: x + width * (0.08 + 0.84 * progress + 0.07 * Math.sin(angle)),
      y: y + height * (0.5 + amplitude * Math.cos(angle)),
    };
  });
}

export class WebForm {
  /** @param {import('@playwright/test').Page} page */
  constructor(page) {
    this.page = page;
    this.view = page.locator('[data-view]:not([hidden])');
    this.pad = page.locator('#signature-pad');
    this.signaturePreview = page.locator('#signature-preview canvas');
    this.receiptNumber = this.view.locator('.receipt-number strong');
  }

  getField(name) {
    return this.page.locator(`[name="${name}"]`);
  }

  async pressAction(action) {
    await this.view.locator(`[data-action="${action}"]:visible`).last().click();
  }

  /** Presses the footer's main button: Fill form, Continue, Done or Submit. */
  async pressMainButton() {
    await this.view.locator('.screen-footer button').last().click();
  }

  async chooseOption(name, value) {
    const field = this.getField(name);
    if (await field.first().evaluate(({tagName}) => tagName === 'SELECT')) {
      await field.selectOption(value);
    } else {
      await field.and(this.page.locator(`[value="${value}"]`)).check();
    }
  }

  async fillIdentity(identity) {
    const {className, ...texts} = {...DEFAULT_IDENTITY, ...identity};
    for (const [name, text] of Object.entries(texts)) {
      await this.getField(name).fill(text);
    }
    if (className) {
      await this.chooseOption('className', className);
    }
  }

  /** Authorizes with the first option of each radio group, or declines. */
  async fillDecision({authorized = true} = {}) {
    await this.chooseOption('authorized', authorized);
    const groups = this.view.locator('.question [role="radiogroup"]:visible');
    for (const group of await groups.all()) {
      await group.getByRole('radio').first().check();
    }
  }

  /** Goes from the event to the last step. */
  async fillUntilReview({authorized, ...identity} = {}) {
    await this.pressMainButton();
    await this.fillIdentity(identity);
    await this.pressMainButton();
    await this.fillDecision({authorized});
    await this.pressMainButton();
  }

  /** Opens the pad and returns its bounding box. */
  async openPad() {
    await this.view.locator('button.signature-sheet').click();
    await this.waitForFrame();
    return this.pad.boundingBox();
  }

  waitForFrame() {
    return this.page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => requestAnimationFrame(resolve)),
        ),
    );
  }

  /** Draws one stroke with real touch events, one point a frame. */
  async drawStroke([firstPoint, ...otherPoints]) {
    const session = await this.page.context().newCDPSession(this.page);
    const dispatchTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', {type, touchPoints});
    await dispatchTouch('touchStart', [firstPoint]);
    for (const point of otherPoints) {
      await dispatchTouch('touchMove', [point]);
    }
    await dispatchTouch('touchEnd', []);
    await session.detach();
  }

  async drawSignature() {
    const {x, y, width, height} = await this.openPad();
    await this.drawStroke(
      buildCursivePath({
        x: x + width * 0.1,
        y: y + height * 0.35,
        width: width * 0.8,
        height: height * 0.3,
      }),
    );
    await this.pressMainButton();
  }

  /** Fills and signs the whole form, up to the Submit button. */
  async fillAndSign(values) {
    await this.fillUntilReview(values);
    await this.drawSignature();
    await this.getField('adultConfirmed').check();
  }

  /** Submits and returns the receipt number. */
  async submitForReceipt() {
    await this.pressMainButton();
    return this.receiptNumber.textContent();
  }
}
