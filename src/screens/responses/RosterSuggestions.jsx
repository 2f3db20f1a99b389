import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import useIsOnline from '../../hooks/useIsOnline';
import {createStyles} from '../../theme';
import {formatParticipant} from '../../utils/formatting';
import DismissSuggestionsLink from './DismissSuggestionsLink';
import {formatGuardians} from './names';

/**
 * A button for each roster entry that `participant` may be, and a link for none
 * of them. `rosterLink` is the mutation of `useRosterLink`.
 */
export default function RosterSuggestions({
  eventId,
  participant,
  unansweredEntries,
  rosterLink,
}) {
  const styles = useStyles();
  const {t} = useTranslation('responses');
  const isOnline = useIsOnline();
  const pendingLink = rosterLink.isPending ? rosterLink.variables : null;

  return (
    <View style={styles.container}>
      <View>
        <AppText variant="bodyStrong">{formatParticipant(participant)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('link.prompt', {
            guardians: formatGuardians(participant),
            count: participant.rosterSuggestions.length,
          })}
        </AppText>
      </View>
      {participant.rosterSuggestions.map(entry => (
        <View key={entry.id} style={styles.suggestion}>
          <Button
            variant="secondary"
            icon={CheckIcon}
            label={t('link.confirm', {name: formatParticipant(entry)})}
            isBusy={
              pendingLink?.participantId === participant.id &&
              pendingLink.rosterEntryId === entry.id
            }
            disabled={!isOnline}
            onPress={() =>
              rosterLink.mutate({
                participantId: participant.id,
                rosterEntryId: entry.id,
              })
            }
          />
          {!unansweredEntries.some(({id}) => id === entry.id) && (
            <AppText variant="caption" color="textSecondary" align="center">
              {t('link.alreadyAnswered')}
            </AppText>
          )}
        </View>
      ))}
      <DismissSuggestionsLink
        key={participant.id}
        eventId={eventId}
        participant={participant}
      />
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  container: {gap: 10, paddingTop: 14, paddingBottom: spacing.sm},
  suggestion: {gap: spacing.xs},
}));
