import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, useTheme} from '../theme';
import HeaderPattern from './HeaderPattern';

/** The navy panel at the top of every screen, clear of the status bar. */
export default function Header({children, patternRowCount = 5, style}) {
  const styles = useStyles();
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: insets.top + spacing.md}, style]}>
      <HeaderPattern rowCount={patternRowCount} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.header,
  },
}));
