// Dates are formatted by hand: Hermes' Intl differs between iOS and Android.
// A date string is `YYYY-MM-DD`; an instant is anything `new Date` accepts, and
// is shown in the device's time zone.

const MINUTE_MS = 60000;
const DAY_MS = 86400000;

function padNumber(value) {
  return String(value).padStart(2, '0');
}

/** Builds a Date from local parts; parsing the string would assume UTC. */
export function parseLocalDate(dateString, timeString = '12:00') {
  const [year, month, day] = dateString.split('-').map(Number);
  const [hours, minutes] = timeString.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

export function toDateString(date) {
  const month = padNumber(date.getMonth() + 1);
  return `${date.getFullYear()}-${month}-${padNumber(date.getDate())}`;
}

export function toTimeString(date) {
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/** Counts calendar days from `now` to `instant`: 0 today, -1 yesterday. */
export function countDaysUntil(instant, now = new Date()) {
  const [target, today] = [new Date(instant), now].map(date =>
    parseLocalDate(toDateString(date)),
  );
  return Math.round((target - today) / DAY_MS);
}

/**
 * @param {string} dateString
 * @param {'long' | 'short' | 'dayAndMonth' | 'shortDayAndMonth' | 'medium' | 'month'} format
 *   In English: `Friday, 19 March 2027`; `Fri, 19 Mar`; `19 March`; `19 Mar`;
 *   `19 Mar 2027`; `Mar`.
 */
export function formatDate(dateString, format, t) {
  const date = parseLocalDate(dateString);
  return t(`common:dates.formats.${format}`, {
    day: date.getDate(),
    year: date.getFullYear(),
    month: t(`common:dates.months.${date.getMonth()}`),
    shortMonth: t(`common:dates.shortMonths.${date.getMonth()}`),
    weekday: t(`common:dates.weekdays.${date.getDay()}`),
    shortWeekday: t(`common:dates.shortWeekdays.${date.getDay()}`),
  });
}

/** `09:00–15:00`, or the start alone; null without a start. */
export function formatTimeRange({startTime, endTime}) {
  return startTime && endTime ? `${startTime}–${endTime}` : startTime;
}

/** `15 Mar 2027, 09:41`; `format` is one of `formatDate`'s. */
export function formatInstant(instant, t, format = 'medium') {
  const date = new Date(instant);
  return `${formatDate(toDateString(date), format, t)}, ${toTimeString(date)}`;
}

/** `09:12` today, and `12 Mar, 09:12` on another day. */
export function formatRecentInstant(instant, t, now = new Date()) {
  return countDaysUntil(instant, now) === 0
    ? toTimeString(new Date(instant))
    : formatInstant(instant, t, 'shortDayAndMonth');
}

/** `Just now`, `2 min ago`, `09:14`, `Yesterday` or `12 Mar`. */
export function formatRelativeInstant(instant, t, now = new Date()) {
  const date = new Date(instant);
  const minuteCount = Math.floor((now - date) / MINUTE_MS);
  if (minuteCount < 1) {
    return t('common:dates.justNow');
  }
  if (minuteCount < 60) {
    return t('common:dates.minutesAgo', {minuteCount});
  }
  const dayCount = countDaysUntil(date, now);
  if (dayCount === 0) {
    return toTimeString(date);
  }
  if (dayCount === -1) {
    return t('common:dates.yesterday');
  }
  const isThisYear = date.getFullYear() === now.getFullYear();
  const format = isThisYear ? 'shortDayAndMonth' : 'medium';
  return formatDate(toDateString(date), format, t);
}
