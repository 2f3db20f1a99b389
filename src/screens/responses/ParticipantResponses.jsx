import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ArrowsPointingOutIcon from 'react-native-heroicons/outline/ArrowsPointingOutIcon';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import TextLink from '../../components/TextLink';
import useDialog from '../../hooks/useDialog';
import useIsOnline from '../../hooks/useIsOnline';
import {useSelectResponse, useSplitResponse} from '../../hooks/useParticipants';
import {createStyles} from '../../theme';
import {formatInstant} from '../../utils/dates';
import {getErrorMessage} from '../../utils/errorMessages';
import {formatParticipant} from '../../utils/formatting';
import {showToast} from '../../utils/toast';
import AnswerBadge from './AnswerBadge';
import BadgeRow from './BadgeRow';
import {getAnswer} from './filterResponses';
import MutationDialog from './MutationDialog';

function ResponseCard({response, participant, kind, children}) {
  const styles = useStyles();
  const {t} = useTranslation('responses');
  const navigation = useNavigation();
  const isSelected =
    response.possibleDuplicate &&
    participant.selectedResponseId === response.id;
  const writtenName = formatParticipant(response);
  const subtitleLines = [
    formatInstant(response.signedAt, t),
    writtenName !== formatParticipant(participant) &&
      t('participant.writtenAs', {name: writtenName}),
  ];
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <View>
        <BadgeRow>
          <AnswerBadge answer={getAnswer(response)} kind={kind} />
          {Boolean(response.transport) && <Badge label={response.transport} />}
          {response.source === 'paper' && <Badge label={t('badges.paper')} />}
          {isSelected && <Badge tone="success" label={t('badges.selected')} />}
        </BadgeRow>
        <ListRow
          title={response.guardianName}
          subtitle={subtitleLines.filter(Boolean).join('\n')}
          onPress={() =>
            navigation.navigate('ResponseDetail', {
              eventId: response.eventId,
              responseId: response.id,
            })
          }
        />
      </View>
      {children}
    </Card>
  );
}

/** The valid responses of `participant`, to select one or split one off. */
export default function ParticipantResponses({event, participant, responses}) {
  const {t} = useTranslation('responses');
  const isOnline = useIsOnline();
  const splitDialog = useDialog();
  const selectResponse = useSelectResponse(event.id, participant.id, {
    onError: error => showToast(getErrorMessage(error, t), 'error'),
  });
  const splitResponse = useSplitResponse(event.id, {
    onSuccess: () => {
      splitDialog.close();
      showToast(t('split.done'));
    },
  });
  const {conflictKind, selectedResponseId} = participant;
  const hasSeveralResponses = responses.length > 1;
  const hasSelection = hasSeveralResponses && selectedResponseId !== null;
  const isSelectable = response =>
    (conflictKind !== null || hasSelection) &&
    response.id !== selectedResponseId;

  return (
    <>
      {conflictKind !== null && (
        <Notice
          title={t('participant.conflictTitle')}
          message={t(`participant.conflicts.${conflictKind}`)}
        />
      )}
      {hasSelection && (
        <Notice
          tone="success"
          isBusy={selectResponse.isPending}
          title={t('participant.selectedTitle')}
          message={t('participant.selectedMessage')}
          action={{
            label: t('participant.undo'),
            disabled: !isOnline || selectResponse.isPending,
            onPress: () => selectResponse.mutate(null),
          }}
        />
      )}
      <Section title={t('participant.responses', {count: responses.length})}>
        {responses.map(response => (
          <ResponseCard
            key={response.id}
            response={response}
            participant={participant}
            kind={event.kind}>
            {isSelectable(response) && (
              <Button
                variant="secondary"
                label={t('participant.select')}
                isBusy={
                  selectResponse.isPending &&
                  selectResponse.variables === response.id
                }
                disabled={!isOnline}
                onPress={() => selectResponse.mutate(response.id)}
              />
            )}
            {hasSeveralResponses && (
              <TextLink
                color="textSecondary"
                align="center"
                label={t('split.action')}
                disabled={!isOnline}
                onPress={() => splitDialog.open(response)}
              />
            )}
          </ResponseCard>
        ))}
      </Section>
      <MutationDialog
        isOpen={splitDialog.isOpen}
        icon={ArrowsPointingOutIcon}
        title={t('split.title')}
        message={t('split.message', {name: splitDialog.target?.guardianName})}
        mutation={splitResponse}
        variables={splitDialog.target?.id}
        actionLabel={t('split.confirm')}
        onClose={splitDialog.close}
      />
    </>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  card: {
    gap: 0,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: {borderColor: colors.success},
}));
