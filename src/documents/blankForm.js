import {splitIntoChunks} from '../utils/chunks';
import {formatInstant} from '../utils/dates';
import {joinParts} from '../utils/formatting';
import {createCheckbox, createQrCode, createRule} from './layout/graphics';
import {createNestedRow, createRow, createText} from './layout/rows';
import {CELL_GAP, TEXT_STYLES} from './layout/styles';
import {measureText} from './layout/textMetrics';
import {
  createSectionRow,
  listMastheadItems,
  listTermsVariants,
  createPaginator,
  renderDocument,
} from './pages';

const QR_CODE_SIZE = 66;
const CHECKBOX_SIZE = 10.5;
const WRITING_HEIGHT = 21;
const MAX_OPTION_COLUMN_COUNT = 4;

function createMastheadRow(event, t) {
  const deadline =
    event.deadline &&
    t('documents:blank.deadline', {deadline: formatInstant(event.deadline, t)});
  return createRow('block', [
    {
      items: [
        ...listMastheadItems(t(`documents:${event.kind}.name`), event, t),
        createText('smallStrong', deadline),
      ],
    },
    {
      width: 130,
      align: 'right',
      items: [
        createText('captionStrong', t('documents:blank.signOnline')),
        createText('caption', event.publicUrl.replace(/^https?:\/\//, '')),
        createText('caption', t('documents:blank.code')),
        createText('heading', event.code),
      ],
    },
    {width: QR_CODE_SIZE, items: [createQrCode(event.publicUrl, QR_CODE_SIZE)]},
  ]);
}

/** `fields` holds the `label` and `weight` of each line to write on. */
function createWritingRow(fields, options) {
  const cells = fields.map(({label, weight}) => ({
    weight,
    items: [createRule(WRITING_HEIGHT), createText('caption', label)],
  }));
  return createRow('writing', cells, options);
}

/** Lays out checkboxes in as many columns as the longest option allows. */
function listOptionItems(options, width) {
  const optionWidth =
    Math.max(...options.map(option => measureText(option, TEXT_STYLES.body))) +
    CHECKBOX_SIZE +
    2 * CELL_GAP;
  const columnCount = Math.min(
    Math.max(Math.floor(width / optionWidth), 1),
    MAX_OPTION_COLUMN_COUNT,
  );
  const labelWidth =
    Math.floor((width + CELL_GAP) / columnCount) - CHECKBOX_SIZE - 2 * CELL_GAP;
  return splitIntoChunks(options, columnCount).map(rowOptions =>
    createNestedRow(
      rowOptions.flatMap(option => [
        {width: CHECKBOX_SIZE, items: [createCheckbox(CHECKBOX_SIZE)]},
        {width: labelWidth, items: [createText('body', option)]},
      ]),
      width,
    ),
  );
}

/** Without `options`, the row has space to write in. */
function createQuestionRow({label, options}) {
  const listAnswerItems = width =>
    options ? listOptionItems(options, width) : [createRule(WRITING_HEIGHT)];
  return createRow(options ? 'tableRow' : 'writingAnswer', [
    {width: 190, items: [createText('small', label)]},
    {items: listAnswerItems},
  ]);
}

function listQuestionRows({kind, transportOptions, questions}, t) {
  const fields = questions.map(({label, type, options, required}) => ({
    label: required ? label : t('documents:blank.optional', {label}),
    options: {choice: options, yesno: [t('common:yes'), t('common:no')]}[type],
  }));
  if (transportOptions.length > 0) {
    const label = t('documents:fields.transport');
    fields.unshift({label, options: transportOptions});
  }
  return fields.length > 0
    ? [
        createSectionRow(t(`documents:${kind}.blankQuestions`)),
        ...fields.map(createQuestionRow),
      ]
    : [];
}

function listFormRows(event, t) {
  const createField = (name, weight) => ({
    label: t(`documents:blank.fields.${name}`),
    weight,
  });
  const decisionCells = ['accept', 'decline'].flatMap(answer => [
    {width: 15, items: [createCheckbox(15)]},
    {items: [createText('heading', t(`documents:${event.kind}.${answer}`))]},
  ]);
  const declaration = createText('small', t('documents:blank.declaration'));
  const keptWithNext = {keepWithNext: true};
  return [
    createWritingRow(
      [
        createField('participant', 3),
        ...(event.classes.length > 0 ? [createField('class', 1)] : []),
      ],
      keptWithNext,
    ),
    createRow('box', decisionCells),
    ...listQuestionRows(event, t),
    createWritingRow(
      [createField('guardian', 3), createField('phone', 1)],
      keptWithNext,
    ),
    createRow('block', [{items: [declaration]}], keptWithNext),
    createWritingRow([createField('signature', 3), createField('date', 1)]),
  ];
}

/**
 * The form of a published event, for a family that answers on paper.
 * @param {{event: object}} data
 * @param {import('./pages').DocumentContext} context
 * @returns {import('./pages').RenderedDocument}
 */
export function buildBlankForm({event}, context) {
  const {t} = context;
  const name = t(`documents:${event.kind}.name`);
  const mastheadRow = createMastheadRow(event, t);
  const formRows = listFormRows(event, t);
  const rowVariants = listTermsVariants(event, t).map(termsRows => [
    mastheadRow,
    ...termsRows,
    ...formRows,
  ]);
  const paginate = createPaginator(event, context);
  const pages = paginate(name, rowVariants);
  const title = joinParts([name, event.title]);
  return renderDocument({title, pages}, context);
}
