import {screen} from '@testing-library/react-native';
import {prepareDocument} from '../../services/documentService';
import {buildContext, listStudentNames} from '../../testing/documentData';
import {pressControl, renderApp, server} from '../../testing/renderApp';
import {splitIntoChunks} from '../../utils/chunks';

const RESPONSE_COUNT = 501;

/** Opens Export for an event with one response too many, spread over `classes`. */
async function openExport(classes) {
  const organizer = await server.createOrganizer();
  const event = await organizer.publishEvent({classes});
  for (const names of splitIntoChunks(listStudentNames(RESPONSE_COUNT), 50)) {
    await Promise.all(
      names.map((participantName, index) =>
        organizer.recordPaperAnswer(event, {
          participantName,
          className: classes[index % classes.length],
          authorized: false,
        }),
      ),
    );
  }
  await renderApp({organizer});
  await pressControl(new RegExp(event.title));
  await pressControl('Export');
  await screen.findByText('A PDF holds up to 500 responses');
  return event;
}

test('above 500 responses, signed forms require a class filter', async () => {
  await openExport(['4A', '5B']);
  expect(screen.getByRole('button', {name: 'Preview PDF'})).toBeDisabled();
  await pressControl('4A', 'checkbox');
  expect(screen.getByRole('button', {name: 'Preview PDF'})).toBeEnabled();
});

test('a class above 500 responses is offered in parts', async () => {
  await openExport(['5B']);
  expect(screen.getAllByRole('radio', {name: /Part \d of 6/})).toHaveLength(6);
});

test('the limit holds for freshly fetched responses too', async () => {
  const event = await openExport(['4A', '5B']);
  await expect(
    prepareDocument(event.id, {type: 'signedForms'}, buildContext()),
  ).rejects.toMatchObject({code: 'too_many'});
});
