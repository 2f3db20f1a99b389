import {createSearchMatcher, normalizeText} from '../../utils/text';

/** `AS` for `Ana Clara de Souza`. */
export function getInitials(name) {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}

/** Equal for `5º B` and `5b`, and empty without a class. */
export function normalizeClass(className) {
  return normalizeText(className ?? '').replaceAll(' ', '');
}

/**
 * Returns a function from a query to the matching `rows`, which have a
 * `participantName` and a `className`. Each row is normalized only once.
 */
export function createNameSearch(rows) {
  const searchTexts = rows.map(({participantName, className}) => {
    const text = normalizeText(`${participantName} ${className ?? ''}`);
    return `${text} ${normalizeClass(className)}`;
  });
  return query => {
    const isMatch = createSearchMatcher(query);
    return rows.filter((row, index) => isMatch(searchTexts[index]));
  };
}

/**
 * Groups `rows` as `{className, rows}`: the event's classes in their order,
 * then other classes, then rows without one. Rows keep their order.
 */
export function groupByClass(rows, eventClasses) {
  const groups = new Map(
    eventClasses.map(className => [
      normalizeClass(className),
      {className, rows: []},
    ]),
  );
  const classlessGroup = {className: null, rows: []};
  for (const row of rows) {
    const key = normalizeClass(row.className);
    if (key && !groups.has(key)) {
      groups.set(key, {className: row.className, rows: []});
    }
    (groups.get(key) ?? classlessGroup).rows.push(row);
  }
  return [...groups.values(), classlessGroup].filter(
    group => group.rows.length > 0,
  );
}

/** `Marta Lima, Rui Lima`, for a participant. */
export function formatGuardians({guardians}) {
  return guardians.map(guardian => guardian.name).join(', ');
}
