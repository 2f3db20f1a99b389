// A label list is `{labels, pendingText}`: the chips, and the text that has been
// typed but not yet added. `rule` is one of LIST_RULES.
import {
  collapseWhitespace,
  countCharacters,
  getClassKey,
} from '../../utils/text';

const buildLowerCaseKey = label => label.toLowerCase();

export const LIST_RULES = {
  transportOptions: {
    maxCount: 10,
    maxLength: 40,
    separator: /[,;\t\r\n]/,
    buildKey: buildLowerCaseKey,
  },
  classes: {
    maxCount: 50,
    maxLength: 40,
    separator: /[,;\t\r\n]/,
    buildKey: getClassKey,
  },
  options: {
    maxCount: 20,
    maxLength: 120,
    // An answer such as "Sim, com restrições" keeps its comma.
    separator: /[;\t\r\n]/,
    buildKey: buildLowerCaseKey,
  },
};

export function createLabelList(labels = []) {
  return {labels, pendingText: ''};
}

/** The chips, followed by the pending labels that are not among them. */
export function getAllLabels({labels, pendingText}, rule) {
  const keys = new Set(labels.map(rule.buildKey));
  const allLabels = [...labels];
  for (const text of pendingText.split(rule.separator)) {
    const label = collapseWhitespace(text);
    const key = rule.buildKey(label);
    if (label !== '' && !keys.has(key)) {
      keys.add(key);
      allLabels.push(label);
    }
  }
  return allLabels;
}

/** Turns the pending text into chips; what exceeds a limit stays editable. */
export function addPendingLabels(list, rule) {
  const labels = [];
  const refusedLabels = [];
  for (const label of getAllLabels(list, rule)) {
    const isWithinLimits =
      labels.length < rule.maxCount && countCharacters(label) <= rule.maxLength;
    (isWithinLimits ? labels : refusedLabels).push(label);
  }
  return {labels, pendingText: refusedLabels.join('; ')};
}

/** Typing or pasting a separator adds the text at once. */
export function setPendingText(list, pendingText, rule) {
  const nextList = {...list, pendingText};
  return rule.separator.test(pendingText)
    ? addPendingLabels(nextList, rule)
    : nextList;
}
