import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import InvitationCard from '../../components/InvitationCard';
import {buildMediaUrl} from '../../services/mediaService';
import {createStyles} from '../../theme';
import {formatDate, formatInstant, formatTimeRange} from '../../utils/dates';

function ChangedBadge() {
  const {t} = useTranslation('sign');
  return <Badge tone="warning" label={t('changes.badge')} />;
}

function Fact({icon, label, value, isChanged}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <IconCircle icon={icon} size={40} />
      <View style={styles.text}>
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
      {isChanged && <ChangedBadge />}
    </View>
  );
}

/** The invitation, title, organizer, date, time, location and deadline. */
export function EventDetailsCard({event, changedDetails}) {
  const styles = useStyles();
  const {t} = useTranslation('sign');
  const facts = [
    {
      name: 'date',
      icon: CalendarIcon,
      value: formatDate(event.date, 'long', t),
    },
    {name: 'time', icon: ClockIcon, value: formatTimeRange(event)},
    {name: 'location', icon: MapPinIcon, value: event.location},
    {
      name: 'deadline',
      icon: FlagIcon,
      value: event.deadline && formatInstant(event.deadline, t, 'dayAndMonth'),
    },
  ].filter(fact => fact.value);
  return (
    <InvitationCard
      hasInvitation={event.inviteImageKey !== null}
      uri={buildMediaUrl(event.inviteImageKey)}>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {event.title}
        </AppText>
        {Boolean(event.organizerName) && (
          <AppText variant="secondary" color="textSecondary">
            {t('event.organizedBy', {name: event.organizerName})}
          </AppText>
        )}
      </View>
      {facts.map(({name, icon, value}) => (
        <Fact
          key={name}
          icon={icon}
          label={t(`event.${name}`)}
          value={value}
          isChanged={changedDetails.includes(name)}
        />
      ))}
    </InvitationCard>
  );
}

/** The full terms. A waiver may have none. */
export function TermsCard({event, changedDetails}) {
  const styles = useStyles();
  const {t} = useTranslation('sign');
  if (event.description === '') {
    return null;
  }
  return (
    <Card>
      <View style={styles.row}>
        <AppText role="heading" variant="bodyStrong" style={styles.text}>
          {t(`${event.kind}.terms`)}
        </AppText>
        {changedDetails.includes('terms') && <ChangedBadge />}
      </View>
      <AppText selectable>{event.description}</AppText>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  heading: {gap: 2, marginBottom: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
}));
