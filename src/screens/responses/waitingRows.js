import {groupByClass} from '../../documents/participants';
import {needsNewSignature} from '../../utils/eventSummary';

function getMatchType({rosterSuggestions}) {
  return rosterSuggestions.length > 0 ? 'suggestion' : 'unlisted';
}

/**
 * Returns a row for everyone who needs the organizer's attention. Its `type` is
 * 'unanswered' (a roster entry), 'outdated' (must sign again), or, for a
 * participant without a roster entry, 'suggestion' or 'unlisted'.
 */
export function listWaitingRows(participantList, hasRoster) {
  const {participants, unansweredRosterEntries} = participantList;
  const createRow = (type, subject) => ({
    id: `${type}-${subject.id}`,
    type,
    participantName: subject.participantName,
    className: subject.className,
    subject,
  });
  return [
    ...unansweredRosterEntries.map(entry => createRow('unanswered', entry)),
    ...participants
      .filter(needsNewSignature)
      .map(participant => createRow('outdated', participant)),
    ...participants
      .filter(participant => hasRoster && participant.rosterEntryId === null)
      .map(participant => createRow(getMatchType(participant), participant)),
  ];
}

export function filterByType(rows, ...types) {
  return rows.filter(row => types.includes(row.type));
}

const TYPES_BY_TAB = {
  answered: [],
  waiting: ['unanswered', 'suggestion', 'unlisted'],
  outdated: ['outdated'],
};

/** The rows that a tab of Responses lists. */
export function filterByTab(rows, tab) {
  return filterByType(rows, ...TYPES_BY_TAB[tab]);
}

/** The rows of those who still have to sign. */
export function filterAwaited(rows) {
  return filterByType(rows, 'unanswered', 'outdated');
}

/** `5B (12)`, or `fallbackTitle (12)` for the group without a class. */
export function formatGroupHeading({label, participants}, fallbackTitle) {
  return `${label ?? fallbackTitle} (${participants.length})`;
}

/** CardList items: matches to confirm, each class, then names off the roster. */
export function buildWaitingItems(rows, eventClasses, t) {
  const classFallback = t(eventClasses.length > 0 ? 'noClass' : 'roster.names');
  const sections = [
    {heading: t('waiting.suggestions'), rows: filterByType(rows, 'suggestion')},
    ...groupByClass(filterAwaited(rows), {classes: eventClasses}).map(
      group => ({
        heading: formatGroupHeading(group, classFallback),
        rows: group.participants,
      }),
    ),
    {heading: t('waiting.unlisted'), rows: filterByType(rows, 'unlisted')},
  ];
  return sections
    .filter(section => section.rows.length > 0)
    .flatMap(section => [
      {id: `heading-${section.rows[0].id}`, heading: section.heading},
      ...section.rows,
    ]);
}
