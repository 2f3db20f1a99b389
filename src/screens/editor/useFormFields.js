import {getIn} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getFieldErrorMessage} from '../../utils/errorMessages';
import {FIELD_LIMITS, groupErrorsByField} from './validation';

// Unfinished input is not an error until the organizer tries to save it.
const INCOMPLETE_CODES = ['required', 'too_short', 'too_few_options'];

/** Connects the editor's controls to `formik`, by the path of each field. */
export default function useFormFields(formik) {
  const {t} = useTranslation('editor');
  const [refusedPaths, setRefusedPaths] = useState([]);

  function getError(path) {
    const code = formik.errors[path];
    if (
      !code ||
      (INCOMPLETE_CODES.includes(code) && !refusedPaths.includes(path))
    ) {
      return undefined;
    }
    const field = path.split('.').pop();
    const {minLength, maxLength, maxCount} = FIELD_LIMITS[field] ?? {};
    return t([`fieldErrors.${field}.${code}`, `fieldErrors.any.${code}`], {
      minLength,
      maxLength,
      maxCount,
      defaultValue: getFieldErrorMessage(code, t),
    });
  }

  function getProps(path) {
    return {
      value: getIn(formik.values, path),
      error: getError(path),
      onChange: value => formik.setFieldValue(path, value),
    };
  }

  function getTextProps(path) {
    const {onChange, ...props} = getProps(path);
    return {...props, onChangeText: onChange};
  }

  /** Shows the errors of a refused save, from this device or from the server. */
  function showErrors(fieldErrors) {
    const errors = groupErrorsByField(fieldErrors);
    formik.setErrors({...formik.errors, ...errors});
    setRefusedPaths(Object.keys(errors));
  }

  return {
    values: formik.values,
    setValue: formik.setFieldValue,
    getError,
    getProps,
    getTextProps,
    showErrors,
  };
}
