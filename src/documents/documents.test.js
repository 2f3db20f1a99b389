import QRCode from 'qrcode';
import {
  buildContext,
  buildEvent,
  buildParticipant,
  buildQuestion,
  buildSignedForm,
} from '../testing/documentData';
import {buildBlankForm} from './blankForm';
import {buildFileName, formatZonedInstant} from './formatting';
import {TEXT_STYLES} from './layout/styles';
import {buildParticipantList} from './participantLists';
import {groupByClass, groupByTransport} from './participants';
import {buildSignedForms} from './signedForms';

function buildFormHtml({event = buildEvent(), form, context = buildContext()}) {
  const data = {event, forms: [buildSignedForm(form)], termsVersions: [event]};
  return buildSignedForms(data, context).html;
}

test.each([
  ['Passeio 5º/6º: 100%', 'Bus-list-Passeio-5o-6o-100'],
  ['../Ônibus à noite', 'Bus-list-Onibus-a-noite'],
  ['🚌🚌🚌', 'Bus-list'],
  ['a'.repeat(120), `Bus-list-${'a'.repeat(91)}`],
])('the title %s gives a valid file name', (title, expected) => {
  expect(buildFileName(['Bus list', title])).toBe(expected);
});

test.each([null, '', btoa('not an image')])(
  'the signature %p fails the document',
  signatureJpeg => {
    expect(() => buildFormHtml({form: {signatureJpeg}})).toThrow(
      expect.objectContaining({code: 'signature_missing'}),
    );
  },
);

test('markup in any field stays text', () => {
  const markup = '<script>';
  const event = buildEvent({
    title: markup,
    description: markup,
    location: markup,
    transportOptions: [markup],
    questions: [{id: 'id', label: markup, type: 'choice', options: [markup]}],
  });
  const fields = {
    participantName: markup,
    className: markup,
    transport: markup,
  };
  const context = buildContext({heading: markup});
  const participants = [
    buildParticipant({
      ...fields,
      guardians: [{name: markup}],
      answers: {id: [markup]},
    }),
  ];
  const html = [
    buildFormHtml({
      event,
      context,
      form: {...fields, guardianName: markup, answers: {id: markup}},
    }),
    buildParticipantList(
      'busList',
      {event, participants, questions: event.questions},
      context,
    ).html,
    buildBlankForm({event}, context).html,
  ].join('');
  expect(html).toContain('&lt;script&gt;');
  expect(html).not.toContain(markup);
});

test('a list prints an answer under the wording that the guardian saw', () => {
  const question = buildQuestion('May go home alone?', {type: 'yesno'});
  const earlier = {question: {...question, label: 'Photos?'}, answer: 'yes'};
  const data = {
    event: buildEvent({questions: [question]}),
    participants: [buildParticipant({earlierAnswers: [earlier]})],
    questions: [question],
  };
  const {html} = buildParticipantList('busList', data, buildContext());
  expect(html.replace(/<[^>]*>|\s/g, '')).toContain('—“Photos?”Yes');
});

test('a converter with its own padding gets no page margin', () => {
  const context = buildContext({usesCssPageMargin: false});
  expect(buildFormHtml({context})).toContain('@page {size: A4; margin: 0pt}');
});

test('no type is under 8 pt', () => {
  expect(Object.values(TEXT_STYLES).filter(({size}) => size < 8)).toEqual([]);
});

test('an instant in UTC is shown with its offset', () => {
  expect(
    formatZonedInstant('2027-05-03T23:59:00Z', 'UTC', buildContext().t),
  ).toBe('3 May 2027, 23:59 (UTC, UTC+00:00)');
});

test('classes follow the event’s order and spelling, then removed ones, then none', () => {
  const participants = [null, 'Old class', '4a', '5B'].map(className =>
    buildParticipant({className}),
  );
  const groups = groupByClass(participants, {
    classes: ['5º B', '3º C', '4º A'],
  });
  expect(groups.map(group => group.label)).toEqual([
    '5º B',
    '4º A',
    'Old class',
    null,
  ]);
});

describe('transport groups', () => {
  function listGroupSizes(transportOptions, transports) {
    const participants = transports.map(transport =>
      buildParticipant({transport}),
    );
    return groupByTransport(participants, {transportOptions}).map(group => [
      group.label,
      group.participants.length,
    ]);
  }

  test('options that differ only in punctuation stay apart', () => {
    expect(listGroupSizes(['Van', 'Van*'], ['Van', 'Van*', 'Van*'])).toEqual([
      ['Van', 1],
      ['Van*', 2],
    ]);
  });

  test('an option of punctuation alone does not take those without transport', () => {
    expect(listGroupSizes(['—'], ['—', null])).toEqual([
      ['—', 1],
      [null, 1],
    ]);
  });

  test('an earlier spelling joins the corrected option', () => {
    expect(listGroupSizes(['Ônibus'], ['onibus', 'Ônibus'])).toEqual([
      ['Ônibus', 2],
    ]);
  });
});

test('the blank form draws the QR code of the event’s link', () => {
  const event = buildEvent();
  const {size, data} = QRCode.create(event.publicUrl).modules;
  const {html} = buildBlankForm({event}, buildContext());
  const drawnModules = new Uint8Array(size * size);
  for (const [, column, row] of html.matchAll(/M(\d+) (\d+)h1v1/g)) {
    drawnModules[Number(row) * size + Number(column)] = 1;
  }
  expect(drawnModules).toEqual(data);
});
