/** The number of participants to expect, or null when the event names none. */
export function getExpectedTotal(event) {
  return event.expectedCount || event.rosterCount || null;
}

/** `12 of 30 answered`, or `3 answered` without an expected total. */
export function formatAnsweredCount(event, t) {
  const total = getExpectedTotal(event);
  const count = event.responseCount;
  return t(total ? 'common:answeredOfTotal' : 'common:answered', {
    count,
    total,
  });
}

/**
 * The number of children without an answer, or null when it is unknown.
 * `participantList` is the reply of `listParticipants`, if it has loaded.
 */
export function countWaiting(event, participantList) {
  if (event.rosterCount > 0) {
    return participantList?.unansweredRosterEntries.length ?? null;
  }
  return event.expectedCount
    ? Math.max(event.expectedCount - event.participantCount, 0)
    : null;
}

/** Whether the date, times or location changed after an answer other than a decline. */
export function needsNewSignature({hasOutdatedEventDetails, consentStatus}) {
  return hasOutdatedEventDetails && consentStatus !== 'declined';
}

/** The number of `participants` who should sign again. */
export function countOutdated(participants) {
  return participants.filter(needsNewSignature).length;
}

export function isPastDeadline(event, now = new Date()) {
  return event.deadline !== null && new Date(event.deadline) <= now;
}

/** The status that families experience: an open event closes at its deadline. */
export function getEffectiveStatus(event, now = new Date()) {
  return event.status === 'open' && isPastDeadline(event, now)
    ? 'closed'
    : event.status;
}
