import {drawSignature} from './browser';

/** Drives the app's Sign tab as a guardian does, in the language of `t`. */
export class AppForm {
  constructor(page, t) {
    this.page = page;
    this.t = t;
    this.pad = page.getByTestId('signature-pad');
  }

  /** The visible element whose whole text is the translation of `key`. */
  getText(key, options) {
    return this.page
      .getByText(this.t(key, options), {exact: true})
      .filter({visible: true});
  }

  getControl(key, role = 'button') {
    return this.page.getByRole(role, {name: this.t(key), exact: true}).last();
  }

  getField(key) {
    return this.page.getByLabel(this.t(key), {exact: true});
  }

  press(key, role) {
    return this.getControl(key, role).tap();
  }

  /** Goes from Sign-in to the event with `code`. */
  async openCode(code) {
    await this.press('auth:continueWithoutAccount');
    await this.getField('sign:lookup.label').fill(code);
    await this.press('sign:lookup.open');
  }

  async fillIdentity({
    guardianName = 'Marta Lima',
    participantName = 'João Lima',
    className = '5B',
  } = {}) {
    await this.getField('sign:identity.guardianName').fill(guardianName);
    await this.getField('sign:identity.guardianPhone').fill('11987654321');
    await this.getField('sign:identity.participantName').fill(participantName);
    await this.getField('sign:identity.className').selectOption(className);
  }

  /** Chooses the first option of every radio group and picker: it authorizes. */
  async fillDecision() {
    const groups = this.page.getByRole('radiogroup');
    await groups.first().getByRole('radio').first().tap();
    await groups.nth(1).waitFor();
    for (const group of await groups.all()) {
      await group.getByRole('radio').first().tap();
    }
    for (const picker of await this.page.getByRole('combobox').all()) {
      await picker.selectOption({index: 1});
    }
  }

  /** Goes from the event to the last step, and confirms being an adult. */
  async fillUntilReview(identity) {
    await this.press('sign:event.fillForm');
    await this.fillIdentity(identity);
    await this.press('continue');
    await this.fillDecision();
    await this.press('continue');
    await this.page.getByRole('checkbox').tap();
  }

  async signForm(options) {
    await this.press('sign:signature.open');
    await drawSignature(this.pad, options);
    await this.press('sign:pad.done');
  }
}
