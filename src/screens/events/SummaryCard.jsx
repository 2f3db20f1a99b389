import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import Card from '../../components/Card';
import InfoPills from '../../components/InfoPills';
import InviteImage from '../../components/InviteImage';
import {useInviteImage} from '../../hooks/useMedia';
import {createStyles} from '../../theme';
import {formatDate, formatInstant, formatTimeRange} from '../../utils/dates';
import EventHeading from './EventHeading';

export default function SummaryCard({event}) {
  const styles = useStyles();
  const {t} = useTranslation('events');
  const inviteImage = useInviteImage(event.id, event.inviteImageKey);
  const deadlineLabel =
    event.deadline &&
    t('detail.deadline', {
      deadline: formatInstant(event.deadline, t, 'shortDayAndMonth'),
    });
  return (
    <Card style={styles.card}>
      {event.inviteImageKey !== null && (
        <InviteImage
          uri={inviteImage.data}
          minAspectRatio={2.4}
          style={styles.invitation}
        />
      )}
      <View style={styles.body}>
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
      </View>
    </Card>
  );
}

const useStyles = createStyles(({spacing, radii}) => ({
  card: {gap: 0, padding: 0},
  invitation: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  body: {gap: spacing.md, padding: spacing.lg},
}));
