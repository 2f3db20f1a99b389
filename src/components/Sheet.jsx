import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, useTheme} from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';

/** A titled panel at the bottom of the screen, with scrolling content. */
export default function Sheet({
  isOpen,
  title,
  footer,
  onClose,
  onClosed,
  children,
}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    marginTop: insets.top + spacing.xxl,
    paddingBottom: insets.bottom + spacing.md,
  };
  return (
    <Overlay
      isOpen={isOpen}
      label={title}
      onClose={onClose}
      onClosed={onClosed}
      style={styles.overlay}>
      <View style={[styles.sheet, insetStyle]}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </AppText>
          <IconButton
            variant="muted"
            icon={XMarkIcon}
            label={t('close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  overlay: {alignItems: 'center', justifyContent: 'flex-end'},
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingLeft: 20,
    paddingBottom: spacing.sm,
  },
  title: {flex: 1},
  content: {paddingHorizontal: 20},
  footer: {gap: 10, paddingHorizontal: 20, paddingTop: spacing.md},
}));
