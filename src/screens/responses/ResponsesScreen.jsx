import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListBulletIcon from 'react-native-heroicons/outline/ListBulletIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import Columns from '../../components/Columns';
import MenuButton from '../../components/MenuButton';
import QueryState from '../../components/QueryState';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import TopBar from '../../components/TopBar';
import {useEvent} from '../../hooks/useEvents';
import useIsOnline from '../../hooks/useIsOnline';
import {useParticipants} from '../../hooks/useParticipants';
import useRefreshControl from '../../hooks/useRefreshControl';
import {useResponses} from '../../hooks/useResponses';
import {getEffectiveStatus} from '../../utils/eventSummary';
import ListTabs from './ListTabs';
import RemindButton from './RemindButton';
import ResponseList from './ResponseList';
import useWaitingRows from './useWaitingRows';
import WaitingList from './WaitingList';
import {filterAwaited, filterByType} from './waitingRows';

function ResponsesMenu({event}) {
  const {t} = useTranslation('responses');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {id: eventId, rosterCount} = event;
  const hasRoster = rosterCount > 0;
  const items = [
    {
      label: t('recordPaper'),
      subtitle: t('recordPaperHint'),
      icon: PencilSquareIcon,
      disabled: !isOnline,
      onPress: () => navigation.navigate('PaperAnswer', {eventId}),
    },
    {
      label: t(hasRoster ? 'roster.title' : 'roster.add'),
      subtitle: hasRoster
        ? t('roster.nameCount', {count: rosterCount})
        : t('roster.addHint'),
      icon: ListBulletIcon,
      onPress: () =>
        navigation.navigate(hasRoster ? 'Roster' : 'RosterImport', {eventId}),
    },
  ];
  return <MenuButton title={event.title} items={items} />;
}

function WaitingFooter({event, rows}) {
  const hasUnanswered = filterByType(rows, 'unanswered').length > 0;
  return (
    <Columns>
      {filterByType(rows, 'outdated').length > 0 && (
        <RemindButton
          event={event}
          messageKind="change"
          variant={hasUnanswered ? 'secondary' : 'primary'}
        />
      )}
      {hasUnanswered && <RemindButton event={event} messageKind="reminder" />}
    </Columns>
  );
}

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
  const awaitedCount = filterAwaited(waitingRows).length;
  const isWaitingTab = tab === 'waiting';
  const hasTabs = isWaitingTab || event?.rosterCount > 0 || awaitedCount > 0;
  const canRemind =
    event && awaitedCount > 0 && getEffectiveStatus(event) === 'open';
  const listQuery = isWaitingTab ? participantsQuery : responsesQuery;

  const header = (
    <TopBar
      title={t('title')}
      action={event && <ResponsesMenu event={event} />}>
      <SearchField
        label={t(isWaitingTab ? 'searchNames' : 'search')}
        value={query}
        onChangeText={setQuery}
      />
    </TopBar>
  );

  const formatTab = (value, count) => ({
    value,
    label: t(`tabs.${value}`) + (count === undefined ? '' : ` (${count})`),
  });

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
        isWaitingTab &&
        canRemind && <WaitingFooter event={event} rows={waitingRows} />
      }
      updatedAt={listQuery.dataUpdatedAt}>
      {event && hasTabs && (
        <ListTabs
          options={[
            formatTab('answered', event.responseCount),
            formatTab('waiting', participantList && awaitedCount),
          ]}
          value={tab}
          onChange={value => navigation.setParams({tab: value})}
        />
      )}
      <QueryState queries={[eventQuery, listQuery]}>
        {() =>
          isWaitingTab ? (
            <WaitingList
              {...listProps}
              rows={waitingRows}
              unansweredEntries={participantList.unansweredRosterEntries}
            />
          ) : (
            <ResponseList
              {...listProps}
              responses={responsesQuery.data}
              participants={participantList?.participants}
              updatedAt={responsesQuery.dataUpdatedAt}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

export default function ResponsesScreen({route}) {
  const {eventId, tab = 'answered'} = route.params;
  // A notification can replace `eventId`; the search and filters must not carry over.
  return <EventResponses key={eventId} eventId={eventId} tab={tab} />;
}
