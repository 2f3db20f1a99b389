import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import Notice from '../../components/Notice';
import TextLink from '../../components/TextLink';
import {groupByClass} from '../../documents/participants';
import {createStyles} from '../../theme';
import {getEffectiveStatus} from '../../utils/eventSummary';
import RemindButton from './RemindButton';
import useWaitingRows from './useWaitingRows';
import {filterByType, formatGroupHeading} from './waitingRows';

const MAX_CLASS_COUNT = 4;
const MAX_NAME_COUNT = 3;

/** The first names of the first classes among `rows`. */
function ClassSummaries({title, rows, eventClasses}) {
  const styles = useStyles();
  const {t} = useTranslation('responses');
  if (rows.length === 0) {
    return null;
  }
  const groups = groupByClass(rows, {classes: eventClasses});
  const hasClasses = groups[0].label !== null;
  return (
    <View style={styles.summaries}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {groups.slice(0, MAX_CLASS_COUNT).map(group => (
        <View key={group.label} accessible>
          {hasClasses && (
            <AppText variant="label">
              {formatGroupHeading(group, t('noClass'))}
            </AppText>
          )}
          <AppText variant="secondary" color="textSecondary">
            {t('waiting.names', {
              names: group.participants
                .slice(0, MAX_NAME_COUNT)
                .map(row => row.participantName)
                .join(', '),
              count: Math.max(group.participants.length - MAX_NAME_COUNT, 0),
            })}
          </AppText>
        </View>
      ))}
      {groups.length > MAX_CLASS_COUNT && (
        <AppText variant="label" color="textSecondary">
          {t('waiting.moreClasses', {count: groups.length - MAX_CLASS_COUNT})}
        </AppText>
      )}
    </View>
  );
}

/**
 * Event detail's summary of who has yet to sign. Without a roster it offers to
 * add one. `participantList` is undefined until it loads.
 */
export default function WaitingCard({event, participantList}) {
  const {t} = useTranslation('responses');
  const navigation = useNavigation();
  const rows = useWaitingRows(event, participantList);
  const eventId = event.id;
  const hasRoster = event.rosterCount > 0;
  const unansweredRows = filterByType(rows, 'unanswered');
  const outdatedRows = filterByType(rows, 'outdated');
  const suggestionCount = filterByType(rows, 'suggestion').length;
  const canRemind =
    unansweredRows.length > 0 && getEffectiveStatus(event) === 'open';
  const isOnlyOutdated = unansweredRows.length === 0 && outdatedRows.length > 0;
  const openTab = tab => navigation.navigate('Responses', {eventId, tab});

  return (
    <>
      {participantList && (hasRoster || outdatedRows.length > 0) && (
        <Card>
          {unansweredRows.length + outdatedRows.length === 0 && (
            <Notice tone="success" title={t('waiting.doneTitle')} />
          )}
          <ClassSummaries
            title={t('waiting.unansweredCount', {count: unansweredRows.length})}
            rows={unansweredRows}
            eventClasses={event.classes}
          />
          <ClassSummaries
            title={t('waiting.outdatedCount', {count: outdatedRows.length})}
            rows={outdatedRows}
            eventClasses={event.classes}
          />
          {suggestionCount > 0 && (
            <Notice
              title={t('waiting.suggestionCount', {count: suggestionCount})}
              action={{
                label: t('waiting.review'),
                onPress: () => openTab('waiting'),
              }}
            />
          )}
          {rows.length > 0 && (
            <Columns minColumnWidth={120}>
              {canRemind && (
                <RemindButton
                  event={event}
                  messageKind="reminder"
                  variant="secondary"
                />
              )}
              <Button
                variant="secondary"
                label={t('waiting.seeAll')}
                onPress={() => openTab(isOnlyOutdated ? 'outdated' : 'waiting')}
              />
            </Columns>
          )}
        </Card>
      )}
      {!hasRoster && (
        <TextLink
          variant="secondary"
          color="textSecondary"
          align="center"
          label={t('roster.invitation')}
          onPress={() => navigation.navigate('RosterImport', {eventId})}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  summaries: {gap: spacing.sm},
}));
