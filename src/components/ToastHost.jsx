import {View} from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import ExclamationCircleIcon from 'react-native-heroicons/outline/ExclamationCircleIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {createStyles} from '../theme';
import AppText from './AppText';
import Icon from './Icon';

// Clears the floating tab bar and a screen's footer.
const BOTTOM_OFFSET = 92;

function ToastBody({icon, message}) {
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <View style={styles.toast}>
      <Icon icon={icon} color="onPrimary" />
      <AppText variant="label" color="onPrimary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const toastConfig = {
  success: ({text1}) => <ToastBody icon={CheckCircleIcon} message={text1} />,
  error: ({text1}) => (
    <ToastBody icon={ExclamationCircleIcon} message={text1} />
  ),
};

/** Draws the messages of `showToast`. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles(({colors, spacing, radii, shadows}) => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  message: {flexShrink: 1},
}));
