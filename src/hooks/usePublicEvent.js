import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';
import {getPublicEvent} from '../services/publicEventService';
import {sendPendingSubmission, submitDraft} from '../store/guardianThunks';

function getPublicEventKey(code) {
  return ['publicEvent', code];
}

export function usePublicEvent(code) {
  return useQuery({
    queryKey: getPublicEventKey(code),
    queryFn: ({signal}) => getPublicEvent(code, {signal}),
  });
}

/** `isSending` includes a request for `draft` that another screen started. */
function useDraftMutation(draft, createThunk) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const mutationKey = ['submission', draft.id];
  const mutation = useMutation({
    mutationKey,
    // Two taps within one frame run in turn, never as two submissions.
    scope: {id: draft.id},
    mutationFn: () => dispatch(createThunk(draft.id)),
    // An upload that is refused before its body is read can look like a lost
    // connection, so any failure may mean that the event has closed or changed.
    onError: () => {
      queryClient.invalidateQueries({queryKey: getPublicEventKey(draft.code)});
    },
  });
  return {...mutation, isSending: useIsMutating({mutationKey}) > 0};
}

/** Submits a valid `draft`; the store then holds its receipt. */
export function useSubmitDraft(draft, event) {
  return useDraftMutation(draft, draftId => submitDraft(draftId, event));
}

/** Resends the submission of `draft` whose outcome is unknown, and no more. */
export function useResendSubmission(draft) {
  return useDraftMutation(draft, sendPendingSubmission);
}
