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
  buildTerms,
} from '../src/testing/documentData';
import {printPdf} from './support/pdf';

// Liberation Sans has the metrics of Helvetica, which iOS uses; Android uses Roboto.
const FONT_FAMILIES = ['Liberation Sans', 'Roboto'];

// Each source returns text of a given length; every field is filled to its limit.
const TEXT_SOURCES = {
  prose: length => buildTerms(length).replace(/\n/g, ' '),
  capitals: length => ''.padEnd(length, 'WAGNER MOWGLI DE QUEIROZ MAGALHÃES '),
  'unbroken wide letters': length => 'W'.repeat(length),
  'narrow letters and punctuation': length =>
    ''.padEnd(length, 'fila, (trilha) - "lírio"; 1/2! '),
  emoji: length => '🚌'.repeat(length),
};

function buildEventAtLimits(createText, overrides) {
  return buildEvent({
    title: createText(120),
    location: createText(200),
    description: createText(5000),
    transportOptions: Array(10).fill(createText(40)),
    questions: Array.from({length: 20}, (_, index) =>
      buildQuestion(
        createText(120),
        index % 5 === 0 && {
          type: 'choice',
          options: Array(20).fill(createText(120)),
        },
      ),
    ),
    ...overrides,
  });
}

function buildAnswers({questions}, answer) {
  return Object.fromEntries(questions.map(({id}) => [id, answer]));
}

function buildForms(createText, context, eventOverrides) {
  const event = buildEventAtLimits(createText, eventOverrides);
  const form = buildSignedForm({
    participantName: createText(100),
    guardianName: createText(100),
    className: createText(40),
    transport: createText(40),
    answers: buildAnswers(event, createText(500)),
  });
  return buildSignedForms(
    {event, forms: [form, form], termsVersions: [event]},
    context,
  );
}

function buildList(createText, context, {type, questionCount, rowCount}) {
  const event = buildEventAtLimits(createText);
  const participants = Array.from({length: rowCount}, (_, index) =>
    buildParticipant({
      participantName: createText(100 - ((index * 13) % 90)),
      className: createText(40),
      transport: createText(40),
      guardians: Array(1 + (index % 3)).fill({
        name: createText(100),
        phone: '11987654321',
      }),
      answers: buildAnswers(event, [createText(500 - ((index * 170) % 490))]),
      hasPaperResponse: index % 2 === 0,
      hasOutdatedEventDetails: true,
      ...(index % 4 === 3 && {
        consentStatus: 'conflict',
        conflictKind: 'answer',
      }),
    }),
  );
  const questions = event.questions.slice(0, questionCount);
  return buildParticipantList(type, {event, participants, questions}, context);
}

const DOCUMENT_BUILDERS = {
  'signed forms with 20 long answers': buildForms,
  'signed forms with many short lines of terms': (createText, context) =>
    buildForms(createText, context, {
      description: `${createText(9)}\n${createText(9)}\n\n`.repeat(200),
      questions: [],
    }),
  'a bus list': (...args) =>
    buildList(...args, {type: 'busList', questionCount: 0, rowCount: 60}),
  'a bus list with 3 extra columns': (...args) =>
    buildList(...args, {type: 'busList', questionCount: 3, rowCount: 8}),
  'an attendance list with 20 extra questions': (...args) =>
    buildList(...args, {
      type: 'attendanceList',
      questionCount: 20,
      rowCount: 3,
    }),
  'a blank form': (createText, context) =>
    buildBlankForm({event: buildEventAtLimits(createText)}, context),
};

function buildDocument(documentName, sourceName) {
  const createText = TEXT_SOURCES[sourceName];
  const context = buildContext({language: 'pt-BR', heading: createText(40)});
  return DOCUMENT_BUILDERS[documentName](createText, context);
}

for (const fontFamily of FONT_FAMILIES) {
  for (const documentName of Object.keys(DOCUMENT_BUILDERS)) {
    test(`page numbers are correct for ${documentName} in ${fontFamily}`, async ({
      context,
    }) => {
      for (const sourceName of Object.keys(TEXT_SOURCES)) {
        const {html, pageCount} = buildDocument(documentName, sourceName);

        const {pages, fonts} = await printPdf(context, html, {fontFamily});

        expect(fonts).toContain(fontFamily.replace(' ', ''));
        expect(
          pages.map(page => /Página \d+ de \d+/.exec(page)?.[0]),
          sourceName,
        ).toEqual(
          Array.from(
            {length: pageCount},
            (_, index) => `Página ${index + 1} de ${pageCount}`,
          ),
        );
      }
    });
  }

  test(`terms and answers that span pages lose no word in ${fontFamily}`, async ({
    context,
  }) => {
    const words = Array.from({length: 2200}, (_, index) => `W${index}`);
    const remainingWords = [...words];
    const takeWords = count => remainingWords.splice(0, count).join(' ');
    const questions = Array.from({length: 20}, () => buildQuestion('Notes'));
    const event = buildEvent({description: takeWords(800), questions});
    const answers = Object.fromEntries(
      questions.map(({id}) => [id, takeWords(70)]),
    );
    const data = {
      event,
      forms: [buildSignedForm({answers})],
      termsVersions: [event],
    };
    const {html} = buildSignedForms(data, buildContext());

    const {flatText} = await printPdf(context, html, {fontFamily});

    expect(flatText.match(/W\d+/g)).toEqual(words);
  });

  test(`terms of 5,000 characters, long names and three answers fit one page in ${fontFamily}`, async ({
    context,
  }) => {
    const questions = [
      'Tem alguma alergia ou toma algum remédio?',
      'Pode aparecer nas fotos da turma?',
      'Como será o almoço?',
    ].map(label => buildQuestion(label));
    const event = buildEvent({
      title: 'Estudo do meio: Jardim Botânico, Museu de Zoologia e Planetário',
      description: buildTerms(5000),
      questions,
    });
    const form = buildSignedForm({
      participantName: 'Maria Eduarda Conceição de Albuquerque Figueiredo',
      guardianName: 'Ana Carolina Nascimento de Albuquerque Figueiredo',
      answers: buildAnswers(event, 'Não'),
    });
    const {html} = buildSignedForms(
      {event, forms: [form], termsVersions: [event]},
      buildContext({language: 'pt-BR'}),
    );

    const {pageCount} = await printPdf(context, html, {fontFamily});

    expect(pageCount).toBe(1);
  });
}
