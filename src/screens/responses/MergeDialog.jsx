import {useTranslation} from 'react-i18next';
import ArrowsPointingInIcon from 'react-native-heroicons/outline/ArrowsPointingInIcon';
import {useMergeParticipants} from '../../hooks/useParticipants';
import {formatParticipant} from '../../utils/formatting';
import {showToast} from '../../utils/toast';
import MutationDialog from './MutationDialog';

/** Confirms that the `target` of `dialog` is the same child as `participant`. */
export default function MergeDialog({eventId, participant, dialog, onMerged}) {
  const {t} = useTranslation('responses');
  const mergeParticipants = useMergeParticipants(eventId, participant.id, {
    onSuccess: () => {
      dialog.close();
      onMerged?.();
      showToast(t('merge.done'));
    },
  });
  return (
    <MutationDialog
      isOpen={dialog.isOpen}
      icon={ArrowsPointingInIcon}
      title={t('merge.title')}
      message={
        dialog.target &&
        t('merge.message', {
          name: formatParticipant(participant),
          otherName: formatParticipant(dialog.target),
        })
      }
      mutation={mergeParticipants}
      variables={dialog.target?.id}
      actionLabel={t('merge.confirm')}
      onClose={dialog.close}
    />
  );
}
