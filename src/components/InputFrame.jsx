import {View} from 'react-native';
import {createStyles} from '../theme';
import Icon from './Icon';

/** The outlined box around an input, with its focus and error states. */
export default function InputFrame({icon, isFocused, hasError, children}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        (isFocused || hasError) && styles.emphasized,
        hasError && styles.invalid,
      ]}>
      {icon && <Icon icon={icon} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  emphasized: {
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  invalid: {borderColor: colors.danger},
}));
