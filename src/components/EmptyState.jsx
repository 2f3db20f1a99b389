import {useWindowDimensions, View} from 'react-native';
import {createStyles} from '../theme';
import AppText from './AppText';
import Button from './Button';
import IconCircle from './IconCircle';

const MIN_HEIGHT_FOR_FULL_SIZE = 700;

/** Says why there is no content and what to do; `action` holds Button props. */
export default function EmptyState({icon, tone, title, message, action}) {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_SIZE;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 64 : 96} />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: 56,
    paddingBottom: spacing.xl,
  },
  compact: {paddingTop: spacing.lg},
  title: {marginTop: spacing.md},
  button: {marginTop: spacing.md, paddingHorizontal: spacing.xl},
}));
