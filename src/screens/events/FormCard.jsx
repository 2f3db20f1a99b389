import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import ExpandableText from '../../components/ExpandableText';

/** What the families read and are asked: terms, options and questions. */
export default function FormCard({event}) {
  const {t} = useTranslation('events');
  const hasTerms = event.description !== '';
  const rows = [
    {label: t('detail.transport'), value: event.transportOptions.join(', ')},
    {label: t('detail.classes'), value: event.classes.join(', ')},
    {
      label: t('detail.questions'),
      value: event.questions.map(question => question.label).join('\n'),
    },
  ].filter(row => row.value !== '');
  if (!hasTerms && rows.length === 0) {
    return null;
  }
  return (
    <Card>
      {hasTerms && (
        <ExpandableText title={t('terms')} text={event.description} />
      )}
      {hasTerms && rows.length > 0 && <Divider />}
      {rows.map(row => (
        <DetailRow key={row.label} {...row} />
      ))}
    </Card>
  );
}
