// Selects and groups the rows of `GET /events/:id/participants`.

import {getClassKey, getTransportKey} from '../utils/text';

/**
 * Groups `participants` in the order of `labels`. Labels that the event no
 * longer has follow, and participants without a label come last, under `null`.
 */
function groupParticipants(participants, {labels, getLabel, getKey}) {
  const groups = new Map();
  for (const label of [...labels, ...participants.map(getLabel)]) {
    if (label && !groups.has(getKey(label))) {
      groups.set(getKey(label), {key: getKey(label), label, participants: []});
    }
  }
  if (!groups.has('')) {
    groups.set('', {key: '', label: null, participants: []});
  }
  for (const participant of participants) {
    groups.get(getKey(getLabel(participant))).participants.push(participant);
  }
  return [...groups.values()].filter(group => group.participants.length > 0);
}

/** @returns {{key: string, label: ?string, participants: object[]}[]} */
export function groupByClass(participants, event) {
  return groupParticipants(participants, {
    labels: event.classes,
    getLabel: participant => participant.className,
    getKey: getClassKey,
  });
}

/** @returns {{key: string, label: ?string, participants: object[]}[]} */
export function groupByTransport(participants, event) {
  return groupParticipants(participants, {
    labels: event.transportOptions,
    getLabel: participant => participant.transport,
    getKey: transport => getTransportKey(transport, event.transportOptions),
  });
}

/** An empty `classKeys` selects everyone. */
export function filterByClass(participants, classKeys) {
  return classKeys.length === 0
    ? participants
    : participants.filter(({className}) =>
        classKeys.includes(getClassKey(className)),
      );
}

export function isOnBusList({consentStatus}) {
  return consentStatus === 'authorized';
}

export function isOnAttendanceList(participant) {
  return isOnBusList(participant) || participant.conflictKind === 'transport';
}

/** Whether a list has a row or a "Check before leaving" entry to print. */
export function hasListContent(participants) {
  return participants.some(({consentStatus}) => consentStatus !== 'declined');
}

/** The valid responses of `participants`, in the same order. */
export function listResponseIds(participants) {
  return participants.flatMap(participant => participant.responseIds);
}
