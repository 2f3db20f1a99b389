import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TopBar from '../../components/TopBar';
import {useEvent} from '../../hooks/useEvents';
import useIsOnline from '../../hooks/useIsOnline';
import {useParticipants} from '../../hooks/useParticipants';
import useRefreshControl from '../../hooks/useRefreshControl';
import {formatInstant} from '../../utils/dates';
import {getEffectiveStatus} from '../../utils/eventSummary';
import WaitingCard from '../responses/WaitingCard';
import CodeCard from './CodeCard';
import ConsentNotices from './ConsentNotices';
import CountsCard from './CountsCard';
import EventButtons from './EventButtons';
import FormCard from './FormCard';
import SummaryCard from './SummaryCard';
import useEventMenu from './useEventMenu';

function ClosedNotice({event, onReopen}) {
  const {t} = useTranslation('events');
  const isOnline = useIsOnline();
  return (
    <Notice
      tone="neutral"
      title={t('detail.closedTitle')}
      message={
        event.status === 'closed'
          ? t('detail.closedMessage')
          : t('detail.deadlinePassedMessage', {
              deadline: formatInstant(event.deadline, t, 'dayAndMonth'),
            })
      }
      action={{
        label: t('actions.reopen'),
        disabled: !isOnline,
        onPress: onReopen,
      }}
    />
  );
}

export default function EventDetailScreen({navigation, route}) {
  const {eventId} = route.params;
  const {t} = useTranslation('events');
  const isOnline = useIsOnline();
  const eventQuery = useEvent(eventId);
  const participantsQuery = useParticipants(eventId);
  const queries = [eventQuery, participantsQuery];
  const refreshControl = useRefreshControl(queries);
  const menu = useEventMenu(eventId, eventQuery.data);
  const isDraft = eventQuery.data?.status === 'draft';

  const draftFooter = (
    <Columns>
      <Button
        variant="secondary"
        label={t('actions.edit')}
        onPress={() => navigation.navigate('EventEditor', {eventId})}
      />
      <Button
        label={t('detail.publish')}
        disabled={!isOnline}
        onPress={() =>
          navigation.navigate('EventEditor', {eventId, publishNow: true})
        }
      />
    </Columns>
  );

  return (
    <Screen
      header={<TopBar title={t('detail.title')} action={menu.button} />}
      footer={isDraft && draftFooter}
      updatedAt={eventQuery.dataUpdatedAt}>
      <QueryState queries={[eventQuery]}>
        {event => (
          <ScrollContent refreshControl={refreshControl}>
            <RefreshErrorNotice queries={queries} />
            {menu.statusNotice}
            {isDraft && (
              <Notice
                tone="neutral"
                title={t('detail.draftTitle')}
                message={t('detail.draftMessage')}
              />
            )}
            {getEffectiveStatus(event) === 'closed' && event.isUpcoming && (
              <ClosedNotice event={event} onReopen={menu.reopen} />
            )}
            <SummaryCard event={event} />
            {!isDraft && (
              <>
                <CountsCard
                  event={event}
                  participantList={participantsQuery.data}
                />
                <EventButtons event={event} />
                <ConsentNotices
                  event={event}
                  participants={participantsQuery.data?.participants ?? []}
                />
                <WaitingCard
                  event={event}
                  participantList={participantsQuery.data}
                />
                <CodeCard event={event} />
              </>
            )}
            <FormCard event={event} />
          </ScrollContent>
        )}
      </QueryState>
      {menu.overlays}
    </Screen>
  );
}
