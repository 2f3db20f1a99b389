import {Pressable} from 'react-native';
import {createStyles} from '../theme';

/** The base of everything tappable: it has a role and shows when pressed. */
export default function Touchable({
  role = 'button',
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(theme => ({
  pressed: {opacity: theme.pressedOpacity},
  disabled: {opacity: theme.disabledOpacity},
}));
