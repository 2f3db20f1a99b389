import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {validateIdentityStep} from '../../utils/submission';
import DraftGuard from './DraftGuard';
import {CorrectionNotice} from './DraftNotices';
import IdentityFields from './IdentityFields';
import StepLayout from './StepLayout';
import useFormStep from './useFormStep';

function IdentityStep({draft, event}) {
  const {t} = useTranslation('sign');
  const form = useFormStep('identity', draft);

  const handleContinue = () => {
    if (!form.reportErrors(validateIdentityStep(draft.values, event))) {
      form.openStep('decision');
    }
  };

  return (
    <StepLayout
      form={form}
      footer={<Button label={t('continue')} onPress={handleContinue} />}>
      <CorrectionNotice draft={draft} />
      <IdentityFields event={event} {...form.fieldProps} />
    </StepLayout>
  );
}

export default function IdentityStepScreen() {
  return <DraftGuard component={IdentityStep} />;
}
