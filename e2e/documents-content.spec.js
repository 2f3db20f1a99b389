import {expect, test} from '@playwright/test';
import {buildBlankForm} from '../src/documents/blankForm';
import {buildParticipantList} from '../src/documents/participantLists';
import {buildSignedForms} from '../src/documents/signedForms';
import {
  buildContext,
  buildEvent,
  buildParticipant,
  buildQuestion,
  buildSignedForm,
  listStudentNames,
} from '../src/testing/documentData';
import {printPdf, readListNames, sliceText} from './support/pdf';

function printForm(browserContext, {event = buildEvent(), form}) {
  const data = {event, forms: [buildSignedForm(form)], termsVersions: [event]};
  return printPdf(browserContext, buildSignedForms(data, buildContext()).html);
}

function printList(
  browserContext,
  type,
  {event = buildEvent(), participants, questions, heading},
) {
  const data = {
    event,
    participants: participants.map(buildParticipant),
    questions,
  };
  const {html} = buildParticipantList(type, data, buildContext({heading}));
  return printPdf(browserContext, html);
}

test.describe('a signed form', () => {
  test('prints accents, line breaks, emoji and markup literally', async ({
    context,
  }) => {
    const {text} = await printForm(context, {
      event: buildEvent({description: 'Bring <b>& lunch\nand a hat 🚌'}),
      form: {
        participantName: "Conceição D'Ávila",
        guardianName: 'Łucja {{name}} $t(yes)',
      },
    });

    expect(text).toContain("I authorize Conceição D'Ávila to take part");
    expect(text).toContain('Signature of Łucja {{name}} $t(yes)');
    expect(text).toMatch(/Bring <b>& lunch\n\s*and a hat/);
    expect(text).toContain('🚌');
  });

  test('has the time in the event’s zone, the receipt and the hash', async ({
    context,
  }) => {
    const {flatText} = await printForm(context, {});

    expect(flatText).toContain(
      'Signed 3 May 2027, 21:15 (America/Sao_Paulo, UTC-03:00)',
    );
    expect(flatText).toContain('Receipt 7F3K-92QD-M4XT');
    expect(flatText).toContain('0123456789abcdef'.repeat(4));
  });

  test('has every question, answered or not', async ({context}) => {
    const questions = [
      buildQuestion('Photos?', {type: 'yesno'}),
      buildQuestion('Allergies?'),
    ];
    const {flatText} = await printForm(context, {
      event: buildEvent({questions}),
      form: {answers: {[questions[0].id]: 'no'}},
    });

    expect(flatText).toContain('Photos? No Allergies? Not answered');
  });

  test('keeps a long word in the class whole', async ({context}) => {
    const {text} = await printForm(context, {
      form: {className: 'Fundamental II'},
    });

    expect(text).toContain('Fundamental');
  });

  test('states a decline', async ({context}) => {
    const {flatText} = await printForm(context, {form: {authorized: false}});

    expect(flatText).toContain('NOT AUTHORIZED I do not authorize João Lima');
  });

  test('reads as a waiver when the event is one', async ({context}) => {
    const {flatText} = await printForm(context, {
      event: buildEvent({kind: 'waiver', description: 'I know the risks.'}),
    });

    expect(flatText).toMatch(/LIABILITY WAIVER.*I accept this waiver for João/);
    expect(flatText).not.toMatch(/authoriz/i);
  });

  test('marks a paper answer and claims no electronic signature', async ({
    context,
  }) => {
    const {flatText} = await printForm(context, {
      form: {source: 'paper', signatureJpeg: null, guardianPhone: null},
    });

    expect(flatText).toContain('Paper answer, recorded by the organizer');
    expect(flatText).not.toContain('electronically');
  });

  test('labels its continuation page', async ({context}) => {
    const {pages} = await printForm(context, {
      event: buildEvent({description: 'An item\n'.repeat(60)}),
    });

    expect(pages[1]).toContain(
      'João Lima · Receipt 7F3K-92QD-M4XT (continued)',
    );
  });
});

test.describe('a list', () => {
  const transportConflict = {
    participantName: 'Cecília Araújo',
    consentStatus: 'conflict',
    conflictKind: 'transport',
    transport: null,
  };

  test('of 70 names has whole rows and its headings on each page', async ({
    context,
  }) => {
    const names = listStudentNames(70);
    const {pages} = await printList(context, 'busList', {
      participants: names.map(participantName => ({participantName})),
      heading: 'Bus 1',
    });

    expect(pages.flatMap(readListNames)).toEqual(names);
    expect(pages.length).toBeGreaterThan(1);
    for (const page of pages) {
      expect(page).toMatch(/Generated 12 May 2027, 07:30 +Bus 1/);
      expect(page).toMatch(
        /Trip to the zoo.*14 May 2027.*School bus.*Participant +Class/s,
      );
    }
  });

  test('keeps a long word in a class whole', async ({context}) => {
    const {text} = await printList(context, 'busList', {
      participants: [{className: 'Fundamental II'}],
    });

    expect(text).toContain('Fundamental');
  });

  test('keeps those whose transport was removed or never chosen', async ({
    context,
  }) => {
    const {flatText} = await printList(context, 'busList', {
      participants: [
        {participantName: 'Ana Souza', transport: null},
        {participantName: 'Bruno Melo', transport: 'Old van'},
      ],
    });

    expect(flatText).toMatch(
      /Old van.*1 Bruno Melo.*No transport chosen.*1 Ana Souza/,
    );
  });

  test('has everyone when the event has no classes or transport', async ({
    context,
  }) => {
    const {text} = await printList(context, 'busList', {
      event: buildEvent({classes: [], transportOptions: []}),
      participants: [{className: null, transport: null}],
    });

    expect(readListNames(sliceText(text, 'Participants'))).toEqual([
      'João Lima',
    ]);
  });

  test('for the bus names a transport conflict only in the box', async ({
    context,
  }) => {
    const pdf = await printList(context, 'busList', {
      participants: [transportConflict, {}],
    });

    expect(pdf.flatText).toContain(
      'TOTAL 1 Check before leaving Cecília Araújo (5B)',
    );
    expect(readListNames(pdf.text)).toEqual(['João Lima']);
  });

  test('for attendance keeps a transport conflict, by class with totals', async ({
    context,
  }) => {
    const {flatText} = await printList(context, 'attendanceList', {
      participants: [
        transportConflict,
        {},
        {participantName: 'Zeca Nunes', className: '4A'},
      ],
    });

    expect(flatText).toMatch(
      /TOTAL 3.*4A 1 participant.*1 Zeca Nunes 5B 2 participants.*1 Cecília Araújo.*2 João Lima/,
    );
  });

  test('notes a declined child with a similar name', async ({context}) => {
    const similarDeclinedParticipants = [
      {participantName: 'João Pedro Lima', className: '5B'},
    ];
    const {flatText} = await printList(context, 'busList', {
      participants: [{similarDeclinedParticipants}],
    });

    expect(flatText).toContain(
      'the answer for João Pedro Lima (5B), a similar name, is no',
    );
  });

  test('gives agreeing responses one row with every phone and answer', async ({
    context,
  }) => {
    const question = buildQuestion('Allergies');
    const {flatText} = await printList(context, 'busList', {
      questions: [question],
      participants: [
        {
          responseIds: ['first', 'second'],
          guardians: [
            {name: 'Marta Lima', phone: '11987654321'},
            {name: 'Rui Lima', phone: '1134567890'},
          ],
          answers: {[question.id]: ['Peanuts', 'Milk']},
        },
      ],
    });

    expect(flatText).toContain(
      '1 João Lima 2 responses 5B Marta Lima (11) 98765-4321 Rui Lima (11) 3456-7890 Peanuts / Milk',
    );
  });
});

test('the blank form has the code, terms, choices and questions on one page', async ({
  context,
}) => {
  const event = buildEvent({
    questions: [
      buildQuestion('Lunch', {
        type: 'choice',
        options: ['Packed', 'Canteen'],
        required: true,
      }),
    ],
  });
  const {html} = buildBlankForm({event}, buildContext());

  const {flatText, pageCount} = await printPdf(context, html);

  expect(pageCount).toBe(1);
  expect(flatText).toMatch(
    /K7P2QX.*join the visit to the zoo.*I authorize I do not authorize.*School bus Own transport Lunch Packed Canteen.*Guardian’s signature/,
  );
});
