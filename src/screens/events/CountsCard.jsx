import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {createStyles} from '../../theme';
import {countWaiting, formatAnsweredCount} from '../../utils/eventSummary';
import AnswerBar from './AnswerBar';

function Count({value, label, color}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.count}>
      <AppText variant="display" color={color}>
        {value}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

export default function CountsCard({event, participantList}) {
  const styles = useStyles();
  const {t} = useTranslation('events');
  const waitingCount = countWaiting(event, participantList);
  return (
    <Card>
      <View style={styles.row}>
        <Count
          value={event.authorizedCount}
          label={t('detail.authorized', {context: event.kind})}
          color="success"
        />
        <Count
          value={event.declinedCount}
          label={t('detail.declined', {context: event.kind})}
          color="danger"
        />
        {waitingCount !== null && (
          <Count value={waitingCount} label={t('detail.waiting')} />
        )}
      </View>
      <AnswerBar event={event} />
      <AppText variant="label" align="center">
        {formatAnsweredCount(event, t)}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  count: {flex: 1, minWidth: 80, alignItems: 'center'},
}));
