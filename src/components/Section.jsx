import {View} from 'react-native';
import {createStyles} from '../theme';
import AppText from './AppText';

/** A titled group on a screen; `action` sits at the right of the title. */
export default function Section({title, action, children}) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  section: {gap: spacing.sm, marginTop: spacing.xs},
  titleRow: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6},
  title: {flex: 1},
}));
