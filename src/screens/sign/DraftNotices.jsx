import {useTranslation} from 'react-i18next';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import {useDispatch} from 'react-redux';
import Notice from '../../components/Notice';
import useIsOnline from '../../hooks/useIsOnline';
import {useResendSubmission} from '../../hooks/usePublicEvent';
import {draftDiscarded} from '../../store/guardianSlice';
import {showToast} from '../../utils/toast';
import {getSubmitErrorMessage} from './messages';

/** Shown while `draft` corrects an answer, with a way to discard it. */
export function CorrectionNotice({draft}) {
  const {t} = useTranslation('sign');
  const dispatch = useDispatch();
  // The server may already have stored a pending correction.
  if (!draft.replacesReceiptUrl || draft.pendingSubmission) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon={PencilIcon}
      message={t('correction.notice')}
      action={{
        label: t('correction.discard'),
        onPress: () => dispatch(draftDiscarded({draftId: draft.id})),
      }}
    />
  );
}

/** Offers to resend a submission that got no reply, after closing too. */
export function UnconfirmedNotice({draft, onConfirmed}) {
  const {t} = useTranslation('sign');
  const isOnline = useIsOnline();
  const resend = useResendSubmission(draft);

  // Either outcome can unmount this notice, which drops `mutate`'s callbacks.
  const handleResend = () =>
    resend
      .mutateAsync()
      .then(onConfirmed, error =>
        showToast(getSubmitErrorMessage(error, t), 'error'),
      );

  return (
    <Notice
      isBusy={resend.isSending}
      title={t('unconfirmed.title')}
      message={t('unconfirmed.message')}
      action={{
        label: t('unconfirmed.resend'),
        disabled: !isOnline || resend.isSending,
        onPress: handleResend,
      }}
    />
  );
}
