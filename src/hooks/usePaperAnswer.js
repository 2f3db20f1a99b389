import {useMutation, useQueryClient} from '@tanstack/react-query';
import {recordPaperAnswer} from '../services/paperAnswerService';
import {invalidateEvent} from './cacheUpdates';

export function useRecordPaperAnswer(eventId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: answer => recordPaperAnswer(eventId, answer),
    // A request that failed may have been stored, or refused for an edited event.
    onSettled: () => {
      invalidateEvent(queryClient, eventId);
    },
  });
}
