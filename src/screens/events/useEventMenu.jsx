import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/DocumentDuplicateIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import LockOpenIcon from 'react-native-heroicons/outline/LockOpenIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import uuid from 'react-native-uuid';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorNotice from '../../components/ErrorNotice';
import MenuButton from '../../components/MenuButton';
import Notice from '../../components/Notice';
import {useChangeEventStatus, useDuplicateEvent} from '../../hooks/useEvents';
import useIsOnline from '../../hooks/useIsOnline';
import {formatInstant} from '../../utils/dates';
import {getEffectiveStatus, isPastDeadline} from '../../utils/eventSummary';
import {showToast} from '../../utils/toast';
import DeleteEventDialog from './DeleteEventDialog';

/**
 * The actions of Event detail's menu. The screen renders `button`, `overlays`,
 * and `statusNotice` for an action that is pending or has failed.
 */
export default function useEventMenu(eventId, event) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const changeStatus = useChangeEventStatus(eventId);
  const duplicateEvent = useDuplicateEvent(eventId);
  const copyId = useRef(null);
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);

  function applyTransition(transition) {
    changeStatus.mutate(transition, {
      onSuccess: updatedEvent => {
        if (transition === 'reopen' && isPastDeadline(updatedEvent)) {
          navigation.navigate('EventEditor', {eventId, focusField: 'deadline'});
        } else {
          showToast(t(`actions.${transition}Done`));
        }
      },
    });
  }

  function reopen() {
    if (isPastDeadline(event)) {
      setOpenOverlay('moveDeadline');
    } else {
      applyTransition('reopen');
    }
  }

  function duplicate() {
    // A retry repeats the id, so a timed-out request makes no second copy.
    copyId.current ??= uuid.v4();
    duplicateEvent.mutate(copyId.current, {
      onSuccess: copy => {
        copyId.current = null;
        navigation.navigate('EventEditor', {
          eventId: copy.id,
          isDuplicate: true,
        });
      },
    });
  }

  const status = event && getEffectiveStatus(event);
  const items = [
    {
      label: t('actions.edit'),
      icon: PencilIcon,
      onPress: () => navigation.navigate('EventEditor', {eventId}),
    },
    status === 'open' && {
      label: t('actions.close'),
      icon: LockClosedIcon,
      disabled: !isOnline,
      onPress: () => applyTransition('close'),
    },
    status === 'closed' && {
      label: t('actions.reopen'),
      icon: LockOpenIcon,
      disabled: !isOnline,
      onPress: reopen,
    },
    {
      label: t('actions.duplicate'),
      icon: DocumentDuplicateIcon,
      disabled: !isOnline,
      onPress: duplicate,
    },
    {
      label: t('delete'),
      icon: TrashIcon,
      isDestructive: true,
      disabled: !isOnline,
      onPress: () => setOpenOverlay('delete'),
    },
  ];

  const statusNotice = (
    <>
      {(changeStatus.isPending || duplicateEvent.isPending) && (
        <Notice isBusy tone="neutral" title={t('actions.pending')} />
      )}
      <ErrorNotice
        error={changeStatus.error}
        onRetry={() => applyTransition(changeStatus.variables)}
      />
      <ErrorNotice error={duplicateEvent.error} onRetry={duplicate} />
    </>
  );

  const overlays = event && (
    <>
      <DeleteEventDialog
        isOpen={openOverlay === 'delete'}
        event={event}
        onClose={closeOverlay}
        onDeleted={() => navigation.popTo('Tabs')}
      />
      {event.deadline !== null && (
        <ConfirmDialog
          isOpen={openOverlay === 'moveDeadline'}
          icon={ClockIcon}
          tone="warning"
          title={t('reopen.title')}
          message={t('reopen.message', {
            deadline: formatInstant(event.deadline, t, 'dayAndMonth'),
          })}
          confirmLabel={t('reopen.confirm')}
          onConfirmed={() => applyTransition('reopen')}
          onClose={closeOverlay}
        />
      )}
    </>
  );

  const button = event && (
    <MenuButton title={event.title || t('untitledEvent')} items={items} />
  );

  return {button, reopen, statusNotice, overlays};
}
