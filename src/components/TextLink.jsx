import {createStyles} from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** An underlined action with a full-size touch target. */
export default function TextLink({
  label,
  onPress,
  variant = 'label',
  color = 'text',
  align,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...touchableProps}>
      <AppText
        variant={variant}
        color={color}
        align={align}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({touchTarget}) => ({
  target: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    justifyContent: 'center',
  },
  label: {textDecorationLine: 'underline'},
}));
