import {getErrorMessage} from '../../utils/errorMessages';

/** Returns the user's text for a failed export. */
export function getExportErrorMessage(error, t) {
  return t(`export:errors.${error.code}`, {
    defaultValue: getErrorMessage(error, t),
  });
}
