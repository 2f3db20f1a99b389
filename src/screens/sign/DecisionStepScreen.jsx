import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {getGivenName, validateDecisionStep} from '../../utils/submission';
import DecisionFields from './DecisionFields';
import DraftGuard from './DraftGuard';
import StepLayout from './StepLayout';
import useFormStep from './useFormStep';

function DecisionStep({draft, event}) {
  const {t} = useTranslation('sign');
  const form = useFormStep('decision', draft);
  const name = getGivenName(draft.values.participantName);

  const handleContinue = () => {
    if (!form.reportErrors(validateDecisionStep(draft.values, event))) {
      form.openStep('signature');
    }
  };

  return (
    <StepLayout
      form={form}
      footer={<Button label={t('continue')} onPress={handleContinue} />}>
      <DecisionFields
        event={event}
        prompt={t(`${event.kind}.prompt`, {name})}
        choiceTextName="choice"
        {...form.fieldProps}
      />
      {draft.values.authorized === false && (
        <Notice tone="neutral" message={t('decision.declineNote')} />
      )}
    </StepLayout>
  );
}

export default function DecisionStepScreen() {
  return <DraftGuard component={DecisionStep} />;
}
