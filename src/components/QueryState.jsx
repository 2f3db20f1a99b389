import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';
import {getErrorMessage} from '../utils/errorMessages';
import EmptyState from './EmptyState';
import ScrollContent from './ScrollContent';
import Skeleton from './Skeleton';

function isNotFound(query) {
  return query.error?.code === 'not_found';
}

function Placeholder({queries, notFoundMessage}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  if (queries.some(isNotFound)) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={t('errors.not_found')}
        message={notFoundMessage ?? t('eventDeleted')}
      />
    );
  }
  if (queries.some(query => query.isPaused)) {
    return (
      <EmptyState
        icon={SignalSlashIcon}
        title={t('offlineTitle')}
        message={t('offlineMessage')}
      />
    );
  }
  const failedQueries = queries.filter(
    query => query.isError && !query.isFetching,
  );
  if (failedQueries.length === 0) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon={ExclamationTriangleIcon}
      tone="danger"
      title={t('loadFailed')}
      message={getErrorMessage(failedQueries[0].error, t)}
      action={{
        label: t('retry'),
        icon: ArrowPathIcon,
        // Queries that still show cached data failed for the same reason.
        onPress: () =>
          queryClient.refetchQueries({
            type: 'active',
            predicate: query => query.state.status === 'error',
          }),
      }}
    />
  );
}

/**
 * Calls `children` with the data of each of `queries` once all have some, and
 * until then shows the loading, offline, not found or failed state.
 */
export default function QueryState({queries, notFoundMessage, children}) {
  const unavailableQueries = queries.filter(
    query => query.data === undefined || isNotFound(query),
  );
  if (unavailableQueries.length === 0) {
    return children(...queries.map(query => query.data));
  }
  return (
    <ScrollContent>
      <Placeholder
        queries={unavailableQueries}
        notFoundMessage={notFoundMessage}
      />
    </ScrollContent>
  );
}
