import {formatDate, formatInstant, formatTimeRange} from './dates';

function describeEvent(event, t) {
  return [
    `📅 ${formatDate(event.date, 'long', t)} · ${formatTimeRange(event)}`,
    `📍 ${event.location}`,
  ];
}

function requestSignature(event, t) {
  const request = event.deadline
    ? t('common:share.signByDeadline', {
        deadline: formatInstant(event.deadline, t, 'dayAndMonth'),
      })
    : t('common:share.sign');
  return ['', request, event.publicUrl];
}

export function buildInviteMessage(event, t) {
  return [
    event.title,
    ...describeEvent(event, t),
    ...requestSignature(event, t),
  ].join('\n');
}

export function buildLinkMessage(event, t) {
  return [event.title, ...requestSignature(event, t)].join('\n');
}

/** Asks the families to sign again after a change of date, time or location. */
export function buildChangeMessage(event, t) {
  return [
    t('common:share.changed', {title: event.title}),
    ...describeEvent(event, t),
    t('common:share.signAgain'),
    ...requestSignature(event, t),
  ].join('\n');
}

/** Goes to the whole group, so it names no child. */
export function buildReminderMessage(event, t) {
  return [
    t('common:share.reminder', {
      title: event.title,
      date: formatDate(event.date, 'dayAndMonth', t),
    }),
    ...requestSignature(event, t),
  ].join('\n');
}
