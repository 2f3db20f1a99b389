import {View} from 'react-native';
import {createStyles} from '../theme';
import Card from './Card';
import InviteImage from './InviteImage';

/** A card topped by an invitation, if any. Other props go to InviteImage. */
export default function InvitationCard({
  hasInvitation,
  children,
  ...imageProps
}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {hasInvitation && (
        <InviteImage {...imageProps} style={styles.invitation} />
      )}
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const useStyles = createStyles(({spacing, radii}) => ({
  card: {gap: 0, padding: 0},
  invitation: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  body: {gap: spacing.md, padding: spacing.lg},
}));
