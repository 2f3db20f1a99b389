import {patchQuery} from '../hooks/cacheUpdates';
import {eventKeys} from '../hooks/queryKeys';
import ApiError from '../services/ApiError';
import {getEventDirectory, getEventDraftDirectory} from '../utils/accountFiles';
import {eventRemoved} from './actions';
import {selectUser} from './sessionSlice';

/** Removes a deleted event's cached data and files from the device. */
export function removeEventData(eventId) {
  return async (dispatch, getState, {platform, queryClient}) => {
    const queryKey = eventKeys.event(eventId);
    patchQuery(queryClient, eventKeys.list, events =>
      events.filter(event => event.id !== eventId),
    );
    await queryClient.cancelQueries({queryKey});
    queryClient.removeQueries({queryKey, type: 'inactive'});
    // A query that a screen observes would be recreated and fetched if removed.
    const error = new ApiError({
      code: 'not_found',
      message: `Event ${eventId} was deleted`,
    });
    for (const query of queryClient.getQueryCache().findAll({queryKey})) {
      query.setState({status: 'error', data: undefined, error});
    }
    dispatch(eventRemoved(eventId));
    const userId = selectUser(getState())?.id;
    await Promise.all([
      platform.files.removeDirectory(getEventDirectory(eventId)),
      platform.files.removeDirectory(getEventDraftDirectory(userId, eventId)),
    ]);
  };
}
