import {Children} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createStyles} from '../theme';

/**
 * Lays its children side by side in equal widths, and stacks them when a column
 * would be narrower than `minColumnWidth`, which grows with the text size.
 */
export default function Columns({children, minColumnWidth = 130}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const flexBasis = minColumnWidth * Math.max(fontScale, 1);
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={[styles.column, {flexBasis}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  column: {flexGrow: 1, flexShrink: 1},
}));
