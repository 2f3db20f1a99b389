import {ActivityIndicator} from 'react-native';
import {createStyles, useTheme} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'primarySoft', foreground: 'text'},
  danger: {background: 'danger', foreground: 'onPrimary'},
};

/** While `isBusy`, the button shows a spinner and ignores presses. */
export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled = false,
  style,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => isBusy || onPress()}
      style={[styles.button, {backgroundColor: colors[background]}, style]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({spacing, radii}) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: {flexShrink: 1, fontWeight: '700'},
}));
