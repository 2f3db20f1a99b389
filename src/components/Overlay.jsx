import {useEffect, useEffectEvent, useRef} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import {createStyles} from '../theme';
import {FieldRegistryContext} from './ScrollContent';

/**
 * The modal layer behind Dialog and Sheet. The scrim and Android's Back call
 * `onClose`. `onClosed` follows once the layer is gone: iOS cannot present
 * another modal, a picker or the share sheet before then.
 */
export default function Overlay({
  isOpen,
  label,
  onClose,
  onClosed,
  style,
  children,
}) {
  const styles = useStyles();
  const wasOpen = useRef(isOpen);
  const reportClosed = useEffectEvent(() => onClosed?.());
  const hasDismissEvent = Platform.OS === 'ios';

  useEffect(() => {
    if (wasOpen.current && !isOpen && !hasDismissEvent) {
      reportClosed();
    }
    wasOpen.current = isOpen;
  }, [isOpen, hasDismissEvent]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isOpen}
      onRequestClose={onClose}
      onDismiss={hasDismissEvent ? onClosed : undefined}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, style]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <FieldRegistryContext value={null}>{children}</FieldRegistryContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
}));
