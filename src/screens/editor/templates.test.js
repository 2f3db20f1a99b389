import {createI18n} from '../../locales/createI18n';
import {buildEventInput, createBlankValues} from './formValues';
import {createLabelList} from './labelList';
import {applyTemplate, PRESET_QUESTIONS, TEMPLATES} from './templates';
import {validateEventInput} from './validation';

const BLANK_VALUES = createBlankValues('America/Sao_Paulo');
const QUESTION_NAMES = Object.keys(PRESET_QUESTIONS);

function buildTemplateValues({
  values = BLANK_VALUES,
  templateName = 'dayTrip',
  language = 'en',
}) {
  const choice = {templateName, questionNames: QUESTION_NAMES};
  return applyTemplate(values, choice, createI18n(language).t);
}

describe.each(['en', 'pt-BR'])('in %s', language => {
  test.each(Object.keys(TEMPLATES))('%s is within the limits', templateName => {
    const input = buildEventInput(
      buildTemplateValues({templateName, language}),
    );
    expect(validateEventInput(input, {isPublished: false})).toEqual({});
  });
});

test('the pt-BR trip says that it does not replace a notarized authorization', () => {
  expect(buildTemplateValues({language: 'pt-BR'}).description).toContain(
    'firma reconhecida em cartório, que este formulário não substitui',
  );
});

test('a second template adds no question twice', () => {
  const {questions} = buildTemplateValues({
    values: buildTemplateValues({}),
    templateName: 'sportsWaiver',
  });
  expect(questions).toHaveLength(QUESTION_NAMES.length);
});

test('transport options already entered are kept', () => {
  const transportOptions = createLabelList(['Van']);
  const values = {...BLANK_VALUES, transportOptions};
  expect(buildTemplateValues({values}).transportOptions).toEqual(
    transportOptions,
  );
});
