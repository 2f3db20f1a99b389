import {groupByClass, listResponseIds} from '../../documents/participants';
import {MAX_SIGNED_FORM_COUNT} from '../../services/documentService';
import {splitIntoChunks} from '../../utils/chunks';

export const DEFAULT_PART_SIZE = 100;

/** Whether filtering by class cannot bring every form under the limit. */
export function hasOversizedClass(participants, event) {
  return groupByClass(participants, event).some(
    group => listResponseIds(group.participants).length > MAX_SIGNED_FORM_COUNT,
  );
}

/** The part size to offer after converting `formCount` forms timed out. */
export function getReducedPartSize(formCount) {
  return Math.min(Math.ceil(formCount / 2), DEFAULT_PART_SIZE);
}

/**
 * Returns `fixedParts` followed by parts for the responses that they lack, so
 * that a response that arrives between two exports moves no other response.
 * @returns {{responseIds: string[], firstName: string, lastName: string}[]}
 */
export function planParts({participants, partSize, fixedParts}) {
  const plannedIds = new Set(fixedParts.flatMap(part => part.responseIds));
  const forms = participants
    .flatMap(({participantName, responseIds}) =>
      responseIds.map(id => ({id, participantName})),
    )
    .filter(form => !plannedIds.has(form.id));
  const addedParts = splitIntoChunks(forms, partSize).map(partForms => ({
    responseIds: partForms.map(form => form.id),
    firstName: partForms[0].participantName,
    lastName: partForms[partForms.length - 1].participantName,
  }));
  return [...fixedParts, ...addedParts];
}
