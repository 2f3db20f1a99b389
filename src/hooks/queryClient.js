import {QueryCache, QueryClient, replaceEqualDeep} from '@tanstack/react-query';
import {getEventIdOfKey} from './queryKeys';

/**
 * Keeps the identity of unchanged rows. The default compares by index, so one
 * new row at the top would render every row again.
 */
function shareRowsById(previousData, data) {
  if (!Array.isArray(previousData) || !Array.isArray(data) || !data[0]?.id) {
    return replaceEqualDeep(previousData, data);
  }
  const previousRows = new Map(previousData.map(row => [row.id, row]));
  const rows = data.map(row => replaceEqualDeep(previousRows.get(row.id), row));
  const isUnchanged =
    rows.length === previousData.length &&
    rows.every((row, index) => row === previousData[index]);
  return isUnchanged ? previousData : rows;
}

/** @param {{onEventNotFound: (eventId: string) => void}} options */
export function createQueryClient({onEventNotFound}) {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, {queryKey}) {
        const eventId = getEventIdOfKey(queryKey);
        if (eventId && error.code === 'not_found') {
          onEventNotFound(eventId);
        }
      },
    }),
    defaultOptions: {
      queries: {
        // Automatic retries would stretch the 15 s timeout to a minute.
        retry: false,
        // Account data stays readable offline until the session ends.
        gcTime: Infinity,
        structuralSharing: shareRowsById,
      },
      // The default mode queues a mutation made offline and sends it later.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
