import {useQuery} from '@tanstack/react-query';
import * as responseService from '../services/responseService';
import {eventKeys} from './queryKeys';

export function useResponses(eventId) {
  return useQuery({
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
