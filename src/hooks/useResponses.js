import {useQuery} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';
import * as responseService from '../services/responseService';
import {removeSavedExports} from '../store/exportsSlice';
import {eventKeys} from './queryKeys';
import useInvalidatingMutation from './useInvalidatingMutation';

export function useResponses(eventId, queryOptions) {
  return useQuery({
    ...queryOptions,
    queryKey: eventKeys.responses(eventId),
    queryFn: ({signal}) => responseService.listResponses(eventId, {signal}),
  });
}

export function useTermsVersions(eventId) {
  return useQuery({
    queryKey: eventKeys.termsVersions(eventId),
    queryFn: ({signal}) => responseService.listTermsVersions(eventId, {signal}),
  });
}

/** Takes the reason. */
export function useVoidResponse(response, callbacks) {
  return useInvalidatingMutation(response.eventId, {
    mutationFn: reason => responseService.voidResponse(response.id, reason),
    ...callbacks,
  });
}

/** Takes the id of a void response. Earlier exports may hold it, so they go too. */
export function useEraseResponse(eventId, callbacks) {
  const dispatch = useDispatch();
  return useInvalidatingMutation(eventId, {
    mutationFn: async responseId => {
      await responseService.eraseResponse(responseId).catch(error => {
        // A retry after a timeout finds the response already erased.
        if (error.code !== 'not_found') {
          throw error;
        }
      });
      await dispatch(removeSavedExports(eventId));
    },
    ...callbacks,
  });
}
