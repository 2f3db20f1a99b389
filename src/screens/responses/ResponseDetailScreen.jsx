import {useTranslation} from 'react-i18next';
import Badge from '../../components/Badge';
import QueryState from '../../components/QueryState';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import TopBar from '../../components/TopBar';
import {useEvent} from '../../hooks/useEvents';
import {useParticipants} from '../../hooks/useParticipants';
import useRefreshControl from '../../hooks/useRefreshControl';
import {useResponses, useTermsVersions} from '../../hooks/useResponses';
import ExportResponseButton from '../export/ExportResponseButton';
import AnswerBadge from './AnswerBadge';
import AnswersSection from './AnswersSection';
import GuardianCard from './GuardianCard';
import IdentityCard from './IdentityCard';
import MissingState from './MissingState';
import ResponseActions from './ResponseActions';
import ResponseNotices from './ResponseNotices';
import SignatureCard from './SignatureCard';
import TermsCard from './TermsCard';

// The screen beneath this one already keeps both lists current.
const SHARED_QUERY_OPTIONS = {refetchOnMount: false};

/** The event itself holds its current version, so that one is readable offline. */
function findSignedTerms(response, event, termsVersions) {
  return response.termsVersion === event.termsVersion
    ? event
    : termsVersions?.find(({version}) => version === response.termsVersion);
}

function ResponseIdentity({response, kind}) {
  const {t} = useTranslation('responses');
  const isVoid = response.status === 'void';
  return (
    <IdentityCard
      participant={response}
      badges={
        <>
          {isVoid && <AnswerBadge answer="void" />}
          <AnswerBadge
            answer={response.authorized ? 'authorized' : 'declined'}
            kind={kind}
            tone={isVoid ? 'neutral' : undefined}
          />
          {response.source === 'paper' && <Badge label={t('badges.paper')} />}
        </>
      }
    />
  );
}

export default function ResponseDetailScreen({navigation, route}) {
  const {eventId, responseId} = route.params;
  const {t} = useTranslation('responses');
  const eventQuery = useEvent(eventId);
  const responsesQuery = useResponses(eventId, SHARED_QUERY_OPTIONS);
  const participantsQuery = useParticipants(eventId, SHARED_QUERY_OPTIONS);
  const termsQuery = useTermsVersions(eventId);
  const queries = [eventQuery, responsesQuery, participantsQuery, termsQuery];
  const refreshControl = useRefreshControl(queries);
  const response = responsesQuery.data?.find(({id}) => id === responseId);
  const canExport = eventQuery.data && response?.status === 'valid';

  const handleOpenParticipant = () =>
    navigation.navigate(
      'Participant',
      {eventId, participantId: response.participantId},
      {pop: true},
    );

  const renderResponse = (event, terms) => (
    <ScrollContent refreshControl={refreshControl}>
      <RefreshErrorNotice queries={queries} />
      <ResponseIdentity response={response} kind={terms.kind} />
      <ResponseNotices
        event={event}
        response={response}
        terms={terms}
        participant={participantsQuery.data?.participants.find(
          ({id}) => id === response.participantId,
        )}
        onOpenParticipant={handleOpenParticipant}
      />
      <Section title={t('detail.guardian')}>
        <GuardianCard response={response} />
      </Section>
      <AnswersSection response={response} terms={terms} />
      <Section title={t('detail.signature')}>
        <SignatureCard response={response} />
      </Section>
      <Section title={t('detail.terms', {context: terms.kind})}>
        <TermsCard terms={terms} />
      </Section>
      <ResponseActions
        response={response}
        onOpenParticipant={handleOpenParticipant}
      />
    </ScrollContent>
  );

  const renderContent = event => {
    if (!response) {
      return <MissingState resource="response" query={responsesQuery} />;
    }
    const terms = findSignedTerms(response, event, termsQuery.data);
    return (
      <QueryState queries={[{...termsQuery, data: terms}]}>
        {() => renderResponse(event, terms)}
      </QueryState>
    );
  };

  return (
    <Screen
      header={<TopBar title={t('detail.title')} />}
      footer={
        canExport && (
          <ExportResponseButton event={eventQuery.data} response={response} />
        )
      }
      updatedAt={responsesQuery.dataUpdatedAt}>
      <QueryState queries={[eventQuery, responsesQuery]}>
        {renderContent}
      </QueryState>
    </Screen>
  );
}
