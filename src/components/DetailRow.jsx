import {View} from 'react-native';
import {createStyles} from '../theme';
import AppText from './AppText';

/** A label with its value at the right, or beneath when the two do not fit. */
export default function DetailRow({label, value}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="label" style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  text: {flexShrink: 1},
}));
