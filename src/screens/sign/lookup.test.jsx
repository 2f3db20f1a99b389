import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {device} from '../../testing/device';
import {openPublishedEvent} from '../../testing/guardianForm';
import {
  fillField,
  pressControl,
  pressInModal,
  renderApp,
  server,
} from '../../testing/renderApp';

let organizer;
let event;

beforeAll(async () => {
  organizer = await server.createOrganizer();
  event = await organizer.publishEvent({title: 'Science museum'});
});

async function openSignTab() {
  const app = await renderApp();
  await pressControl('Continue without account');
  return app;
}

async function openText(text) {
  await fillField('Code or link', text);
  await pressControl('Open');
}

function findEventTitle() {
  return screen.findByRole('heading', {name: event.title});
}

function receiveLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({url}));
}

test.each([
  ['a lower-case code', code => code.toLowerCase()],
  ['a code with spaces', code => ` ${code.slice(0, 3)} ${code.slice(3)} `],
  ['a link with a slash', code => `https://podeir.example/e/${code}/`],
  ['a tracked link', code => `https://podeir.example/e/${code}?fbclid=ABCDEF`],
  ['a message', code => `Bom dia!\nAssine: https://podeir.example/e/${code}.`],
])('%s opens the event', async (description, buildText) => {
  await openSignTab();
  await openText(buildText(event.code));
  expect(await findEventTitle()).toBeOnTheScreen();
});

test('Paste opens the event of the copied link', async () => {
  await openSignTab();
  device.clipboardText = event.publicUrl;
  await pressControl('Paste');
  expect(await findEventTitle()).toBeOnTheScreen();
});

test('Paste explains a clipboard without a code', async () => {
  await openSignTab();
  await pressControl('Paste');
  expect(await screen.findByText(/No code in what you copied/)).toBeVisible();
});

test('an incomplete code is explained beside the field', async () => {
  await openSignTab();
  await openText('K7P2Q');
  expect(await screen.findByText(/A code has 6 letters/)).toBeVisible();
});

test('an unknown code gives "Event not found"', async () => {
  await openSignTab();
  await openText('ZZZZ22');
  expect(await screen.findByText('Event not found')).toBeVisible();
});

test('a failed lookup can be retried', async () => {
  await openSignTab();
  await server.setFault('refusal');
  await openText(event.code);
  await screen.findByText('Could not load');
  await server.setFault('none');
  await pressControl('Retry');
  expect(await findEventTitle()).toBeOnTheScreen();
});

test('the event shows its organizer, time, place and terms', async () => {
  await renderApp({initialUrl: `podeir://e/${event.code}`});
  await findEventTitle();
  for (const text of [
    'Organized by Helena Duarte',
    '09:00–15:00',
    event.location,
    event.description,
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

describe('links', () => {
  test('a cold start opens the event for a signed-in organizer', async () => {
    const initialUrl = `https://podeir.example/e/${event.code.toLowerCase()}/?utm=1`;
    await renderApp({organizer, initialUrl});
    expect(await findEventTitle()).toBeOnTheScreen();
  });

  test('a link opens the event from Sign-in', async () => {
    await renderApp();
    await receiveLink(`podeir://e/${event.code}`);
    expect(await findEventTitle()).toBeOnTheScreen();
  });

  test('the same link opens the event a second time', async () => {
    await renderApp({initialUrl: `podeir://e/${event.code}`});
    await findEventTitle();
    await pressControl('Back');
    await screen.findByRole('button', {name: 'Paste'});
    await receiveLink(`podeir://e/${event.code}`);
    expect(await findEventTitle()).toBeOnTheScreen();
  });

  test('a link to another event keeps the open form', async () => {
    await openPublishedEvent();
    await pressControl('Fill form');
    await fillField('Child’s full name', 'João Lima');
    await receiveLink(`podeir://e/${event.code}`);
    await findEventTitle();
    await pressControl('Back');
    await pressControl('Not sent');
    await pressControl('Continue the form');
    expect(await screen.findByDisplayValue('João Lima')).toBeVisible();
  });

  test('a truncated link is explained', async () => {
    await renderApp({initialUrl: 'podeir://e/K7P'});
    expect(await screen.findByText(/That link is incomplete/)).toBeVisible();
  });
});

describe('recent events', () => {
  async function visitEvent() {
    const app = await openSignTab();
    await openText(event.code);
    await findEventTitle();
    await pressControl('Back');
    return app;
  }

  test('one opens again after a restart', async () => {
    const {restart} = await visitEvent();
    await restart();
    await pressControl(/Science museum/);
    expect(await findEventTitle()).toBeOnTheScreen();
  });

  test('Clear removes them', async () => {
    await visitEvent();
    await pressControl('Clear');
    await pressInModal('Clear');
    await screen.findByText('No recent events');
    expect(screen.queryByText(event.title)).toBeNull();
  });
});
