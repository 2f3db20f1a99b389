import {useMutation, useQueryClient} from '@tanstack/react-query';
import {invalidateEvent} from './cacheUpdates';

/**
 * A mutation that stays pending until the event's data shows its result.
 * `onSuccess` runs even when that result has already unmounted the caller.
 */
export default function useInvalidatingMutation(
  eventId,
  {mutationFn, onSuccess, onError},
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async (reply, variables) => {
      await invalidateEvent(queryClient, eventId);
      onSuccess?.(variables);
    },
    onError: error => {
      // The request may have been applied, or refused because of stale data.
      invalidateEvent(queryClient, eventId);
      onError?.(error);
    },
  });
}
