// Every state of the public pages, for the accessibility checks and the
// screenshots. Each journey calls `visit(name)` at the states it passes.
import {randomUUID} from 'node:crypto';
import {getFutureDate} from '../../src/testing/apiClient';
import {drawSignature, setOffline} from './browser';
import {WebForm} from './webForm';
import {
  submitWithLostReply,
  submitWithRateLimit,
  submitWithTimeout,
} from './webFormFixtures';

const LONG_NAMES = {
  guardianName:
    'Maria da Conceição D’Ávila de Albuquerque Figueiredo Nascimento Vasconcelos de Oliveira Guimarães',
  participantName: 'Maximiliano Łucja de Albuquerque Figueiredo Nascimento',
  className: '5º ano B – tarde',
};

const TRIP = {
  title: 'Passeio ao Zoológico de São Paulo',
  description:
    'Autorizo a participação na visita ao Zoológico de São Paulo, com os professores da escola. A saída é às 9h, e a volta, às 15h.\n\nLevar boné, garrafa de água e protetor solar.',
  deadline: `${getFutureDate(28)}T21:00:00Z`,
  transportOptions: ['Ônibus da escola', 'Transporte próprio'],
  questions: [
    {
      id: randomUUID(),
      label: 'Pode aparecer nas fotos da turma?',
      type: 'yesno',
      required: true,
    },
    {id: randomUUID(), label: 'Tem alguma alergia?', type: 'text'},
    {
      id: randomUUID(),
      label: 'Como será o almoço?',
      type: 'choice',
      options: ['Leva de casa', 'Lanche da escola'],
    },
  ],
};

async function openEvent({page, organizer}, overrides) {
  const event = await organizer.publishEvent({...TRIP, ...overrides});
  await page.goto(event.publicUrl);
  return {event, form: new WebForm(page)};
}

async function visitAuthorization({page, organizer}, visit) {
  const inviteImageKey = await organizer.uploadInvitation();
  const {form} = await openEvent({page, organizer}, {inviteImageKey});
  await visit('event');
  await form.pressAction('openView');
  await visit('invitation');
  await form.pressAction('goBack');
  await form.pressMainButton();
  await visit('identity');
  await form.pressMainButton();
  await visit('identity-errors');
  await form.fillIdentity();
  await form.pressMainButton();
  await visit('decision');
  await form.chooseOption('authorized', true);
  await form.pressMainButton();
  await visit('decision-errors');
  await form.fillDecision();
  await visit('decision-authorized');
  await form.pressMainButton();
  await form.pressMainButton();
  await visit('signature-required');
  await form.openPad();
  await drawSignature(form.pad, {top: 170});
  await visit('signature-pad');
  await form.pressMainButton();
  await form.getField('adultConfirmed').check();
  await visit('review');
  await form.submitForReceipt();
  await visit('receipt');
  await form.pressAction('correctAnswer');
  await visit('correction');
  await form.pressAction('cancelCorrection');
  await visit('earlier-receipts');
  await form.pressAction('confirmForget');
  await visit('forget');
}

async function visitDeclinedWaiver({page, organizer}, visit) {
  const {form} = await openEvent(
    {page, organizer},
    {
      kind: 'waiver',
      title:
        'Festival de natação e jogos aquáticos dos 4º, 5º e 6º anos no Clube Atlético Paulistano',
      classes: ['4º ano A – manhã', LONG_NAMES.className],
    },
  );
  await visit('waiver');
  await form.fillAndSign({...LONG_NAMES, authorized: false});
  await visit('waiver-review');
  await form.pressAction('goBack');
  await visit('waiver-declined');
  await form.pressMainButton();
  await form.submitForReceipt();
  await visit('waiver-receipt');
}

async function visitFailures({page, organizer, server}, visit) {
  const {form, event} = await openEvent({page, organizer});
  await form.fillAndSign();
  await setOffline(page, true);
  await visit('offline');
  await setOffline(page, false);
  await server.setFault('refusal');
  await form.pressMainButton();
  await page.getByRole('alert').waitFor();
  await visit('upload-failed');
  await submitWithTimeout(form, server);
  await visit('timeout');
  await submitWithRateLimit(form);
  await visit('rate-limited');
  await organizer.updateEvent(event, {
    date: getFutureDate(37),
    startTime: '08:00',
  });
  await form.pressMainButton();
  await page.locator('[data-if="hasChanges"]').waitFor();
  await visit('terms-changed');
  await form.fillUntilReview();
  await submitWithLostReply(form);
  await organizer.request('POST', `/events/${event.id}/close`);
  await page.reload();
  await visit('closed-unconfirmed');
}

async function visitOtherPages({page, organizer, server}, visit) {
  const event = await organizer.publishEvent(TRIP);
  const answers = {[TRIP.questions[0].id]: 'yes'};
  const {id, receiptUrl} = await server.signForm(event, {answers});
  const visitUrl = async (name, url) => {
    await page.goto(url);
    await visit(name);
  };
  await visitUrl('copy', receiptUrl);
  await organizer.request('POST', `/responses/${id}/void`, {reason: 'Engano'});
  await visitUrl('copy-void', receiptUrl);
  await organizer.request('POST', `/events/${event.id}/close`);
  await visitUrl('closed', event.publicUrl);
  await visitUrl('event-not-found', `${server.url}/e/ZZZZ22`);
  await visitUrl('page-not-found', `${server.url}/r/unknown`);
  await visitUrl('privacy', `${server.url}/privacy`);
}

export const WEB_FORM_JOURNEYS = {
  'an authorization': visitAuthorization,
  'a declined waiver with long names': visitDeclinedWaiver,
  'failures to submit': visitFailures,
  'the other public pages': visitOtherPages,
};
