import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import TextLink from '../../components/TextLink';
import useShareEvent from '../../hooks/useShareEvent';
import {createStyles} from '../../theme';
import {countOutdated} from '../../utils/eventSummary';
import {formatNameWithClass} from '../../utils/formatting';

const COLLAPSED_ITEM_COUNT = 3;

function describeCheck(participant, t) {
  const name = formatNameWithClass(participant);
  if (participant.consentStatus === 'conflict') {
    return {
      message: t(`consent.conflicts.${participant.conflictKind}`, {
        participant: name,
      }),
      actionLabel: t('consent.resolve'),
    };
  }
  return {
    message: t('consent.similar', {
      participant: name,
      other: participant.similarDeclinedParticipants
        .map(formatNameWithClass)
        .join(', '),
    }),
    actionLabel: t('consent.review'),
  };
}

function ChecksNotice({eventId, participants}) {
  const styles = useStyles();
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleParticipants = isExpanded
    ? participants
    : participants.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <Notice
      title={t('consent.title')}
      action={
        visibleParticipants.length < participants.length && {
          label: t('consent.showAll', {total: participants.length}),
          onPress: () => setIsExpanded(true),
        }
      }>
      {visibleParticipants.map(participant => {
        const {message, actionLabel} = describeCheck(participant, t);
        return (
          <View key={participant.id}>
            <AppText variant="secondary" color="warning">
              {message}
            </AppText>
            <TextLink
              color="warning"
              label={actionLabel}
              style={styles.link}
              onPress={() =>
                navigation.navigate('Participant', {
                  eventId,
                  participantId: participant.id,
                })
              }
            />
          </View>
        );
      })}
    </Notice>
  );
}

/** Conflicts, similar names and outdated consents, each with its remedy. */
export default function ConsentNotices({event, participants}) {
  const {t} = useTranslation('events');
  const shareChange = useShareEvent('change');
  const participantsToCheck = participants.filter(
    participant =>
      participant.consentStatus === 'conflict' ||
      participant.similarDeclinedParticipants.length > 0,
  );
  const outdatedCount = countOutdated(participants);
  return (
    <>
      {participantsToCheck.length > 0 && (
        <ChecksNotice eventId={event.id} participants={participantsToCheck} />
      )}
      {outdatedCount > 0 && (
        <Notice
          title={t('consent.outdatedTitle', {count: outdatedCount})}
          message={t('consent.outdatedMessage')}
          action={{
            label: t('consent.shareChange'),
            onPress: () => shareChange.mutate(event),
          }}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  link: {alignSelf: 'flex-start', marginVertical: -spacing.sm},
}));
