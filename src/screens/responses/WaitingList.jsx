import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import useIsOnline from '../../hooks/useIsOnline';
import {getEffectiveStatus} from '../../utils/eventSummary';
import {formatParticipant} from '../../utils/formatting';
import CardList from './CardList';
import NameRow from './NameRow';
import {formatGuardians} from './names';
import NoMatchState from './NoMatchState';
import RosterSuggestions from './RosterSuggestions';
import useNameSearch from './useNameSearch';
import useRosterLink from './useRosterLink';
import {buildWaitingItems, filterAwaited, filterByType} from './waitingRows';

/** One tab's rows of `listWaitingRows`, by class and narrowed by `query`. */
export default function WaitingList({
  event,
  rows,
  unansweredEntries,
  query,
  notice,
  refreshControl,
  onClearQuery,
}) {
  const {t} = useTranslation('responses');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const eventId = event.id;
  const rosterLink = useRosterLink(eventId);
  const visibleRows = useNameSearch(rows, query);
  const items = useMemo(
    () => buildWaitingItems(visibleRows, event.classes, t),
    [visibleRows, event.classes, t],
  );
  const isAnyoneAwaited = filterAwaited(rows).length > 0;

  const renderRow = ({type, subject}) => {
    const name = subject.participantName;
    if (type === 'suggestion') {
      return (
        <RosterSuggestions
          eventId={eventId}
          participant={subject}
          unansweredEntries={unansweredEntries}
          rosterLink={rosterLink}
        />
      );
    }
    if (type === 'unanswered') {
      const paperButton = (
        <IconButton
          variant="muted"
          icon={PencilSquareIcon}
          label={t('waiting.recordPaperFor', {name})}
          disabled={!isOnline}
          onPress={() =>
            navigation.navigate('PaperAnswer', {
              eventId,
              rosterEntryId: subject.id,
            })
          }
        />
      );
      return <NameRow name={name} trailing={paperButton} />;
    }

    return (
      <NameRow
        name={name}
        title={type === 'outdated' ? name : formatParticipant(subject)}
        subtitle={formatGuardians(subject)}
        onPress={() =>
          navigation.navigate('Participant', {
            eventId,
            participantId: subject.id,
          })
        }
      />
    );
  };

  const header = (
    <>
      {notice}
      {rows.length > 0 && !isAnyoneAwaited && (
        <Notice tone="success" title={t('waiting.doneTitle')} />
      )}
      {isAnyoneAwaited && getEffectiveStatus(event) === 'closed' && (
        <Notice
          tone="neutral"
          title={t('errors.responses_closed')}
          message={t('waiting.closed')}
        />
      )}
      {filterByType(visibleRows, 'unanswered').length > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('waiting.paperHint')}
        </AppText>
      )}
      {filterByType(visibleRows, 'outdated').length > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('waiting.outdatedHint')}
        </AppText>
      )}
    </>
  );

  return (
    <CardList
      items={items}
      renderRow={renderRow}
      query={query}
      header={header}
      refreshControl={refreshControl}
      emptyState={
        rows.length > 0 ? (
          <NoMatchState onClear={onClearQuery} />
        ) : (
          <EmptyState
            icon={CheckCircleIcon}
            tone="success"
            title={t('waiting.doneTitle')}
            message={t('waiting.doneMessage')}
          />
        )
      }
    />
  );
}
