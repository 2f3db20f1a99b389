import {useTranslation} from 'react-i18next';
import {useSetRosterEntry} from '../../hooks/useParticipants';
import {getErrorMessage} from '../../utils/errorMessages';
import {showToast} from '../../utils/toast';

/** `useSetRosterEntry`, with its outcome in a toast. */
export default function useRosterLink(eventId, onChanged) {
  const {t} = useTranslation('responses');
  return useSetRosterEntry(eventId, {
    onSuccess: ({rosterEntryId}) => {
      onChanged?.();
      showToast(t(rosterEntryId ? 'link.done' : 'link.undone'));
    },
    onError: error => showToast(getErrorMessage(error, t), 'error'),
  });
}
