import {useTranslation} from 'react-i18next';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ExpandableText from '../../components/ExpandableText';
import InfoPills from '../../components/InfoPills';
import {formatDate, formatTimeRange} from '../../utils/dates';

/** The version of the event that a guardian signed. */
export default function TermsCard({terms}) {
  const {t} = useTranslation('responses');
  return (
    <Card>
      <AppText variant="bodyStrong">{terms.title}</AppText>
      <InfoPills
        items={[
          {icon: CalendarDaysIcon, label: formatDate(terms.date, 'medium', t)},
          {icon: ClockIcon, label: formatTimeRange(terms)},
          {icon: MapPinIcon, label: terms.location},
        ]}
      />
      {terms.description !== '' && (
        <>
          <Divider />
          <ExpandableText
            title={t(`kinds.${terms.kind}`)}
            text={terms.description}
          />
        </>
      )}
    </Card>
  );
}
