import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../theme';
import AppText from './AppText';
import Button from './Button';
import Columns from './Columns';
import ErrorNotice from './ErrorNotice';
import IconCircle from './IconCircle';
import Overlay from './Overlay';

/**
 * A question with Cancel and one `action`, which holds Button props. `error` is
 * the action's failed request. The dialog stays open while the action is busy.
 */
export default function Dialog({
  isOpen,
  icon,
  tone,
  title,
  message,
  error,
  action,
  cancelLabel,
  onClose,
  onClosed,
  children,
}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const handleClose = () => action.isBusy || onClose();
  return (
    <Overlay
      isOpen={isOpen}
      label={title}
      onClose={handleClose}
      onClosed={onClosed}
      style={styles.overlay}>
      <View style={[styles.dialog, {marginVertical: insets.top + 8}]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {icon && <IconCircle icon={icon} tone={tone} size={48} />}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="textSecondary">{message}</AppText>
          )}
          {children}
          <ErrorNotice error={error} />
        </ScrollView>
        <View style={styles.buttons}>
          <Columns minColumnWidth={112}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('cancel')}
              onPress={handleClose}
              style={styles.button}
            />
            <Button {...action} style={styles.button} />
          </Columns>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: 24,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.md, padding: 20, paddingTop: spacing.xl},
  buttons: {padding: 20, paddingTop: 0},
  // Both buttons take the height of the one whose label wraps.
  button: {flexGrow: 1},
}));
