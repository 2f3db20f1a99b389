import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../utils/errorMessages';
import Notice from './Notice';

/** Explains a failed request, with Retry when `onRetry` is given. */
export default function ErrorNotice({error, title, onRetry}) {
  const {t} = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title={title}
      message={getErrorMessage(error, t)}
      action={onRetry && {label: t('retry'), onPress: onRetry}}
    />
  );
}
