import {useQuery} from '@tanstack/react-query';
import * as participantService from '../services/participantService';
import {eventKeys} from './queryKeys';
import useInvalidatingMutation from './useInvalidatingMutation';

export function useParticipants(eventId, queryOptions) {
  return useQuery({
    ...queryOptions,
    queryKey: eventKeys.participants(eventId),
    queryFn: ({signal}) =>
      participantService.listParticipants(eventId, {signal}),
  });
}

/** Takes a response id, or null to undo the selection. */
export function useSelectResponse(eventId, participantId, callbacks) {
  return useInvalidatingMutation(eventId, {
    mutationFn: responseId =>
      participantService.selectResponse(eventId, participantId, responseId),
    ...callbacks,
  });
}

/** Takes the id of the participant whose responses join `participantId`. */
export function useMergeParticipants(eventId, participantId, callbacks) {
  return useInvalidatingMutation(eventId, {
    mutationFn: sourceId =>
      participantService.mergeParticipants(eventId, participantId, sourceId),
    ...callbacks,
  });
}

/** Takes a response id. */
export function useSplitResponse(eventId, callbacks) {
  return useInvalidatingMutation(eventId, {
    mutationFn: participantService.splitResponse,
    ...callbacks,
  });
}

/** Takes `{participantId, rosterEntryId}`; a null `rosterEntryId` unlinks. */
export function useSetRosterEntry(eventId, callbacks) {
  return useInvalidatingMutation(eventId, {
    mutationFn: ({participantId, rosterEntryId}) =>
      participantService.setRosterEntry(eventId, participantId, rosterEntryId),
    ...callbacks,
  });
}

/** Takes the participant whose `rosterSuggestions` are all wrong. */
export function useDismissSuggestions(eventId, callbacks) {
  return useInvalidatingMutation(eventId, {
    mutationFn: ({id, rosterSuggestions}) =>
      participantService.dismissSuggestions(
        eventId,
        id,
        rosterSuggestions.map(entry => entry.id),
      ),
    ...callbacks,
  });
}
