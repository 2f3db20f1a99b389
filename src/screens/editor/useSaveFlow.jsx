import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useUser} from '../../hooks/useAccount';
import useSaveEvent from '../../hooks/useSaveEvent';
import useShareEvent from '../../hooks/useShareEvent';
import {showToast} from '../../utils/toast';
import DisplayNameDialog from '../settings/DisplayNameDialog';
import {buildEventInput, SCHEDULE_FIELDS, TERMS_FIELDS} from './formValues';
import {validateEventInput} from './validation';
import VersionDialog from './VersionDialog';

/**
 * Takes the input from a tap on Save or Publish to Event detail. The screen
 * renders `dialogs`. `onInvalid` receives the field errors of a refused save.
 */
export default function useSaveFlow({event, draft, onInvalid}) {
  const {t} = useTranslation('editor');
  const navigation = useNavigation();
  const user = useUser();
  const shareChange = useShareEvent('change');
  const [openDialog, setOpenDialog] = useState(null);
  const isTermsChangeConfirmed = useRef(false);
  const {values, setFieldValue} = draft.formik;
  const mutation = useSaveEvent(draft.eventId, {
    onUploaded: key => setFieldValue('invitation.key', key),
    onStored: draft.resetToEvent,
  });
  const isPublished = Boolean(event) && event.status !== 'draft';
  const closeDialog = () => setOpenDialog(null);
  const hasChanged = fields =>
    fields.some(field => draft.changedFields.includes(field));
  const openDetail = () =>
    navigation.popTo('EventDetail', {eventId: draft.eventId});

  function handleNewerEvent(newerEvent) {
    draft.reportNewerEvent(newerEvent);
    if (draft.changedFields.length > 0) {
      setOpenDialog('version');
    } else {
      showToast(t('version.adopted'), 'error');
    }
  }

  function handleError(error) {
    if (error.newerEvent) {
      handleNewerEvent(error.newerEvent);
    } else if (error.code === 'validation_failed') {
      onInvalid(error.fieldErrors);
    }
  }

  function send({shouldPublish}) {
    const isScheduleChanged = isPublished && hasChanged(SCHEDULE_FIELDS);
    const request = {
      input: buildEventInput(values),
      revision: draft.base.revision,
      photoUri: values.invitation.uri,
      shouldPublish,
    };
    mutation.mutate(request, {
      onError: handleError,
      onSuccess: savedEvent => {
        if (isScheduleChanged && savedEvent.acceptingResponses) {
          setOpenDialog('shareChange');
        } else {
          showToast(t(shouldPublish ? 'published' : 'saved'));
          openDetail();
        }
      },
    });
  }

  function submit({shouldPublish}) {
    if (mutation.isPending) {
      return;
    }
    Keyboard.dismiss();
    mutation.reset();
    const errors = validateEventInput(buildEventInput(values), {
      isPublished: isPublished || shouldPublish,
    });
    if (Object.keys(errors).length > 0) {
      onInvalid(errors);
    } else if (draft.newerFields) {
      setOpenDialog('version');
    } else if (shouldPublish && !user.displayName) {
      setOpenDialog('displayName');
    } else if (
      event?.responseCount > 0 &&
      hasChanged(TERMS_FIELDS) &&
      !isTermsChangeConfirmed.current
    ) {
      setOpenDialog('termsChange');
    } else {
      send({shouldPublish});
    }
  }

  const dialogs = (
    <>
      <DisplayNameDialog
        isOpen={openDialog === 'displayName'}
        title={t('displayNameTitle')}
        actionLabel={t('publish')}
        onClose={closeDialog}
        onSaved={() => send({shouldPublish: true})}
      />
      <ConfirmDialog
        isOpen={openDialog === 'termsChange'}
        icon={ExclamationTriangleIcon}
        tone="warning"
        title={t('termsChange.title')}
        message={t('termsChange.message', {count: event?.responseCount ?? 0})}
        confirmLabel={t('termsChange.confirm')}
        onClose={closeDialog}
        onConfirmed={() => {
          isTermsChangeConfirmed.current = true;
          send({shouldPublish: false});
        }}
      />
      <ConfirmDialog
        isOpen={openDialog === 'shareChange'}
        icon={MegaphoneIcon}
        tone="success"
        title={t('shareChange.title')}
        message={t('shareChange.message')}
        confirmLabel={t('shareChange.confirm')}
        cancelLabel={t('shareChange.cancel')}
        onClose={closeDialog}
        onConfirmed={() =>
          shareChange.mutate(mutation.data, {onSettled: openDetail})
        }
        onCancelled={openDetail}
      />
      <VersionDialog
        isOpen={openDialog === 'version'}
        draft={draft}
        onClose={closeDialog}
      />
    </>
  );

  return {
    mutation,
    isPublished,
    submit,
    openVersionDialog: () => setOpenDialog('version'),
    dialogs,
  };
}
