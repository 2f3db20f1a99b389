import {View} from 'react-native';
import {createStyles} from '../theme';
import AppText from './AppText';
import BrandMark from './BrandMark';
import Header from './Header';

/** The header of a tab. `children` go beneath the title row. */
export default function TabHeader({title, subtitle, action, children}) {
  const styles = useStyles();
  return (
    <Header style={styles.header}>
      <View style={styles.row}>
        <BrandMark size={34} />
        <AppText
          role="heading"
          variant="display"
          color="onHeader"
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {Boolean(subtitle) && (
        <AppText color="onHeaderSecondary" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
      )}
      {children}
    </Header>
  );
}

const useStyles = createStyles(({spacing, touchTarget}) => ({
  header: {paddingHorizontal: 18, paddingBottom: 20},
  row: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: {flex: 1},
}));
