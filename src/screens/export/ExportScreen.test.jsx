import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {device} from '../../testing/device';
import {buildQuestion} from '../../testing/documentData';
import {
  fillField,
  pressControl,
  renderApp,
  server,
  setConnected,
} from '../../testing/renderApp';

const ALLERGY_QUESTION = buildQuestion('Any allergies?');

let organizer;
let event;
let platform;
let restart;

beforeEach(async () => {
  organizer = await server.createOrganizer();
  event = await organizer.publishEvent({questions: [ALLERGY_QUESTION]});
});

async function navigateToExport() {
  await pressControl(new RegExp(event.title));
  await pressControl('Export');
  await screen.findByRole('radio', {name: /Bus list/});
}

async function openExport() {
  ({platform, restart} = await renderApp({organizer}));
  await navigateToExport();
}

/** Presses `buttonName` and returns the HTML of the PDF in the preview. */
async function previewPdf(buttonName = 'Preview PDF') {
  await pressControl(buttonName);
  const viewer = await screen.findByTestId('pdf-viewer');
  fireEvent(viewer, 'load', 1);
  return platform.files.contents.get(viewer.props.path);
}

function listNames(html) {
  return [...html.matchAll(/I authorize (\w+ \w+) to take/g)].map(
    match => match[1],
  );
}

function failNextConversion(code) {
  platform.pdf.createPdf.mockRejectedValueOnce(
    Object.assign(new Error(code), {code}),
  );
}

function getPreviewButton() {
  return screen.getByRole('button', {name: 'Preview PDF'});
}

describe('without responses', () => {
  beforeEach(openExport);

  test('says so and offers no signed forms', () => {
    expect(screen.getByText('No responses yet')).toBeOnTheScreen();
    expect(getPreviewButton()).toBeDisabled();
  });

  test('exports the blank form', async () => {
    await pressControl(/Blank form/, 'radio');
    expect(await previewPdf()).toContain(event.code);
  });
});

test('a list is not offered when everyone declined', async () => {
  await server.signForm(event, {authorized: false});
  await openExport();
  await pressControl(/Bus list/, 'radio');
  expect(screen.getByText('No one to list yet')).toBeOnTheScreen();
  expect(getPreviewButton()).toBeDisabled();
});

test('a conflict is shown before generating, with a way to resolve it', async () => {
  await server.signForm(event);
  await server.signForm(event, {authorized: false});
  await openExport();
  expect(
    await screen.findByRole('button', {name: 'Choose which one holds'}),
  ).toBeOnTheScreen();
});

test('the spreadsheet is shared in the app’s language with its byte-order mark', async () => {
  await server.signForm(event);
  device.language = 'pt-BR';
  ({platform} = await renderApp({organizer}));
  await pressControl(new RegExp(event.title));
  await pressControl('Exportar');
  await pressControl(/Planilha/, 'radio');
  await pressControl('Compartilhar planilha');
  await waitFor(() => expect(platform.share.shareFile).toHaveBeenCalled());
  const [{path, mimeType}] = platform.share.shareFile.mock.calls[0];
  expect(mimeType).toBe('text/csv');
  expect(platform.files.contents.get(path).toString()).toMatch(
    /^\uFEFF"?Participante"?;.*João Lima/s,
  );
});

describe('with responses in two classes', () => {
  let brunoResponse;

  beforeEach(async () => {
    await server.signForm(event, {
      participantName: 'Carla Dias',
      answers: {[ALLERGY_QUESTION.id]: 'Peanuts'},
    });
    brunoResponse = await server.signForm(event, {
      participantName: 'Bruno Melo',
    });
    await server.signForm(event, {
      participantName: 'Ana Souza',
      className: '4A',
    });
    await openExport();
  });

  test('the preview shares the PDF under a readable name', async () => {
    await previewPdf();
    await pressControl('Share or print');
    await waitFor(() =>
      expect(platform.share.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({
          path: expect.stringMatching(/\/Signed-forms-Trip-to-the-zoo\.pdf$/),
          mimeType: 'application/pdf',
        }),
      ),
    );
  });

  test('a response voided after the screen opened is left out', async () => {
    await organizer.request('POST', `/responses/${brunoResponse.id}/void`, {
      reason: 'Mistake',
    });
    expect(listNames(await previewPdf())).toEqual(['Ana Souza', 'Carla Dias']);
  });

  test('the class filter restricts the document', async () => {
    await pressControl('5B', 'checkbox');
    expect(listNames(await previewPdf())).toEqual(['Bruno Melo', 'Carla Dias']);
  });

  test('the heading is printed', async () => {
    await fillField('Heading (optional)', 'Bus 7');
    expect(await previewPdf()).toContain('Bus 7');
  });

  test('a list has no extra column by default', async () => {
    await pressControl(/Bus list/, 'radio');
    expect(await previewPdf()).not.toContain('Peanuts');
  });

  test('a chosen question becomes a column', async () => {
    await pressControl(/Bus list/, 'radio');
    await pressControl('Any allergies?', 'checkbox');
    expect(await previewPdf()).toContain('Peanuts');
  });

  test('a refused request is shown, and Retry exports', async () => {
    await server.setFault('refusal');
    await pressControl('Preview PDF');
    await screen.findByText('Could not export');
    await server.setFault('none');
    expect(listNames(await previewPdf('Retry'))).toHaveLength(3);
  });

  test('a failed conversion is explained', async () => {
    failNextConversion('failed');
    await pressControl('Preview PDF');
    expect(
      await screen.findByText(/The PDF could not be made/),
    ).toBeOnTheScreen();
  });

  test('a second tap does not restart the running export', async () => {
    platform.pdf.createPdf.mockReturnValueOnce(new Promise(() => {}));
    await pressControl('Preview PDF');
    const progress = await screen.findByRole('progressbar', {
      name: 'Making the PDF…',
    });
    await pressControl('Preview PDF');
    expect(progress).toHaveTextContent('Making the PDF…');
  });

  test('cancelling during the conversion opens no preview and keeps no file', async () => {
    let finishConversion;
    platform.pdf.createPdf.mockReturnValueOnce(
      new Promise(resolve => (finishConversion = resolve)),
    );
    await pressControl('Preview PDF');
    await screen.findByRole('progressbar', {name: 'Making the PDF…'});
    await pressControl('Cancel');
    platform.files.contents.set('account/pdf/late.pdf', 'content');
    await act(async () =>
      finishConversion({path: 'account/pdf/late.pdf', pageCount: 1}),
    );
    await waitFor(() => expect(platform.files.contents.size).toBe(0));
    expect(
      await screen.findByRole('button', {name: 'Preview PDF'}),
    ).toBeEnabled();
    expect(screen.queryByTestId('pdf-viewer')).toBeNull();
  });

  test('after a timeout, parts cover each form once although a response arrives between them', async () => {
    failNextConversion('timeout');
    await pressControl('Preview PDF');
    const parts = [listNames(await previewPdf('Preview part 1'))];
    await server.signForm(event, {participantName: 'Abel Reis'});
    for (const partNumber of [2, 3]) {
      await pressControl('Back');
      parts.push(listNames(await previewPdf(`Preview part ${partNumber}`)));
    }
    expect(parts).toEqual([
      ['Ana Souza', 'Bruno Melo'],
      ['Carla Dias'],
      ['Abel Reis'],
    ]);
  });

  test('a part that times out is split again', async () => {
    failNextConversion('timeout');
    failNextConversion('timeout');
    await pressControl('Preview PDF');
    await pressControl('Preview part 1');
    await screen.findByRole('radio', {name: /Part 3 of 3/});
    expect(listNames(await previewPdf('Preview part 1'))).toEqual([
      'Ana Souza',
    ]);
  });

  test('exporting is disabled offline', async () => {
    await setConnected(false);
    expect(getPreviewButton()).toBeDisabled();
  });

  test('Back waits until the viewer has loaded', async () => {
    await pressControl('Preview PDF');
    const viewer = await screen.findByTestId('pdf-viewer');
    await pressControl('Back');
    expect(viewer).toBeOnTheScreen();
    fireEvent(viewer, 'load', 3);
    await waitFor(() => expect(screen.queryByTestId('pdf-viewer')).toBeNull());
  });

  test('a PDF that the viewer cannot open is explained', async () => {
    await pressControl('Preview PDF');
    fireEvent(
      await screen.findByTestId('pdf-viewer'),
      'error',
      new Error('No such file'),
    );
    expect(screen.getByText('Could not open this PDF')).toBeOnTheScreen();
  });

  describe('the last export', () => {
    let html;

    beforeEach(async () => {
      html = await previewPdf();
      await pressControl('Back');
    });

    test('opens offline after a restart', async () => {
      await restart();
      await screen.findByRole('button', {name: new RegExp(event.title)});
      await setConnected(false);
      await pressControl(new RegExp(event.title));
      await pressControl('Export');
      expect(await previewPdf(/Signed forms/)).toBe(html);
    });

    test('replaces the file before it', async () => {
      await pressControl('4A', 'checkbox');
      const newHtml = await previewPdf();
      expect([...platform.files.contents.values()]).toEqual([newHtml]);
    });

    test('is removed with its event', async () => {
      await organizer.request('DELETE', `/events/${event.id}`);
      await screen.findByText('Event not found');
      await waitFor(() => expect(platform.files.contents.size).toBe(0));
    });

    test('is removed when the session ends', async () => {
      await organizer.request('POST', '/auth/sign-out');
      await waitFor(() => expect(platform.files.contents.size).toBe(0));
    });
  });
});
