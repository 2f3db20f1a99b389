// Drives the web form as a guardian does. Controls are found by their `name`
// or action, so the same steps work in either language.
import {drawSignature} from './browser';

const DEFAULT_IDENTITY = {
  guardianName: 'Marta Lima',
  guardianPhone: '(11) 98765-4321',
  participantName: 'João Lima',
  className: '5B',
};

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

  /** Goes back once the history, which moves asynchronously, is current. */
  async pressBrowserBack() {
    const view = await this.view.getAttribute('data-view');
    await this.page.waitForFunction(name => history.state?.view === name, view);
    await this.page.goBack();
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

  async openPad() {
    await this.view.locator('button.signature-sheet').click();
    await this.waitForPadSize();
  }

  /** Waits until the pad's bitmap has followed a change of its size. */
  waitForPadSize() {
    return this.page.waitForFunction(() => {
      const {width, height, clientWidth, clientHeight} =
        document.getElementById('signature-pad');
      return (
        width === Math.round(clientWidth * devicePixelRatio) &&
        height === Math.round(clientHeight * devicePixelRatio)
      );
    });
  }

  async drawSignature(options) {
    await this.openPad();
    await drawSignature(this.pad, {top: 170, ...options});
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
