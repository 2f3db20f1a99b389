import {useTranslation} from 'react-i18next';
import Badge from '../../components/Badge';

const TONES = {
  authorized: 'success',
  declined: 'danger',
  conflict: 'warning',
  void: 'neutral',
};

/** `answer` is a key of `TONES`; `kind` words it as a permission or a waiver. */
export default function AnswerBadge({answer, kind, tone = TONES[answer]}) {
  const {t} = useTranslation('responses');
  return <Badge tone={tone} label={t(`answers.${answer}`, {context: kind})} />;
}
