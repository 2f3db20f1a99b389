import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ExpandableText from '../../components/ExpandableText';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import TitleLink from '../../components/TitleLink';
import {formatDate, formatTimeRange} from '../../utils/dates';
import {joinParts} from '../../utils/formatting';
import DecisionIcon from './DecisionIcon';
import {getDecisionKey} from './messages';

/** What the guardian is about to sign: the decision, the event and its terms. */
export default function ReviewCards({event, values, onChange}) {
  const {t} = useTranslation('sign');
  const {participantName, className, authorized, transport} = values;
  const choices = [
    event.classes.includes(className) && className,
    authorized && event.transportOptions.includes(transport) && transport,
  ];
  return (
    <>
      <ListCard>
        <ListRow
          leading={<DecisionIcon authorized={authorized} />}
          title={t(getDecisionKey(event, values, 'summary'), {
            name: participantName.trim(),
          })}
          subtitle={joinParts(choices)}
          accessory={
            <TitleLink
              align="left"
              label={t('signature.change')}
              onPress={onChange}
            />
          }
        />
      </ListCard>
      <Card>
        {event.description !== '' && (
          <ExpandableText
            title={t(`${event.kind}.terms`)}
            text={event.description}
          />
        )}
        <View>
          <AppText variant="label">{event.title}</AppText>
          <AppText
            variant="secondary"
            color="textSecondary">{`${formatDate(event.date, 'short', t)} · ${formatTimeRange(event)}`}</AppText>
        </View>
      </Card>
    </>
  );
}
