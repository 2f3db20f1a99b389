import {formatAnswer, joinParts} from '../utils/formatting';
import {formatPhone} from '../utils/phone';
import DocumentError from './DocumentError';
import {formatZonedInstant} from './formatting';
import {createImage, createMark, createRule} from './layout/graphics';
import {createRow, createText} from './layout/rows';
import {
  createSectionRow,
  getClassWidth,
  listMastheadItems,
  listTermsVariants,
  createPaginator,
  renderDocument,
} from './pages';

const JPEG_BASE64_PREFIX = '/9j/';
const SIGNATURE_HEIGHT = 45;

// The smaller styles are used only when they save a page.
const OPENING_TEXT_STYLES = [
  {title: 'title', statement: 'body', value: 'smallStrong'},
  {title: 'heading', statement: 'finePrint', value: 'captionStrong'},
];

function createVerdictRow(form, {kind}, textStyles, t) {
  const {participantName, authorized} = form;
  const answer = authorized ? 'accepted' : 'declined';
  const verdict = t(`documents:${kind}.${answer}`).toUpperCase();
  const statement = t(`documents:${kind}.${answer}Statement`, {
    participantName,
  });
  return createRow('box', [
    {width: 30, items: [createMark(authorized ? 'check' : 'cross', 30)]},
    {
      items: [
        createText('verdict', verdict),
        createText(textStyles.statement, statement),
      ],
    },
  ]);
}

function createPeopleRow(form, textStyles, t) {
  const phone = form.guardianPhone && formatPhone(form.guardianPhone);
  const classWidth = getClassWidth([form.className], textStyles.value);
  const fields = [
    {name: 'participant', value: form.participantName, weight: 3},
    {name: 'class', value: form.className, width: classWidth},
    {name: 'guardian', value: form.guardianName, weight: 3},
    {name: 'phone', value: phone, width: 78},
    {name: 'transport', value: form.transport, weight: 2.2},
  ];
  return createRow(
    'block',
    fields
      .filter(field => field.value)
      .map(({name, value, ...size}) => ({
        ...size,
        items: [
          createText('caption', t(`documents:fields.${name}`)),
          createText(textStyles.value, value),
        ],
      })),
  );
}

function listAnswerRows({answers, authorized}, {questions}, t) {
  // A guardian who declines is asked no questions.
  const rows = questions
    .filter(question => authorized || answers[question.id])
    .map(question => {
      const answer = answers[question.id];
      const answerText = answer
        ? createText('smallStrong', formatAnswer(question, answer, t))
        : createText('caption', t('documents:unanswered'));
      return createRow('answer', [
        {items: [createText('small', question.label)]},
        {items: [answerText]},
      ]);
    });
  return rows.length > 0
    ? [createSectionRow(t('documents:fields.answers')), ...rows]
    : [];
}

function buildSignatureUri({id, signatureJpeg}) {
  if (!signatureJpeg?.startsWith(JPEG_BASE64_PREFIX)) {
    throw new DocumentError(
      'signature_missing',
      `Response ${id} has no JPEG signature`,
    );
  }
  return `data:image/jpeg;base64,${signatureJpeg}`;
}

function listSignatureItems(form, t) {
  if (form.source === 'paper') {
    return [
      createText('bodyStrong', t('documents:paper.title')),
      createText('small', t('documents:paper.message')),
    ];
  }
  return [
    createImage(buildSignatureUri(form), SIGNATURE_HEIGHT),
    createRule(2.25),
    createText('caption', t('common:signatureOf', {name: form.guardianName})),
  ];
}

function createSignatureRow(form, terms, t) {
  const isPaper = form.source === 'paper';
  const time = formatZonedInstant(form.signedAtLocal, terms.timeZone, t);
  const reference = joinParts([
    t('documents:receipt', {receiptNo: form.receiptNo}),
    t('documents:termsVersion', {version: terms.version}),
  ]);
  const evidenceItems = [
    createText(
      'captionStrong',
      t(isPaper ? 'documents:recordedAt' : 'documents:signedAt', {time}),
    ),
    createText('captionStrong', reference),
    !isPaper && createText('caption', t('documents:declaration')),
    createText('caption', `${t('documents:hash')}\n${form.contentHash}`),
  ];
  return createRow('signature', [
    {items: listSignatureItems(form, t)},
    {width: 304, items: evidenceItems},
  ]);
}

/** Lays out once what all forms of one terms version share. */
function layOutTermsVersion(terms, context) {
  const {t} = context;
  const documentName = t(`documents:${terms.kind}.name`);
  return {
    terms,
    openingVariants: OPENING_TEXT_STYLES.map(textStyles => ({
      textStyles,
      mastheadRow: createRow('block', [
        {items: listMastheadItems(documentName, terms, t, textStyles.title)},
      ]),
    })),
    termsVariants: listTermsVariants(terms, t),
    paginate: createPaginator(terms, context),
  };
}

/** Yields the form's rows, from the most readable layout to the most compact. */
function* generateRowVariants(
  form,
  {terms, openingVariants, termsVariants},
  t,
) {
  const closingRows = [
    ...listAnswerRows(form, terms, t),
    createSignatureRow(form, terms, t),
  ];
  for (const {textStyles, mastheadRow} of openingVariants) {
    const openingRows = [
      mastheadRow,
      createVerdictRow(form, terms, textStyles, t),
      createPeopleRow(form, textStyles, t),
    ];
    for (const termsRows of termsVariants) {
      yield [...openingRows, ...termsRows, ...closingRows];
    }
  }
}

function paginateForm(form, layout, t) {
  const subject = joinParts([
    form.participantName,
    t('documents:receipt', {receiptNo: form.receiptNo}),
  ]);
  return layout.paginate(subject, generateRowVariants(form, layout, t));
}

/**
 * Starts each form on its own page, with the terms that it was signed under.
 * @param {{event: object, forms: object[], termsVersions: object[]}} data
 * @param {import('./pages').DocumentContext} context
 * @returns {import('./pages').RenderedDocument}
 * @throws {DocumentError} `signature_missing`
 */
export function buildSignedForms({event, forms, termsVersions}, context) {
  const {t} = context;
  const layouts = new Map(
    termsVersions.map(terms => [
      terms.version,
      layOutTermsVersion(terms, context),
    ]),
  );
  const pages = forms.flatMap(form =>
    paginateForm(form, layouts.get(form.termsVersion), t),
  );
  const title = joinParts([t('documents:names.signedForms'), event.title]);
  return renderDocument({title, pages}, context);
}
