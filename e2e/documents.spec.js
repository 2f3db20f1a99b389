import {getFutureDate} from '../src/testing/apiClient';
import {buildTerms, listStudentNames} from '../src/testing/documentData';
import {findSeriousViolations} from './support/browser';
import {
  chooseDocument,
  openExportScreen,
  previewPdf,
} from './support/exportScreen';
import {expect, test as appTest} from './support/fixtures';
import {
  listImages,
  printPdf,
  readListNames,
  readListRows,
  sliceText,
} from './support/pdf';

// The dev entry is unoptimized, so 500 signatures can exceed the default timeout.
const EXPORT_TIMEOUT_MS = 90000;

const test = appTest.extend({
  /** Exports through the real screen and prints the app's HTML. */
  exportPdf: ({page, context, openApp, organizer, t}, use) =>
    use(async (event, type) => {
      await openApp({organizer});
      await openExportScreen(page, event.title, t);
      await chooseDocument(page, type, t);
      const {html} = await previewPdf(page, t);
      return printPdf(context, html);
    }),
});

test('acceptance check 8: the bus list groups the authorized by transport', async ({
  server,
  organizer,
  exportPdf,
}) => {
  const event = await organizer.publishEvent();
  for (const response of [
    {participantName: 'Zeca Nunes'},
    {
      participantName: 'Érica Dias',
      guardianName: 'Rui Dias',
      guardianPhone: '1134567890',
    },
    {participantName: 'Álvaro Reis', className: '4A'},
    {participantName: 'Bruno Melo', transport: 'Own transport'},
    {participantName: 'Daniel Paiva', authorized: false},
  ]) {
    await server.signForm(event, response);
  }

  const {text} = await exportPdf(event, 'busList');

  expect(readListRows(sliceText(text, 'School bus', 'Own transport'))).toEqual([
    ['Álvaro Reis', '4A', 'Marta Lima', '(11) 98765-4321'],
    ['Érica Dias', '5B', 'Rui Dias', '(11) 3456-7890'],
    ['Zeca Nunes', '5B', 'Marta Lima', '(11) 98765-4321'],
  ]);
  expect(readListNames(sliceText(text, 'Own transport'))).toEqual([
    'Bruno Melo',
  ]);
  expect(text).not.toContain('Daniel');
});

for (const formCount of [1, 30, 500]) {
  test(`${formCount} signed forms with terms of 5,000 characters take one page each, in name order`, async ({
    page,
    server,
    organizer,
    exportPdf,
  }) => {
    test.slow(formCount === 500);
    page.setDefaultTimeout(EXPORT_TIMEOUT_MS);
    const event = await organizer.publishEvent({description: buildTerms(5000)});
    const names = listStudentNames(formCount);
    await server.signAll(
      event,
      names.map(participantName => ({participantName})).reverse(),
    );

    const {pageCount, paperSize, pages} = await exportPdf(event, 'signedForms');

    expect({pageCount, paperSize}).toEqual({
      pageCount: formCount,
      paperSize: 'A4',
    });
    expect(pages.map(text => /Student \d+/.exec(text)[0])).toEqual(names);
  });
}

test('a signature is embedded in the PDF as one JPEG at its full resolution', async ({
  server,
  organizer,
  exportPdf,
}) => {
  const event = await organizer.publishEvent();
  await server.signForm(event);

  const {bytes} = await exportPdf(event, 'signedForms');

  expect(listImages(bytes)).toEqual([
    {width: 440, height: 130, encoding: 'jpeg'},
  ]);
});

test('a signed form keeps the date and terms that it was signed under', async ({
  server,
  organizer,
  exportPdf,
}) => {
  const event = await organizer.publishEvent({
    date: '2099-05-14',
    description: 'The first terms.',
  });
  await server.signForm(event, {participantName: 'Ana Souza'});
  const changedEvent = await organizer.updateEvent(event, {
    date: '2099-05-21',
    description: 'The second terms.',
  });
  await server.signForm(changedEvent, {participantName: 'Bruno Melo'});

  const {pages} = await exportPdf(event, 'signedForms');

  expect(pages).toEqual([
    expect.stringMatching(/14 May 2099.*Ana Souza.*The first terms/s),
    expect.stringMatching(/21 May 2099.*Bruno Melo.*The second terms/s),
  ]);
});

test('answers from before the trip moved stay on the list, marked', async ({
  server,
  organizer,
  exportPdf,
}) => {
  const event = await organizer.publishEvent();
  await server.signForm(event);
  await organizer.updateEvent(event, {date: getFutureDate(37)});

  const {flatText} = await exportPdf(event, 'attendanceList');

  expect(flatText).toMatch(
    /Check before leaving 1 signed before the change.*João Lima \(5B\)/,
  );
  expect(flatText).toContain('1 João Lima Signed before the change');
});

test('a roster of 30 with a misspelt, a conflicting and a paper answer gives the exact bus list', async ({
  server,
  organizer,
  exportPdf,
}) => {
  const names = (
    'Alice Barros,Ana Clara de Souza,Arthur Campos,Beatriz Dias,Bernardo Esteves,Caio Freitas,' +
    'Cecília Araújo,Davi Gonçalves,Eduarda Horta,Enzo Ibiapina,Felipe Jardim,Gabriela Leite,' +
    'Heitor Rocha,Isadora Macedo,João Lima,Laura Nogueira,Lucas Oliveira,Maitê Nunes,' +
    'Manuela Pires,Miguel Queiroz,Nicolas Ramos,Olívia Santana,Pedro Teixeira,Rafaela Uchoa,' +
    'Samuel Vieira,Sofia Xavier,Theo Zanetti,Valentina Prado,Vicente Moura,Yasmin Couto'
  ).split(',');
  const event = await organizer.publishEvent();
  const request = (method, path, body) =>
    organizer.request(method, `/events/${event.id}${path}`, body);
  const text = names
    .map((name, index) => `${index + 1}. ${name}\t5B`)
    .join('\n');
  const {entries} = await request('POST', '/roster/preview', {text});
  await request('PUT', '/roster', {entries});
  const overridesByName = {
    'Ana Clara de Souza': {participantName: 'Ana Souza'},
    'Davi Gonçalves': {authorized: false},
    'João Lima': {transport: 'Own transport'},
  };
  for (const participantName of names.slice(0, 23)) {
    await server.signForm(event, {
      participantName,
      ...overridesByName[participantName],
    });
  }
  await server.signForm(event, {
    participantName: 'Cecília Araújo',
    authorized: false,
  });
  await organizer.recordPaperAnswer(event, {
    participantName: 'Rafaela Uchoa',
    guardianName: 'Sílvia Uchoa',
  });
  const {participants} = await request('GET', '/participants');
  const misspelt = participants.find(
    ({participantName}) => participantName === 'Ana Souza',
  );
  await request('PUT', `/participants/${misspelt.id}/roster-entry`, {
    rosterEntryId: misspelt.rosterSuggestions[0].id,
  });

  const pdf = await exportPdf(event, 'busList');

  const otherNames = ['Cecília Araújo', 'Davi Gonçalves', 'João Lima'];
  expect(
    readListNames(sliceText(pdf.text, 'School bus', 'Own transport')),
  ).toEqual(names.slice(0, 24).filter(name => !otherNames.includes(name)));
  expect(readListNames(sliceText(pdf.text, 'Own transport'))).toEqual([
    'João Lima',
  ]);
  expect(pdf.flatText).toContain('School bus 21 participants');
  expect(pdf.flatText).toContain('Check before leaving Cecília Araújo (5B)');
  expect(pdf.flatText).toContain(
    'Rafaela Uchoa On paper, recorded by the organizer',
  );
});

test('the Export screen has no serious accessibility violation', async ({
  page,
  server,
  organizer,
  openApp,
  t,
}) => {
  const event = await organizer.publishEvent();
  await server.signForm(event);
  await server.signForm(event, {className: '4A'});
  await openApp({organizer});
  await openExportScreen(page, event.title, t);

  expect(await findSeriousViolations(page)).toEqual([]);
});
