import {formatDate, formatTimeRange} from '../utils/dates';
import {joinParts} from '../utils/formatting';

const MAX_FILE_NAME_LENGTH = 100;

/** The date, times and location of an event or of a terms version. */
export function formatSchedule(details, t) {
  return joinParts([
    formatDate(details.date, 'long', t),
    formatTimeRange(details),
    details.location,
  ]);
}

/** Shows an RFC 3339 instant in its own offset, whatever the device's zone. */
export function formatZonedInstant(instant, timeZone, t) {
  const date = formatDate(instant.slice(0, 10), 'medium', t);
  const offset = instant.endsWith('Z') ? '+00:00' : instant.slice(-6);
  return `${date}, ${instant.slice(11, 16)} (${timeZone}, UTC${offset})`;
}

/** Joins `parts` into ASCII letters, digits and hyphens, without an extension. */
export function buildFileName(parts) {
  return parts
    .filter(Boolean)
    .join(' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_FILE_NAME_LENGTH)
    .replace(/^-|-$/g, '');
}
