import {createStyles} from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  muted: 'text',
  header: 'onHeader',
  accent: 'onAccent',
};

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  disabled,
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}>
      <Icon icon={icon} color={color} size={variant === 'accent' ? 26 : 22} />
    </Touchable>
  );
}

const useStyles = createStyles(({colors, radii, touchTarget}) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  muted: {backgroundColor: colors.surfaceMuted},
  header: {backgroundColor: colors.headerControl},
  accent: {backgroundColor: colors.accent, borderRadius: radii.pill},
}));
