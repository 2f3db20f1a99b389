import {View} from 'react-native';
import {createStyles} from '../theme';
import Chip from './Chip';

/** A single choice among `{value, label}` options that fill the row. */
export default function ChipGroup({label, options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  chip: {flexGrow: 1, minWidth: '28%', paddingHorizontal: spacing.sm},
}));
