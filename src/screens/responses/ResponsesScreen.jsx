import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import QueryState from '../../components/QueryState';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import TopBar from '../../components/TopBar';
import {useEvent} from '../../hooks/useEvents';
import {useParticipants} from '../../hooks/useParticipants';
import useRefreshControl from '../../hooks/useRefreshControl';
import {useResponses} from '../../hooks/useResponses';
import {getEffectiveStatus} from '../../utils/eventSummary';
import RemindButton from './RemindButton';
import ResponseList from './ResponseList';
import ResponsesMenu from './ResponsesMenu';
import ResponsesTabs from './ResponsesTabs';
import useWaitingRows from './useWaitingRows';
import WaitingList from './WaitingList';
import {filterAwaited, filterByTab} from './waitingRows';

const MESSAGE_KIND_BY_TAB = {waiting: 'reminder', outdated: 'change'};

function EventResponses({eventId, tab}) {
  const {t} = useTranslation('responses');
  const navigation = useNavigation();
  const eventQuery = useEvent(eventId);
  const responsesQuery = useResponses(eventId);
  const participantsQuery = useParticipants(eventId);
  const queries = [eventQuery, responsesQuery, participantsQuery];
  const refreshControl = useRefreshControl(queries);
  const [query, setQuery] = useState('');
  const event = eventQuery.data;
  const participantList = participantsQuery.data;
  const waitingRows = useWaitingRows(event, participantList);
  const tabRows = useMemo(
    () => filterByTab(waitingRows, tab),
    [waitingRows, tab],
  );
  const isAnsweredTab = tab === 'answered';
  const canRemind =
    event &&
    filterAwaited(tabRows).length > 0 &&
    getEffectiveStatus(event) === 'open';
  const listQuery = isAnsweredTab ? responsesQuery : participantsQuery;

  const header = (
    <TopBar
      title={t('title')}
      action={event && <ResponsesMenu event={event} />}>
      <SearchField
        label={t(isAnsweredTab ? 'search' : 'searchNames')}
        value={query}
        onChangeText={setQuery}
      />
    </TopBar>
  );

  const listProps = {
    event,
    query,
    refreshControl,
    notice: <RefreshErrorNotice queries={queries} />,
    onClearQuery: () => setQuery(''),
  };

  return (
    <Screen
      header={header}
      footer={
        canRemind && (
          <RemindButton event={event} messageKind={MESSAGE_KIND_BY_TAB[tab]} />
        )
      }
      updatedAt={listQuery.dataUpdatedAt}>
      {event && (
        <ResponsesTabs
          event={event}
          participantList={participantList}
          value={tab}
          onChange={value => navigation.setParams({tab: value})}
        />
      )}
      <QueryState queries={[eventQuery, listQuery]}>
        {() =>
          isAnsweredTab ? (
            <ResponseList
              {...listProps}
              responses={responsesQuery.data}
              participants={participantList?.participants}
              updatedAt={responsesQuery.dataUpdatedAt}
            />
          ) : (
            <WaitingList
              key={tab}
              {...listProps}
              rows={tabRows}
              unansweredEntries={participantList.unansweredRosterEntries}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

/** Route params: `{eventId, tab?: 'answered' | 'waiting' | 'outdated'}`. */
export default function ResponsesScreen({route}) {
  const {eventId, tab = 'answered'} = route.params;
  // A notification can replace `eventId`; the search and filters must not carry over.
  return <EventResponses key={eventId} eventId={eventId} tab={tab} />;
}
