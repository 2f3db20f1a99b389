import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';
import * as eventService from '../services/eventService';
import {removeEventData} from '../store/eventThunks';
import {invalidateEvent} from './cacheUpdates';
import {eventKeys} from './queryKeys';

export function useEvents() {
  const dispatch = useDispatch();
  return useQuery({
    queryKey: eventKeys.list,
    queryFn: async ({client, signal}) => {
      const previousEvents = client.getQueryData(eventKeys.list) ?? [];
      const events = await eventService.listEvents({signal});
      const eventIds = new Set(events.map(event => event.id));
      previousEvents
        .filter(event => !eventIds.has(event.id))
        .forEach(event => dispatch(removeEventData(event.id)));
      return events;
    },
  });
}

/** One event, shown from the list until its own request completes. */
export function useEvent(eventId) {
  const queryClient = useQueryClient();
  const listState = queryClient.getQueryState(eventKeys.list);
  return useQuery({
    queryKey: eventKeys.detail(eventId),
    queryFn: ({signal}) => eventService.getEvent(eventId, {signal}),
    enabled: Boolean(eventId),
    initialData: () => listState?.data?.find(event => event.id === eventId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
  });
}

/** A mutation whose `mutationFn` resolves to the event that the server stored. */
export function useEventMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: event => {
      queryClient.setQueryData(eventKeys.detail(event.id), event);
      invalidateEvent(queryClient, event.id);
    },
  });
}

/** Takes 'publish', 'close' or 'reopen'. */
export function useChangeEventStatus(eventId) {
  return useEventMutation(transition =>
    eventService.changeEventStatus(eventId, transition),
  );
}

/** Takes the id for the copy. */
export function useDuplicateEvent(eventId) {
  return useEventMutation(copyId =>
    eventService.duplicateEvent(eventId, copyId),
  );
}

/** `onDeleted` runs even when the live update has already unmounted the caller. */
export function useDeleteEvent({onDeleted}) {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: eventId =>
      eventService.deleteEvent(eventId).catch(error => {
        // A retry after a timeout finds the event already deleted.
        if (error.code !== 'not_found') {
          throw error;
        }
      }),
    onSuccess: (reply, eventId) => {
      onDeleted();
      dispatch(removeEventData(eventId));
    },
  });
}
