import {getErrorMessage} from '../../utils/errorMessages';

/** The key of a text that depends on the event's kind and on the decision. */
export function getDecisionKey({kind}, {authorized}, textName) {
  return `sign:${kind}.${authorized ? 'yes' : 'no'}.${textName}`;
}

/** Returns the user's text for the error at `path`; undefined without one. */
export function getFormErrorMessage(fieldErrors, path, t) {
  const code = fieldErrors[path];
  const [fieldName] = path.split('.');
  return (
    code &&
    t([
      `sign:formErrors.${fieldName}.${code}`,
      `sign:formErrors.${code}`,
      `common:fieldErrors.${code}`,
      'common:fieldErrors.invalid',
    ])
  );
}

/** Returns the user's text for a request that failed to send a response. */
export function getSubmitErrorMessage(error, t) {
  const reasons = [...Object.keys(error.fieldErrors ?? {}), error.code];
  return t(
    reasons.map(reason => `sign:submitErrors.${reason}`),
    {defaultValue: getErrorMessage(error, t)},
  );
}
