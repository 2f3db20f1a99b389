import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import ListBulletIcon from 'react-native-heroicons/outline/ListBulletIcon';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import TextLink from '../../components/TextLink';
import useIsOnline from '../../hooks/useIsOnline';
import RosterSuggestions from './RosterSuggestions';
import useRosterLink from './useRosterLink';

/** The roster entry of `participant` with Unlink, or the ways to choose one. */
export default function RosterLinkSection({
  eventId,
  participant,
  unansweredEntries,
}) {
  const {t} = useTranslation('responses');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const rosterLink = useRosterLink(eventId);
  const participantId = participant.id;

  const unlinkButton = (
    <TextLink
      label={t('link.unlink')}
      disabled={!isOnline || rosterLink.isPending}
      onPress={() => rosterLink.mutate({participantId, rosterEntryId: null})}
    />
  );

  return (
    <Section title={t('roster.title')}>
      <ListCard>
        {participant.rosterSuggestions.length > 0 && (
          <RosterSuggestions
            eventId={eventId}
            participant={participant}
            unansweredEntries={unansweredEntries}
            rosterLink={rosterLink}
          />
        )}
        {participant.rosterEntryId ? (
          <ListRow
            icon={CheckCircleIcon}
            title={t('link.linked')}
            trailing={unlinkButton}
          />
        ) : (
          <ListRow
            icon={ListBulletIcon}
            title={t('link.choose')}
            subtitle={t('link.unlinked')}
            onPress={() =>
              navigation.navigate('RosterLink', {eventId, participantId})
            }
          />
        )}
      </ListCard>
    </Section>
  );
}
