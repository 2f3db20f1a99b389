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
  '5,000 capitals': {description: buildText(5000).toUpperCase()},
  '1,000 short lines': {description: buildText(5000, 'item\n')},
  'the longest terms and answers': {
    description: buildText(5000),
    questions: buildQuestions(20),
  },
};

for (const [name, overrides] of Object.entries(CASES)) {
  test(`the copy prints on one A4 page with ${name}`, async ({
    page,
    server,
    organizer,
  }) => {
    const event = await organizer.publishEvent({
      title: buildText(120),
      location: buildText(200),
      ...overrides,
    });
    const {id, receiptUrl} = await server.sign(event, {
      guardianName: buildText(100),
      participantName: buildText(100),
      answers: Object.fromEntries(
        event.questions.map(question => [question.id, buildText(500)]),
      ),
    });
    await organizer.request('POST', `/responses/${id}/void`, {reason: 'Test'});
    await page.goto(receiptUrl);

    const pdf = await page.pdf({
      preferCSSPageSize: true,
      path: test.info().outputPath('copy.pdf'),
    });

    const pageSizes = pdf.toString('latin1').match(/\/MediaBox \[.*?\]/g);
    expect(pageSizes).toEqual([expect.stringMatching(/0 0 59\d\S* 84\d/)]);
  });
}
