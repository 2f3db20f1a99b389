import {
  createSearchMatcher,
  getClassKey,
  normalizeText,
} from '../../utils/text';

/** `AS` for `Ana Clara de Souza`. */
export function getInitials(name) {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}

/**
 * Returns a function from a query to the matching `rows`, which have a
 * `participantName` and a `className`. Each row is normalized only once.
 */
export function createNameSearch(rows) {
  const searchTexts = rows.map(({participantName, className}) => {
    const text = normalizeText(`${participantName} ${className ?? ''}`);
    return `${text} ${getClassKey(className)}`;
  });
  return query => {
    const isMatch = createSearchMatcher(query);
    return rows.filter((row, index) => isMatch(searchTexts[index]));
  };
}

/** `Marta Lima, Rui Lima`, for a participant. */
export function formatGuardians({guardians}) {
  return guardians.map(guardian => guardian.name).join(', ');
}
