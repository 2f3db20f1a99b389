import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/DocumentDuplicateIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';

/** What the organizer should know before editing. */
export default function EditorNotices({
  event,
  draft,
  isDuplicate,
  onChooseVersion,
}) {
  const {t} = useTranslation('editor');
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  return (
    <>
      {draft.newerFields && (
        <Notice
          title={t('version.title')}
          message={t('version.message')}
          action={{label: t('version.choose'), onPress: onChooseVersion}}
        />
      )}
      {draft.isRestored && !draft.newerFields && (
        <Notice
          tone="neutral"
          icon={PencilSquareIcon}
          title={t('restored.title')}
          message={t('restored.message')}
          action={{
            label: t('restored.discard'),
            onPress: () => setIsDiscardOpen(true),
          }}
        />
      )}
      {event?.responseCount > 0 && (
        <Notice
          title={t('hasResponses.title', {count: event.responseCount})}
          message={t('hasResponses.message')}
        />
      )}
      {isDuplicate && (
        <Notice
          icon={DocumentDuplicateIcon}
          title={t('review.title')}
          message={t('review.duplicate')}
        />
      )}
      <ConfirmDialog
        isOpen={isDiscardOpen}
        icon={TrashIcon}
        tone="danger"
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        confirmVariant="danger"
        onClose={() => setIsDiscardOpen(false)}
        onConfirmed={draft.discardChanges}
      />
    </>
  );
}
