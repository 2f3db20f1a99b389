import {formatNameWithClass} from '../utils/formatting';
import {formatPhone} from '../utils/phone';
import {createCheckbox, createMark} from './layout/graphics';
import {createRow, createText} from './layout/rows';

function formatContacts({guardians}) {
  return guardians
    .map(({name, phone}) => (phone ? `${name} ${formatPhone(phone)}` : name))
    .join('; ');
}

function describeCheck(participant, isListed, t) {
  if (participant.consentStatus === 'conflict') {
    return [
      t(`documents:checks.conflicts.${participant.conflictKind}`),
      t(isListed ? 'documents:checks.listed' : 'documents:checks.unlisted'),
    ].join(' ');
  }
  const names = participant.similarDeclinedParticipants
    .map(formatNameWithClass)
    .join(', ');
  return names && t('documents:checks.similar', {names});
}

function listChecks(participants, isListed, t) {
  const checks = participants
    .map(participant => ({
      subject: formatNameWithClass(participant),
      message: describeCheck(participant, isListed(participant), t),
      detail: formatContacts(participant),
    }))
    .filter(check => check.message);
  const outdatedParticipants = participants.filter(
    participant => isListed(participant) && participant.hasOutdatedEventDetails,
  );
  if (outdatedParticipants.length > 0) {
    checks.push({
      subject: t('documents:checks.outdatedTitle', {
        count: outdatedParticipants.length,
      }),
      message: t('documents:checks.outdatedMessage'),
      detail: outdatedParticipants.map(formatNameWithClass).join(', '),
    });
  }
  return checks;
}

/**
 * The "Check before leaving" box, or no rows when there is nothing to check.
 * `isListed` tells whether a participant has a row in the list.
 */
export function listCheckRows(participants, isListed, t) {
  const checks = listChecks(participants, isListed, t);
  if (checks.length === 0) {
    return [];
  }
  const titleRow = createRow(
    'box',
    [
      {width: 15, items: [createMark('warning', 15)]},
      {items: [createText('heading', t('documents:checks.title'))]},
    ],
    {keepWithNext: true},
  );
  const checkRows = checks.map(({subject, message, detail}) =>
    createRow(
      'boxItem',
      [
        {width: 15, items: [createCheckbox()]},
        {width: 140, items: [createText('smallStrong', subject)]},
        {items: [createText('small', message), createText('caption', detail)]},
      ],
      {repeatedRows: [titleRow], isSplittable: true},
    ),
  );
  return [titleRow, ...checkRows];
}
