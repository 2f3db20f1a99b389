import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ArrowsPointingInIcon from 'react-native-heroicons/outline/ArrowsPointingInIcon';
import Badge from '../../components/Badge';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TopBar from '../../components/TopBar';
import useDialog from '../../hooks/useDialog';
import {useEvent} from '../../hooks/useEvents';
import useIsOnline from '../../hooks/useIsOnline';
import {useParticipants} from '../../hooks/useParticipants';
import useRefreshControl from '../../hooks/useRefreshControl';
import {useResponses} from '../../hooks/useResponses';
import {formatParticipant} from '../../utils/formatting';
import AnswerBadge from './AnswerBadge';
import IdentityCard from './IdentityCard';
import MergeDialog from './MergeDialog';
import MissingState from './MissingState';
import ParticipantResponses from './ParticipantResponses';
import RosterLinkSection from './RosterLinkSection';

function ParticipantContent({event, participant, responses, participantList}) {
  const {t} = useTranslation('responses');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const mergeDialog = useDialog();
  const {consentStatus, transport} = participant;
  return (
    <>
      <IdentityCard
        participant={participant}
        badges={
          <>
            <AnswerBadge answer={consentStatus} kind={event.kind} />
            {Boolean(transport) && <Badge label={transport} />}
          </>
        }
      />
      {participant.hasOutdatedEventDetails && (
        <Notice
          title={t('participant.outdatedTitle')}
          message={t('participant.outdatedMessage')}
        />
      )}
      {participant.similarDeclinedParticipants.map(other => (
        <Notice
          key={other.id}
          title={t('participant.similarTitle')}
          message={t('participant.similarMessage', {
            name: formatParticipant(other),
            context: event.kind,
          })}
          action={{
            label: t('participant.sameChild'),
            disabled: !isOnline,
            onPress: () => mergeDialog.open(other),
          }}
        />
      ))}
      <ParticipantResponses
        event={event}
        participant={participant}
        responses={responses.filter(({id}) =>
          participant.responseIds.includes(id),
        )}
      />
      {event.rosterCount > 0 && (
        <RosterLinkSection
          eventId={event.id}
          participant={participant}
          unansweredEntries={participantList.unansweredRosterEntries}
        />
      )}
      {participantList.participants.length > 1 && (
        <ListCard>
          <ListRow
            icon={ArrowsPointingInIcon}
            title={t('merge.action')}
            subtitle={t('merge.hint')}
            onPress={() =>
              navigation.navigate('MergeParticipant', {
                eventId: event.id,
                participantId: participant.id,
              })
            }
          />
        </ListCard>
      )}
      <MergeDialog
        eventId={event.id}
        participant={participant}
        dialog={mergeDialog}
      />
    </>
  );
}

export default function ParticipantScreen({route}) {
  const {eventId, participantId} = route.params;
  const {t} = useTranslation('responses');
  const eventQuery = useEvent(eventId);
  const responsesQuery = useResponses(eventId);
  const participantsQuery = useParticipants(eventId);
  const queries = [eventQuery, responsesQuery, participantsQuery];
  const refreshControl = useRefreshControl(queries);
  const participant = participantsQuery.data?.participants.find(
    ({id}) => id === participantId,
  );
  return (
    <Screen
      header={<TopBar title={t('participant.title')} />}
      updatedAt={participantsQuery.dataUpdatedAt}>
      <QueryState queries={queries}>
        {(event, responses, participantList) =>
          participant ? (
            <ScrollContent refreshControl={refreshControl}>
              <RefreshErrorNotice queries={queries} />
              <ParticipantContent
                event={event}
                participant={participant}
                responses={responses}
                participantList={participantList}
              />
            </ScrollContent>
          ) : (
            <MissingState resource="participant" query={participantsQuery} />
          )
        }
      </QueryState>
    </Screen>
  );
}
