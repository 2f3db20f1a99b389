import {useTranslation} from 'react-i18next';
import useIsOnline from '../hooks/useIsOnline';
import {formatRecentInstant} from '../utils/dates';
import Notice from './Notice';

/** Warns that the data shown is old because a refetch of `queries` failed. */
export default function RefreshErrorNotice({queries}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const failedQueries = queries.filter(
    query => query.isRefetchError && !query.isFetching,
  );
  if (!isOnline || failedQueries.length === 0) {
    return null;
  }
  const time = formatRecentInstant(failedQueries[0].dataUpdatedAt, t);
  return (
    <Notice
      title={t('refreshFailed')}
      message={t('updatedAt', {time})}
      action={{
        label: t('retry'),
        onPress: () => failedQueries.forEach(query => query.refetch()),
      }}
    />
  );
}
