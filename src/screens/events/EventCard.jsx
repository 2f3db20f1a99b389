import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import InfoPills from '../../components/InfoPills';
import useMinuteTick from '../../hooks/useMinuteTick';
import {createStyles} from '../../theme';
import {
  countDaysUntil,
  formatDate,
  formatRecentInstant,
  formatTimeRange,
  toTimeString,
} from '../../utils/dates';
import {
  formatAnsweredCount,
  getEffectiveStatus,
} from '../../utils/eventSummary';
import AnswerBar from './AnswerBar';
import EventHeading from './EventHeading';

// The title moves beneath the date when it would be narrower, at the text's scale.
const MIN_HEADING_WIDTH = 140;

function formatFootnote(event, t) {
  const status = getEffectiveStatus(event);
  if (status === 'draft') {
    return t('editedAt', {time: formatRecentInstant(event.updatedAt, t)});
  }
  if (status === 'closed' || event.deadline === null) {
    return t('authorizedCount', {
      count: event.authorizedCount,
      context: event.kind,
    });
  }
  const dayCount = countDaysUntil(event.deadline);
  return dayCount === 0
    ? t('closesToday', {time: toTimeString(new Date(event.deadline))})
    : t('closesIn', {count: dayCount});
}

function DateTile({date}) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.dateTile}>
      {date ? (
        <>
          <AppText variant="captionStrong" color="textSecondary">
            {formatDate(date, 'month', t).toUpperCase()}
          </AppText>
          <AppText variant="title">{date.slice(-2)}</AppText>
        </>
      ) : (
        <Icon icon={CalendarIcon} color="textSecondary" size={24} />
      )}
    </View>
  );
}

export default function EventCard({event, ...cardProps}) {
  const styles = useStyles();
  const {t} = useTranslation('events');
  const {fontScale} = useWindowDimensions();
  useMinuteTick();
  const isDraft = event.status === 'draft';
  return (
    <Card {...cardProps}>
      <View style={styles.topRow}>
        <DateTile date={event.date} />
        <EventHeading
          event={event}
          numberOfLines={2}
          style={[styles.heading, {flexBasis: MIN_HEADING_WIDTH * fontScale}]}
        />
      </View>
      <InfoPills
        numberOfLines={1}
        items={[
          {icon: ClockIcon, label: formatTimeRange(event)},
          {icon: MapPinIcon, label: event.location},
        ]}
      />
      <View style={styles.progress}>
        {!isDraft && <AnswerBar event={event} />}
        <View style={styles.spreadRow}>
          <AppText variant="label">
            {isDraft ? t('notPublished') : formatAnsweredCount(event, t)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {formatFootnote(event, t)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  dateTile: {
    minWidth: 50,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  heading: {flexGrow: 1, flexShrink: 1},
  progress: {gap: spacing.sm},
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
}));
