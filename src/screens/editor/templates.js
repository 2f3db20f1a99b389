import {createQuestion} from './formValues';
import {createLabelList} from './labelList';
import {MAX_QUESTION_COUNT} from './validation';

export const TEMPLATES = {
  dayTrip: {kind: 'permission', hasTransport: true},
  sportsWaiver: {kind: 'waiver', hasTransport: false},
};

export const PRESET_QUESTIONS = {
  health: {type: 'text', required: false},
  emergencyContact: {type: 'text', required: true},
  guardianId: {type: 'text', required: true},
  imageUse: {type: 'yesno', required: true},
};

export function getCommonTransportOptions(t) {
  return [t('editor:transport.schoolBus'), t('editor:transport.own')];
}

/** Sets the kind and the terms, and adds to the rest without removing input. */
export function applyTemplate(values, {templateName, questionNames}, t) {
  const {kind, hasTransport} = TEMPLATES[templateName];
  const {labels, pendingText} = values.transportOptions;
  const needsTransport = hasTransport && labels.length === 0 && !pendingText;
  const addedQuestions = Object.entries(PRESET_QUESTIONS)
    .filter(([name]) => questionNames.includes(name))
    .map(([name, preset]) =>
      createQuestion({
        ...preset,
        label: t(`editor:templates.questions.${name}.label`),
      }),
    )
    .filter(({label}) => !values.questions.some(item => item.label === label));
  return {
    ...values,
    kind,
    description: t(`editor:templates.${templateName}.terms`),
    transportOptions: needsTransport
      ? createLabelList(getCommonTransportOptions(t))
      : values.transportOptions,
    questions: [...values.questions, ...addedQuestions].slice(
      0,
      MAX_QUESTION_COUNT,
    ),
  };
}
