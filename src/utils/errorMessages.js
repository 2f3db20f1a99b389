const STORAGE_LIMIT_PATHS = ['eventCount', 'termsVersion'];

/** Returns the user's text for a failed request or platform call. */
export function getErrorMessage(error, t) {
  if (error.code === 'rate_limited' && error.retryAfterSeconds) {
    const count = Math.ceil(error.retryAfterSeconds / 60);
    return t('common:errors.retryAfter', {count});
  }
  const limitPath = STORAGE_LIMIT_PATHS.find(
    path => error.fieldErrors?.[path] === 'limit_reached',
  );
  if (limitPath) {
    return t(`common:errors.${limitPath}Limit`);
  }
  return t([`common:errors.${error.code}`, 'common:errors.internal_error']);
}

/** Returns the user's text for a field error code; undefined without a code. */
export function getFieldErrorMessage(code, t) {
  return (
    code && t([`common:fieldErrors.${code}`, 'common:fieldErrors.invalid'])
  );
}
