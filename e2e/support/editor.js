import {getFutureDate} from '../../src/testing/apiClient';

/** Drives the event editor in the preview; `t` is the app's translation function. */
export class Editor {
  constructor(page, t) {
    this.page = page;
    this.t = t;
  }

  getButton(key, options) {
    const name = this.t(key, options);
    return this.page.getByRole('button', {name, exact: true}).last();
  }

  getInput(field) {
    const name = this.t(`editor:fields.${field}`);
    return this.page.getByRole('textbox', {name, exact: true});
  }

  getPickerField(field) {
    const name = new RegExp(`^${this.t(`editor:fields.${field}`)}(:|$)`);
    return this.page.getByRole('button', {name});
  }

  async openNewEvent() {
    await this.getButton('events:newEvent').click();
  }

  /** Goes from Events to the editor of the upcoming `event`. */
  async openEvent(event) {
    await this.page.getByText(event.title).click();
    await this.getButton('menu').click();
    await this.getButton('events:actions.edit').click();
    await this.getInput('title').waitFor();
  }

  /** Opens the picker of `field` and confirms each of `values` in turn. */
  async pick(field, ...values) {
    await this.getPickerField(field).click();
    const picker = this.page.getByRole('dialog', {
      name: 'Date and time picker',
    });
    for (const value of values) {
      const type = value.includes(':') ? 'time' : 'date';
      await picker.locator(`input[type="${type}"]`).fill(value);
      await picker.getByRole('button', {name: 'OK'}).click();
    }
  }

  async fillRequiredFields({
    title = 'Trip to the São Paulo Zoo',
    date = getFutureDate(30),
  } = {}) {
    await this.getInput('title').fill(title);
    await this.getInput('description').fill(
      'I authorize my child to join the visit to the São Paulo Zoo, with the school’s teachers.',
    );
    await this.pick('date', date);
    await this.pick('startTime', '09:00');
    await this.getInput('location').fill('Zoológico de São Paulo');
  }

  /** `file` is a path, or Playwright's `{name, mimeType, buffer}`. */
  async choosePhoto(file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('editor:invitation.library').click();
    await (await fileChooser).setFiles(file);
  }

  /** Presses the footer's button of translation `key` and waits for Event detail. */
  async submit(key) {
    await this.getButton(key).click();
    await this.page
      .getByRole('heading', {name: this.t('events:detail.title'), exact: true})
      .waitFor();
  }
}
