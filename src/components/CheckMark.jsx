import {View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import {createStyles} from '../theme';
import Icon from './Icon';

/** The indicator of a checkbox, or of a radio button when `isRound`. */
export default function CheckMark({isChecked, isRound = false}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isRound && styles.round,
        isChecked && styles.checked,
      ]}>
      {isChecked && (
        <Icon icon={CheckIcon} color="onPrimary" size={16} strokeWidth={3} />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: 7,
  },
  round: {borderRadius: radii.pill},
  checked: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
