import {View} from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {createStyles} from '../../theme';

/** Underlined tabs for `{value, label}` options. */
export default function ListTabs({options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.row}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}>
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.4}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  row: {flexDirection: 'row', marginHorizontal: spacing.lg},
  tab: {
    flex: 1,
    minHeight: 48,
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selected: {borderBottomColor: colors.primary},
}));
