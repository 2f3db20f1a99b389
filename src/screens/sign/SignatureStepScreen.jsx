import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useIsOnline from '../../hooks/useIsOnline';
import {useSubmitDraft} from '../../hooks/usePublicEvent';
import {signatureChanged} from '../../store/guardianSlice';
import {validateForm} from '../../utils/submission';
import AdultConfirmation from './AdultConfirmation';
import DraftGuard from './DraftGuard';
import {CorrectionNotice} from './DraftNotices';
import {getFormErrorMessage, getSubmitErrorMessage} from './messages';
import ReviewCards from './ReviewCards';
import SignatureCard from './SignatureCard';
import StepLayout from './StepLayout';
import useFormStep from './useFormStep';

function SignatureStep({draft, event}) {
  const {t} = useTranslation('sign');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useFormStep('signature', draft);
  const submit = useSubmitDraft(draft, event);
  const {id: draftId, values, signature, fieldErrors} = draft;

  const handleSubmit = () => {
    const pointCount = signature?.pointCount ?? 0;
    submit.reset();
    if (!form.reportErrors(validateForm(values, event, pointCount))) {
      submit.mutate(undefined, {
        onError: error => form.reportErrors(error.fieldErrors ?? {}),
      });
    }
  };

  const isUnconfirmed =
    draft.pendingSubmission !== null && submit.isIdle && !submit.isSending;
  const footer = (
    <>
      {submit.isError && (
        <Notice
          tone="danger"
          message={getSubmitErrorMessage(submit.error, t)}
        />
      )}
      {isUnconfirmed && (
        <Notice
          title={t('unconfirmed.title')}
          message={t('unconfirmed.message')}
        />
      )}
      <Button
        label={t(submit.isError ? 'retry' : 'signature.submit')}
        isBusy={submit.isSending}
        disabled={!isOnline}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <StepLayout form={form} footer={footer}>
      <CorrectionNotice draft={draft} />
      <ReviewCards
        event={event}
        values={values}
        onChange={() => form.openStep('identity')}
      />
      <SignatureCard
        signature={signature}
        signerName={values.guardianName}
        error={getFormErrorMessage(fieldErrors, 'signatureKey', t)}
        onOpen={() => navigation.navigate('SignaturePad', {draftId})}
        onClear={() => dispatch(signatureChanged({draftId, signature: null}))}
      />
      <AdultConfirmation {...form.fieldProps} />
    </StepLayout>
  );
}

export default function SignatureStepScreen() {
  return <DraftGuard component={SignatureStep} />;
}
