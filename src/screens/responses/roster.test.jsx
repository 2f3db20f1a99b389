import {screen} from '@testing-library/react-native';
import * as liveConnection from '../../services/liveConnection';
import {device} from '../../testing/device';
import {
  fillField,
  pressControl,
  pressInModal,
  server,
  setConnected,
} from '../../testing/renderApp';
import {
  arrangeEvent,
  openEvent,
  openResponses,
} from '../../testing/responseScenarios';

const NAMES_LABEL = 'Names, one per line';
const ANA = {participantName: 'Ana Souza', className: '4A'};
const DAVI = {participantName: 'Davi Melo', className: '5B'};
const JOAO = {participantName: 'João Lima', className: '5B'};

async function listEntries({organizer, event}) {
  return (await organizer.request('GET', `/events/${event.id}/roster`)).entries;
}

async function openImport(scenario) {
  await openEvent(scenario);
  await pressControl('Add the class list to see who is missing');
}

async function openRoster(scenario) {
  await openResponses(scenario);
  await pressControl('More actions');
  await pressInModal(/Class list/);
}

async function previewText(text) {
  await fillField(NAMES_LABEL, text);
  await pressControl('Continue');
}

async function saveList() {
  await pressControl('Save list');
  await screen.findByText('Class list saved');
}

test('a pasted spreadsheet is previewed before it is stored', async () => {
  const scenario = await arrangeEvent();
  await openImport(scenario);
  device.clipboardText =
    'Nº\tNome\tTurma\n1\tAna Souza\t4º A\n\n2\tJoão Lima\t5b';
  await pressControl('Paste');
  await screen.findByDisplayValue(/Ana Souza/);
  await pressControl('Continue');
  await screen.findByText('2 names found');
  expect(await screen.findByText('Line 1: a heading')).toBeOnTheScreen();
  expect(await listEntries(scenario)).toEqual([]);
});

test('saving returns to Event detail with the waiting names', async () => {
  await openImport(await arrangeEvent());
  await previewText('1. Ana Souza, 4A\n2. João Lima, 5B');
  await saveList();
  expect(await screen.findByText('2 have not answered')).toBeOnTheScreen();
});

test('names without a class can be given one', async () => {
  const scenario = await arrangeEvent();
  await openImport(scenario);
  await previewText('João Lima\nDavi Melo');
  await pressControl('Choose class');
  await pressInModal('5B', 'radio');
  await saveList();
  expect(await listEntries(scenario)).toMatchObject([DAVI, JOAO]);
});

test('names without a class take the event’s only class', async () => {
  const scenario = await arrangeEvent({details: {classes: ['5B']}});
  await openImport(scenario);
  await previewText('João Lima');
  await saveList();
  expect(await listEntries(scenario)).toMatchObject([JOAO]);
});

test.each([
  ['Add to list', [ANA, DAVI, JOAO]],
  ['Replace list', [DAVI, JOAO]],
])('"%s" repeats no name', async (mode, expectedEntries) => {
  const scenario = await arrangeEvent({roster: [ANA, JOAO]});
  await openRoster(scenario);
  await pressControl('Add names');
  await previewText('João Lima, 5B\nDavi Melo, 5B');
  await pressControl(mode, 'radio');
  await saveList();
  expect(await listEntries(scenario)).toMatchObject(expectedEntries);
});

test('another event’s list can be taken, with its class changed', async () => {
  const scenario = await arrangeEvent();
  const {id} = await scenario.organizer.publishEvent({
    title: 'Museum',
    classes: ['4B'],
  });
  await scenario.organizer.request('PUT', `/events/${id}/roster`, {
    entries: [{...JOAO, className: '4B'}],
  });
  await openImport(scenario);
  await pressControl('Use another event’s list');
  await pressInModal(/Museum/);
  await screen.findByText(/This event has no class “4B”/);
  await pressControl('Choose class');
  await pressInModal('5B', 'radio');
  await saveList();
  expect(await listEntries(scenario)).toMatchObject([JOAO]);
});

test.each([
  ['no names', '\n 12 \n', /No names found/],
  ['too many lines', 'Ana Souza\n'.repeat(4001), /up to 2,000 names/],
  ['too many bytes', 'x'.repeat(520 * 1024), /up to 2,000 names/],
])('text with %s is refused beside the field', async (_, text, message) => {
  await openImport(await arrangeEvent());
  await previewText(text);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('adding to a full roster is refused before saving', async () => {
  const roster = Array.from({length: 2000}, (_, index) => ({
    participantName: `Aluno ${index}`,
  }));
  await openRoster(await arrangeEvent({roster}));
  await pressControl('Add names');
  await previewText('João Lima');
  await screen.findByText(/up to 2,000 names/);
  expect(screen.getByRole('button', {name: 'Save list'})).toBeDisabled();
});

test('Back from the preview keeps the text', async () => {
  await openImport(await arrangeEvent());
  await previewText('João Lima');
  await screen.findByText('1 name found');
  await pressControl('Back');
  expect(await screen.findByLabelText(NAMES_LABEL)).toHaveDisplayValue(
    'João Lima',
  );
});

test('leaving with typed names asks first', async () => {
  await openImport(await arrangeEvent());
  await fillField(NAMES_LABEL, 'João Lima');
  await pressControl('Back');
  await pressInModal('Discard');
  expect(await screen.findByText('Event code')).toBeOnTheScreen();
});

test('a failed save keeps the preview', async () => {
  await openImport(await arrangeEvent());
  await previewText('João Lima');
  await screen.findByRole('button', {name: 'Save list'});
  await server.setFault('refusal');
  await pressControl('Save list');
  await screen.findByText(/The service is unavailable/);
  expect(screen.getByText('João Lima')).toBeOnTheScreen();
});

test('Continue is disabled offline', async () => {
  await openImport(await arrangeEvent());
  await fillField(NAMES_LABEL, 'João Lima');
  await setConnected(false);
  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});

test('a name can be removed', async () => {
  const scenario = await arrangeEvent({roster: [ANA, JOAO]});
  await openRoster(scenario);
  await pressControl('Remove Ana Souza');
  await pressInModal('Remove');
  await screen.findByText(/^1 name\./);
  expect(await listEntries(scenario)).toMatchObject([JOAO]);
});

describe('when another device has edited the list', () => {
  // Without live updates, the cached list stays stale.
  beforeEach(() => {
    jest
      .spyOn(liveConnection, 'openLiveConnection')
      .mockReturnValue({reconnect() {}, close() {}});
  });

  afterEach(() => liveConnection.openLiveConnection.mockRestore());

  function replaceEntries({organizer, event}, entries) {
    return organizer.request('PUT', `/events/${event.id}/roster`, {entries});
  }

  async function openPreview(roster, text) {
    const scenario = await arrangeEvent({roster});
    await openRoster(scenario);
    await pressControl('Add names');
    await previewText(text);
    await screen.findByRole('radio', {name: 'Add to list'});
    return scenario;
  }

  test('adding a name keeps the names added there', async () => {
    const scenario = await openPreview([ANA], 'João Lima, 5B');
    await replaceEntries(scenario, [ANA, DAVI]);
    await saveList();
    expect(await listEntries(scenario)).toMatchObject([ANA, DAVI, JOAO]);
  });

  test('a name removed there can be added again', async () => {
    const scenario = await openPreview([ANA, JOAO], 'João Lima, 5B');
    await replaceEntries(scenario, [ANA]);
    await saveList();
    expect(await listEntries(scenario)).toMatchObject([ANA, JOAO]);
  });

  test('removing a name keeps the names added there', async () => {
    const scenario = await arrangeEvent({roster: [ANA]});
    await openRoster(scenario);
    await pressControl('Remove Ana Souza');
    await replaceEntries(scenario, [ANA, DAVI]);
    await pressInModal('Remove');
    await screen.findByText('Davi Melo');
    expect(await listEntries(scenario)).toMatchObject([DAVI]);
  });
});

test('the whole list can be removed', async () => {
  await openRoster(await arrangeEvent({roster: [ANA, JOAO]}));
  await screen.findByText(/^2 names\./);
  await pressControl('More actions');
  await pressInModal('Remove the whole list');
  await pressInModal('Remove');
  expect(await screen.findByText('No class list')).toBeOnTheScreen();
});
