import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import InboxIcon from 'react-native-heroicons/outline/InboxIcon';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';
import EmptyState from '../../components/EmptyState';
import useShareEvent from '../../hooks/useShareEvent';
import {
  formatAnsweredCount,
  getEffectiveStatus,
} from '../../utils/eventSummary';
import CardList from './CardList';
import FilterBar from './FilterBar';
import {filterResponses, NO_FILTERS, searchResponses} from './filterResponses';
import ListSummary from './ListSummary';
import NoMatchState from './NoMatchState';
import ResponseRow from './ResponseRow';

function NoResponsesState({event}) {
  const {t} = useTranslation('responses');
  const shareLink = useShareEvent('link');
  const isOpen = getEffectiveStatus(event) === 'open';
  return (
    <EmptyState
      icon={InboxIcon}
      title={t(isOpen ? 'empty.title' : 'empty.closedTitle')}
      message={t(isOpen ? 'empty.message' : 'empty.closedMessage')}
      action={
        isOpen && {
          label: t('empty.shareLink'),
          icon: LinkIcon,
          isBusy: shareLink.isPending,
          onPress: () => shareLink.mutate(event),
        }
      }
    />
  );
}

/** The responses that match `query` and the filters. `participants` may be absent. */
export default function ResponseList({
  event,
  responses,
  participants,
  query,
  updatedAt,
  notice,
  refreshControl,
  onClearQuery,
}) {
  const {t} = useTranslation('responses');
  const navigation = useNavigation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const filteredResponses = useMemo(
    () => filterResponses(responses, filters, event.transportOptions),
    [responses, filters, event.transportOptions],
  );
  const visibleResponses = useMemo(
    () => searchResponses(filteredResponses, query),
    [filteredResponses, query],
  );
  const participantsById = useMemo(
    () => new Map(participants?.map(row => [row.id, row])),
    [participants],
  );
  const handleOpen = useCallback(
    ({eventId, id}) =>
      navigation.navigate('ResponseDetail', {eventId, responseId: id}),
    [navigation],
  );

  const handleClear = () => {
    setFilters(NO_FILTERS);
    onClearQuery();
  };

  const renderRow = response => {
    const participant = participantsById.get(response.participantId);
    return (
      <ResponseRow
        response={response}
        kind={event.kind}
        isSelected={
          response.possibleDuplicate &&
          participant?.selectedResponseId === response.id
        }
        isOutdated={Boolean(
          participant?.hasOutdatedEventDetails &&
          participant.responseIds.includes(response.id),
        )}
        onOpen={handleOpen}
      />
    );
  };

  const hasResponses = responses.length > 0;
  const summary =
    visibleResponses.length === responses.length
      ? formatAnsweredCount(event, t)
      : t('matchCount', {count: visibleResponses.length});

  return (
    <CardList
      items={visibleResponses}
      renderRow={renderRow}
      query={query}
      refreshControl={refreshControl}
      header={
        <>
          {notice}
          {hasResponses && (
            <>
              <FilterBar
                event={event}
                responses={responses}
                filters={filters}
                onChange={setFilters}
              />
              <ListSummary text={summary} updatedAt={updatedAt} />
            </>
          )}
        </>
      }
      emptyState={
        hasResponses ? (
          <NoMatchState onClear={handleClear} />
        ) : (
          <NoResponsesState event={event} />
        )
      }
    />
  );
}
