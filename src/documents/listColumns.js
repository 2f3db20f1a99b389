// A column is a cell's size and alignment, with its `title` and with
// `listItems({participant, rowNumber, width})` for its content.

import {formatAnswer, joinParts} from '../utils/formatting';
import {formatPhone} from '../utils/phone';
import {createCheckbox} from './layout/graphics';
import {createNestedRow, createText} from './layout/rows';
import {getClassWidth} from './pages';

// More questions than this share one column, since each would be too narrow.
const MAX_QUESTION_COLUMN_COUNT = 3;
const PHONE_WIDTH = 74;
const NO_ANSWER = '—';

const NUMBER_COLUMN = {
  width: 22,
  align: 'right',
  listItems: ({rowNumber}) => [createText('small', String(rowNumber))],
};

function formatNotes(participant, t) {
  const count = participant.responseIds.length;
  return joinParts([
    count > 1 && t('documents:notes.responses', {count}),
    participant.hasPaperResponse && t('documents:notes.paper'),
    participant.hasOutdatedEventDetails && t('documents:notes.outdated'),
    (participant.consentStatus === 'conflict' ||
      participant.similarDeclinedParticipants.length > 0) &&
      t('documents:checks.title'),
  ]);
}

function createNameColumn(t) {
  return {
    title: t('documents:fields.participant'),
    weight: 1.4,
    listItems: ({participant}) => [
      createText('bodyStrong', participant.participantName),
      createText('caption', formatNotes(participant, t)),
    ],
  };
}

function createClassColumn(participants, t) {
  const classNames = new Set(participants.map(({className}) => className));
  return {
    title: t('documents:fields.class'),
    width: getClassWidth([...classNames], 'small'),
    listItems: ({participant}) => [createText('small', participant.className)],
  };
}

function createGuardianColumn({isStacked}, t) {
  function listGuardianItems({name, phone}, width) {
    const nameText = createText('small', name);
    const phoneText = createText('small', phone && formatPhone(phone));
    const cells = [
      {items: [nameText]},
      {width: PHONE_WIDTH, items: [phoneText]},
    ];
    return isStacked ? [nameText, phoneText] : [createNestedRow(cells, width)];
  }
  return {
    title: t('documents:fields.guardianAndPhone'),
    weight: isStacked ? 1.3 : 1.6,
    listItems: ({participant, width}) =>
      participant.guardians.flatMap(guardian =>
        listGuardianItems(guardian, width),
      ),
  };
}

/** An answer to an earlier wording of `question` is printed under that wording. */
function listAnswerItems({answers, earlierAnswers}, question, t) {
  const earlierItems = earlierAnswers
    .filter(earlier => earlier.question.id === question.id)
    .flatMap(earlier => [
      createText('caption', `“${earlier.question.label}”`),
      createText('small', formatAnswer(earlier.question, earlier.answer, t)),
    ]);
  const currentText = (answers[question.id] ?? [NO_ANSWER])
    .map(answer => formatAnswer(question, answer, t))
    .join(' / ');
  return [createText('small', currentText), ...earlierItems];
}

function listQuestionColumns(questions, t) {
  if (questions.length <= MAX_QUESTION_COLUMN_COUNT) {
    return questions.map(question => ({
      title: question.label,
      listItems: ({participant}) => listAnswerItems(participant, question, t),
    }));
  }
  return [
    {
      title: t('documents:fields.answers'),
      weight: 2.6,
      listItems: ({participant}) =>
        questions.flatMap(question => [
          createText('caption', question.label),
          ...listAnswerItems(participant, question, t),
        ]),
    },
  ];
}

function createCheckColumn(title, width) {
  return {title, width, align: 'center', listItems: () => [createCheckbox()]};
}

export function listAttendanceColumns({questions}, t) {
  return [
    NUMBER_COLUMN,
    createNameColumn(t),
    ...listQuestionColumns(questions, t),
    createCheckColumn(t('documents:fields.present'), 44),
  ];
}

export function listBusColumns({questions, participants}, t) {
  return [
    NUMBER_COLUMN,
    createNameColumn(t),
    participants.some(({className}) => className) &&
      createClassColumn(participants, t),
    createGuardianColumn({isStacked: questions.length > 0}, t),
    ...listQuestionColumns(questions, t),
    createCheckColumn(t('documents:fields.wayOut'), 26),
    createCheckColumn(t('documents:fields.wayBack'), 26),
  ].filter(Boolean);
}
