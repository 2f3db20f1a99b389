import {View} from 'react-native';
import useWindowSizeClass from '../hooks/useWindowSizeClass';
import {createStyles} from '../theme';
import AppText from './AppText';
import Button from './Button';
import IconCircle from './IconCircle';

/** Says why there is no content and what to do; `action` holds Button props. */
export default function EmptyState({icon, tone, title, message, action}) {
  const styles = useStyles();
  const {isShort} = useWindowSizeClass();
  return (
    <View style={[styles.container, isShort && styles.compact]}>
      <IconCircle icon={icon} tone={tone} size={isShort ? 64 : 96} />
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
