import {useTranslation} from 'react-i18next';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import Dialog from '../../components/Dialog';
import {useDeleteEvent} from '../../hooks/useEvents';
import useIsOnline from '../../hooks/useIsOnline';
import {showToast} from '../../utils/toast';

/** Confirms and deletes `event`, saying how many signed forms go with it. */
export default function DeleteEventDialog({isOpen, event, onClose, onDeleted}) {
  const {t} = useTranslation('events');
  const isOnline = useIsOnline();
  const deleteEvent = useDeleteEvent({
    onDeleted: () => {
      onClose();
      onDeleted?.();
      showToast(t('deletion.done'));
    },
  });
  const title = event.title || t('untitledEvent');
  return (
    <Dialog
      isOpen={isOpen}
      icon={TrashIcon}
      tone="danger"
      title={t('deletion.title')}
      message={
        event.status === 'draft'
          ? t('deletion.draftMessage', {title})
          : t('deletion.message', {title, count: event.responseCount})
      }
      error={deleteEvent.error}
      action={{
        variant: 'danger',
        label: t('delete'),
        isBusy: deleteEvent.isPending,
        disabled: !isOnline,
        onPress: () => deleteEvent.mutate(event.id),
      }}
      onClose={onClose}
      onClosed={deleteEvent.reset}
    />
  );
}
