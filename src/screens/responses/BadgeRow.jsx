import {Children} from 'react';
import {View} from 'react-native';
import {createStyles} from '../../theme';

/** A wrapping row of badges that takes no space when it has none. */
export default function BadgeRow({children}) {
  const styles = useStyles();
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createStyles(({spacing}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
}));
