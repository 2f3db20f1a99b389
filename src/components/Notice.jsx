import {ActivityIndicator, View} from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import ExclamationCircleIcon from 'react-native-heroicons/outline/ExclamationCircleIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';
import useAnnouncement from '../hooks/useAnnouncement';
import {createStyles, useTheme} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import TextLink from './TextLink';

const TONE_ICONS = {
  neutral: InformationCircleIcon,
  success: CheckCircleIcon,
  warning: ExclamationTriangleIcon,
  danger: ExclamationCircleIcon,
};

/** A tinted message in the flow of a screen; `action` is `{label, onPress}`. */
export default function Notice({
  tone = 'warning',
  icon = TONE_ICONS[tone],
  isBusy = false,
  title,
  message,
  action,
  children,
}) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const {color, backgroundColor} = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? undefined : 'polite'}
      style={[styles.notice, {backgroundColor}]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} />
      )}
      <View style={styles.content}>
        {Boolean(title) && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="secondary" color={color}>
            {message}
          </AppText>
        )}
        {children}
        {action && <TextLink {...action} color={color} style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({spacing, radii}) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 14,
    borderRadius: radii.button,
  },
  content: {flex: 1, gap: 2},
  action: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
}));
