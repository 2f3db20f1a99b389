import {useQuery} from '@tanstack/react-query';
import * as participantService from '../services/participantService';
import {eventKeys} from './queryKeys';

export function useParticipants(eventId) {
  return useQuery({
    queryKey: eventKeys.participants(eventId),
    queryFn: ({signal}) =>
      participantService.listParticipants(eventId, {signal}),
  });
}
