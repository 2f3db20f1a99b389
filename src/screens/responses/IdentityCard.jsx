import {View} from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import {createStyles} from '../../theme';
import {formatParticipant} from '../../utils/formatting';
import BadgeRow from './BadgeRow';
import {getInitials} from './names';

/** The name and class of `participant` with its `badges`, above `children`. */
export default function IdentityCard({participant, badges, children}) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.row}>
        <Avatar text={getInitials(participant.participantName)} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {formatParticipant(participant)}
          </AppText>
          <BadgeRow>{badges}</BadgeRow>
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
}));
