import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import useDialog from '../../hooks/useDialog';
import {usePreviewRoster, useImportRoster} from '../../hooks/useRoster';
import {showToast} from '../../utils/toast';
import RosterPasteStep from './RosterPasteStep';
import RosterPreviewStep from './RosterPreviewStep';

export default function RosterImportScreen({navigation, route}) {
  const {eventId} = route.params;
  const {t} = useTranslation('responses');
  const [text, setText] = useState('');
  const discardDialog = useDialog();
  const previewRoster = usePreviewRoster(eventId);
  const importRoster = useImportRoster(eventId, {
    onSuccess: () => showToast(t('import.done')),
  });
  const hasPreview = previewRoster.data?.entries.length > 0;
  const isSaved = importRoster.isSuccess;

  // Back leads from the preview to the text, and asks before losing the text.
  usePreventRemove(!isSaved && (hasPreview || text.trim() !== ''), ({data}) => {
    if (!hasPreview) {
      discardDialog.open(data.action);
    } else if (!importRoster.isPending) {
      previewRoster.reset();
      importRoster.reset();
    }
  });

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  if (hasPreview) {
    return (
      <RosterPreviewStep
        eventId={eventId}
        preview={previewRoster.data}
        importRoster={importRoster}
      />
    );
  }
  return (
    <>
      <RosterPasteStep
        eventId={eventId}
        text={text}
        previewRoster={previewRoster}
        onChangeText={newText => {
          setText(newText);
          previewRoster.reset();
        }}
      />
      <ConfirmDialog
        isOpen={discardDialog.isOpen}
        title={t('import.discard.title')}
        message={t('import.discard.message')}
        confirmLabel={t('import.discard.confirm')}
        confirmVariant="danger"
        onConfirmed={() => navigation.dispatch(discardDialog.target)}
        onClose={discardDialog.close}
      />
    </>
  );
}
