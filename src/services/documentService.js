import {buildBlankForm} from '../documents/blankForm';
import DocumentError from '../documents/DocumentError';
import {buildFileName} from '../documents/formatting';
import {buildParticipantList} from '../documents/participantLists';
import {
  filterByClass,
  groupByClass,
  hasListContent,
  listResponseIds,
} from '../documents/participants';
import {buildSignedForms} from '../documents/signedForms';
import {splitIntoChunks} from '../utils/chunks';
import {joinParts} from '../utils/formatting';
import {getEvent} from './eventService';
import {listSignedForms, MAX_SIGNED_FORMS_PER_REQUEST} from './exportService';
import {listParticipants} from './participantService';

export const MAX_SIGNED_FORM_COUNT = 500;

/**
 * @typedef {object} DocumentRequest
 * @property {'signedForms' | 'signedForm' | 'attendanceList' | 'busList' | 'blankForm'} type
 * @property {string[]} [classKeys] Results of `getClassKey`; empty for all.
 * @property {string[]} [questionIds] The extra columns of a list.
 * @property {string[]} [responseIds] A fixed set of signed forms, in page order.
 * @property {string} [heading] Printed on every page.
 */

async function fetchSignedForms(eventId, responseIds, {signal, onProgress}) {
  const formsById = new Map();
  const termsByVersion = new Map();
  const totalCount = responseIds.length;
  let loadedCount = 0;
  for (const ids of splitIntoChunks(
    responseIds,
    MAX_SIGNED_FORMS_PER_REQUEST,
  )) {
    onProgress?.({loadedCount, totalCount});
    const page = await listSignedForms(eventId, ids, {signal});
    page.responses.forEach(form => formsById.set(form.id, form));
    page.termsVersions.forEach(terms =>
      termsByVersion.set(terms.version, terms),
    );
    loadedCount += ids.length;
  }
  return {
    // A response that was voided meanwhile is absent.
    forms: responseIds.map(id => formsById.get(id)).filter(Boolean),
    termsVersions: [...termsByVersion.values()],
  };
}

async function prepareSignedForms({event, participants, request}, context) {
  const responseIds = request.responseIds ?? listResponseIds(participants);
  if (responseIds.length > MAX_SIGNED_FORM_COUNT) {
    throw new DocumentError(
      'too_many',
      `${responseIds.length} signed forms exceed the limit of ${MAX_SIGNED_FORM_COUNT}`,
    );
  }
  const data = await fetchSignedForms(event.id, responseIds, context);
  if (data.forms.length === 0) {
    throw new DocumentError('empty', 'No valid response matches the request');
  }
  return buildSignedForms({event, ...data}, context);
}

function prepareList({event, participants, request}, context) {
  const {type, classKeys = [], questionIds = []} = request;
  if (!hasListContent(participants)) {
    throw new DocumentError('empty', 'No authorized participant matches');
  }
  const questions = event.questions.filter(({id}) => questionIds.includes(id));
  return buildParticipantList(
    type,
    {event, participants, questions, isFiltered: classKeys.length > 0},
    context,
  );
}

const DOCUMENT_BUILDERS = {
  signedForms: prepareSignedForms,
  signedForm: prepareSignedForms,
  attendanceList: prepareList,
  busList: prepareList,
  blankForm: buildBlankForm,
};

/** Tells this export from others of its type: `Bus 1 · 4A, 5B`. */
function describeScope({event, participants, request}, t) {
  const {type, heading, classKeys = [], responseIds} = request;
  if (type === 'signedForm') {
    return participants.find(participant =>
      participant.responseIds.includes(responseIds[0]),
    )?.participantName;
  }
  const classNames = groupByClass(participants, event)
    .filter(group => classKeys.includes(group.key))
    .map(group => group.label ?? t('documents:noClass'));
  return joinParts([heading, classNames.join(', ')]);
}

/**
 * Fetches the event's current data and builds the HTML of one document.
 * @param {string} eventId
 * @param {DocumentRequest} request
 * @param {{t: Function, usesCssPageMargin: boolean, signal?: AbortSignal,
 *   onProgress?: (progress: {loadedCount: number, totalCount: number}) => void}} options
 * @returns {Promise<{html: string, pageCount: number, fileName: string,
 *   scope: string, generatedAt: Date}>} `fileName` has no extension.
 * @throws {DocumentError | import('./ApiError').default}
 */
export async function prepareDocument(eventId, request, options) {
  const {type, heading, classKeys = []} = request;
  const {t, signal} = options;
  const [event, participantList] = await Promise.all([
    getEvent(eventId, {signal}),
    listParticipants(eventId, {signal}),
  ]);
  const generatedAt = new Date();
  const participants = filterByClass(participantList.participants, classKeys);
  const data = {event, participants, request};
  const context = {...options, heading, generatedAt};
  const document = await DOCUMENT_BUILDERS[type](data, context);
  const scope = describeScope(data, t);
  const name = t(`documents:names.${type}`);
  const fileName = buildFileName([name, scope, event.title]);
  return {...document, fileName, scope, generatedAt};
}
