import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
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
  const {t} = useTranslation('events');
  const waitingCount = countWaiting(event, participantList);
  return (
    <Card>
      <Columns minColumnWidth={76}>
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
      </Columns>
      <AnswerBar event={event} />
      <AppText variant="label" align="center">
        {formatAnsweredCount(event, t)}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  count: {alignItems: 'center'},
}));
