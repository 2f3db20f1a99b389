import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Touchable from '../../components/Touchable';
import useMinuteTick from '../../hooks/useMinuteTick';
import useWindowSizeClass from '../../hooks/useWindowSizeClass';
import {createStyles} from '../../theme';
import {formatRelativeInstant} from '../../utils/dates';
import {formatParticipant, joinParts} from '../../utils/formatting';
import AnswerBadge from './AnswerBadge';
import BadgeRow from './BadgeRow';
import {getAnswer} from './filterResponses';
import {getInitials} from './names';

function SignedTime({signedAt}) {
  const styles = useStyles();
  const {t} = useTranslation();
  useMinuteTick();
  return (
    <AppText variant="caption" color="textSecondary" style={styles.time}>
      {formatRelativeInstant(signedAt, t)}
    </AppText>
  );
}

function ResponseRow({response, kind, isSelected, isOutdated, onOpen}) {
  const styles = useStyles();
  const {t} = useTranslation('responses');
  const {isNarrow} = useWindowSizeClass();
  const answer = getAnswer(response);
  const answerBadge = <AnswerBadge answer={answer} kind={kind} />;
  const signedTime = <SignedTime signedAt={response.signedAt} />;

  return (
    <Touchable onPress={() => onOpen(response)} style={styles.row}>
      <Avatar text={getInitials(response.participantName)} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText
            variant="bodyStrong"
            style={[styles.lineText, answer === 'void' && styles.void]}>
            {formatParticipant(response)}
          </AppText>
          {!isNarrow && answerBadge}
        </View>
        <View style={styles.line}>
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.lineText}>
            {joinParts([response.guardianName, response.transport])}
          </AppText>
          {!isNarrow && signedTime}
        </View>
        {isNarrow && (
          <BadgeRow>
            {answerBadge}
            {signedTime}
          </BadgeRow>
        )}
        <BadgeRow>
          {response.possibleDuplicate && (
            <Badge tone="warning" label={t('badges.duplicate')} />
          )}
          {isSelected && <Badge tone="success" label={t('badges.selected')} />}
          {isOutdated && <Badge tone="warning" label={t('badges.outdated')} />}
          {response.source === 'paper' && <Badge label={t('badges.paper')} />}
        </BadgeRow>
      </View>
    </Touchable>
  );
}

export default memo(ResponseRow);

const useStyles = createStyles(({spacing, typography}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingVertical: 14,
  },
  text: {flex: 1, gap: 2},
  lineText: {flex: 1},
  time: {lineHeight: typography.secondary.lineHeight},
  void: {textDecorationLine: 'line-through'},
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
}));
