import {useTranslation} from 'react-i18next';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import InfoPills from '../../components/InfoPills';
import InvitationCard from '../../components/InvitationCard';
import {useInviteImage} from '../../hooks/useMedia';
import {formatDate, formatInstant, formatTimeRange} from '../../utils/dates';
import EventHeading from './EventHeading';

export default function SummaryCard({event}) {
  const {t} = useTranslation('events');
  const inviteImage = useInviteImage(event.id, event.inviteImageKey);
  const deadlineLabel =
    event.deadline &&
    t('detail.deadline', {
      deadline: formatInstant(event.deadline, t, 'shortDayAndMonth'),
    });
  return (
    <InvitationCard
      hasInvitation={event.inviteImageKey !== null}
      uri={inviteImage.data}
      minAspectRatio={2.4}>
      <EventHeading event={event} role="heading" />
      <InfoPills
        items={[
          {
            icon: CalendarIcon,
            label: event.date && formatDate(event.date, 'short', t),
          },
          {icon: ClockIcon, label: formatTimeRange(event)},
          {icon: MapPinIcon, label: event.location},
          {icon: FlagIcon, label: deadlineLabel},
        ]}
      />
    </InvitationCard>
  );
}
