import {useQuery} from '@tanstack/react-query';
import * as responseService from '../services/responseService';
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

/** Takes the id of a void response. */
export function useEraseResponse(eventId, callbacks) {
  return useInvalidatingMutation(eventId, {
    mutationFn: responseId =>
      responseService.eraseResponse(responseId).catch(error => {
        // A retry after a timeout finds the response already erased.
        if (error.code !== 'not_found') {
          throw error;
        }
      }),
    ...callbacks,
  });
}
