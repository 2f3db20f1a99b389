import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import TextField from '../../components/TextField';
import {useVoidResponse} from '../../hooks/useResponses';
import {getFieldErrorMessage} from '../../utils/errorMessages';
import {showToast} from '../../utils/toast';
import MutationDialog from './MutationDialog';

const MAX_REASON_LENGTH = 500;
const COMMON_REASONS = ['duplicate', 'mistake', 'request'];

/** Asks for a reason and voids `response`. The reason survives Cancel. */
export default function VoidDialog({isOpen, response, onClose}) {
  const {t} = useTranslation('responses');
  const [reason, setReason] = useState('');
  const voidResponse = useVoidResponse(response, {
    onSuccess: () => {
      onClose();
      showToast(t('voiding.done'));
    },
  });
  const errorCode = voidResponse.error?.fieldErrors.reason;
  const commonReasons = COMMON_REASONS.map(key => t(`voiding.reasons.${key}`));

  const handleChange = text => {
    setReason(text);
    if (errorCode) {
      voidResponse.reset();
    }
  };

  return (
    <MutationDialog
      isOpen={isOpen}
      tone="danger"
      title={t('voiding.title')}
      message={t('voiding.message')}
      mutation={voidResponse}
      variables={reason}
      error={errorCode ? null : voidResponse.error}
      actionLabel={t('voiding.confirm')}
      onClose={onClose}>
      <TextField
        label={t('voiding.reason')}
        value={reason}
        onChangeText={handleChange}
        enterKeyHint="done"
        error={
          errorCode === 'too_long'
            ? t('voiding.tooLong', {maxLength: MAX_REASON_LENGTH})
            : getFieldErrorMessage(errorCode, t)
        }
      />
      <ChipGroup
        label={t('voiding.commonReasons')}
        options={commonReasons.map(label => ({label, value: label}))}
        value={reason}
        onChange={handleChange}
      />
    </MutationDialog>
  );
}
