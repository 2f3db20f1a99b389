import {randomUUID} from 'node:crypto';
import {expect, test} from './support/fixtures';

const SENTENCE =
  'Autorizo a participação na visita, acompanhada pelos professores da escola. ';

function buildText(length, sentence = SENTENCE) {
  return sentence.repeat(length).slice(0, length).trim();
}

function buildQuestions(count) {
  return Array.from({length: count}, () => ({
    id: randomUUID(),
    label: buildText(120),
    type: 'text',
  }));
}

const CASES = {
  'short terms': {description: buildText(300)},
  'terms of 1,300 characters': {description: buildText(1300)},
  'terms of 2,900 characters': {description: buildText(2900)},
  'terms of 5,000 characters': {description: buildText(5000)},
  'terms of 5,000 characters in paragraphs': {
    description: buildText(5000, `${SENTENCE.repeat(5)}\n\n`),
  },
};

/** Prints a void copy whose other fields are at their longest. */
async function printCopy({page, server, organizer}, overrides) {
  const event = await organizer.publishEvent({
    title: buildText(120),
    location: buildText(200),
    ...overrides,
  });
  const {id, receiptUrl} = await server.signForm(event, {
    guardianName: buildText(100),
    participantName: buildText(100),
    answers: Object.fromEntries(
      event.questions.map(question => [question.id, buildText(500)]),
    ),
  });
  await organizer.request('POST', `/responses/${id}/void`, {reason: 'Test'});
  await page.goto(receiptUrl);
  await page.emulateMedia({media: 'print'});
  const pdf = await page.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('copy.pdf'),
  });
  return {
    pageSizes: pdf.toString('latin1').match(/\/MediaBox \[.*?\]/g),
    minFontPoints: await page.evaluate(measureMinFontPoints),
  };
}

function measureMinFontPoints() {
  const sizes = Array.from(document.querySelectorAll('.copy *'))
    .filter(element => element.checkVisibility() && element.textContent.trim())
    .map(
      element =>
        parseFloat(getComputedStyle(element).fontSize) * element.currentCSSZoom,
    );
  return Number((Math.min(...sizes) * 0.75).toFixed(1));
}

for (const [name, overrides] of Object.entries(CASES)) {
  test(`the copy prints on one A4 page with ${name}`, async ({
    page,
    server,
    organizer,
  }) => {
    const copy = await printCopy({page, server, organizer}, overrides);

    expect(copy.pageSizes).toEqual([expect.stringMatching(/0 0 59\d\S* 84\d/)]);
    expect(copy.minFontPoints).toBeGreaterThanOrEqual(8);
  });
}

test('the copy takes more pages rather than type under 8 pt or fewer line breaks', async ({
  page,
  server,
  organizer,
}) => {
  const copy = await printCopy(
    {page, server, organizer},
    {
      description: buildText(5000, 'item\n'),
      questions: buildQuestions(20),
    },
  );

  // At 8 pt a page holds 160 lines, and the terms alone have 1,000.
  expect(copy.pageSizes.length).toBeGreaterThanOrEqual(7);
  expect(copy.minFontPoints).toBeGreaterThanOrEqual(8);
});
