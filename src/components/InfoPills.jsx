import {View} from 'react-native';
import {createStyles} from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** A wrapping row of `{icon, label}` facts; those without a label are omitted. */
export default function InfoPills({items, numberOfLines}) {
  const styles = useStyles();
  const labelledItems = items.filter(item => item.label);
  if (labelledItems.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {labelledItems.map(({icon, label}, index) => (
        <View key={index} style={styles.pill}>
          <Icon icon={icon} size={15} />
          <AppText
            variant="captionStrong"
            numberOfLines={numberOfLines}
            style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  label: {flexShrink: 1},
}));
