import {useTranslation} from 'react-i18next';
import Badge from '../../components/Badge';
import {getEffectiveStatus} from '../../utils/eventSummary';

const STATUS_TONES = {draft: 'warning', open: 'success', closed: 'neutral'};

export default function StatusBadge({event}) {
  const {t} = useTranslation();
  const status = getEffectiveStatus(event);
  return <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}
