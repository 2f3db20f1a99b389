import {getClassKey, normalizeText} from '../../utils/text';

export const MAX_ROSTER_SIZE = 2000;

function getEntryKey({participantName, className}) {
  return `${normalizeText(participantName)}\n${getClassKey(className)}`;
}

/** Counts the `entries` whose name and class are not among `storedEntries`. */
export function countNewEntries(storedEntries, entries) {
  const storedKeys = new Set(storedEntries.map(getEntryKey));
  return entries.filter(entry => !storedKeys.has(getEntryKey(entry))).length;
}

/**
 * Returns the class that a group's names are saved with: the organizer's choice,
 * else the pasted one, else the event's only class.
 * @param {Map<string | null, string>} chosenClasses By pasted class.
 */
export function resolveClass(pastedClass, chosenClasses, eventClasses) {
  const onlyClass = eventClasses.length === 1 ? eventClasses[0] : null;
  return chosenClasses.get(pastedClass) ?? pastedClass ?? onlyClass;
}
