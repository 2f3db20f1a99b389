import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useIsKeyboardVisible from '../hooks/useIsKeyboardVisible';
import {createStyles, useTheme} from '../theme';
import OfflineBanner from './OfflineBanner';

/**
 * The frame of every screen: `header`, the offline banner, the content and a
 * fixed `footer` that stays above the keyboard. `updatedAt` is the fetch time of
 * the data shown, for the banner.
 */
export default function Screen({header, footer, updatedAt, children}) {
  const styles = useStyles();
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <OfflineBanner updatedAt={updatedAt} />
      <View style={styles.content}>{children}</View>
      {Boolean(footer) && (
        <View
          style={[styles.footer, {paddingBottom: bottomInset + spacing.md}]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
  footer: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
