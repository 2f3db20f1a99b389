import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';
import CheckCircleSolidIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import XCircleSolidIcon from 'react-native-heroicons/solid/XCircleIcon';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {createStyles, useTheme} from '../../theme';

const AUTHORIZE = {
  tone: 'success',
  outline: CheckCircleIcon,
  solid: CheckCircleSolidIcon,
};
const DECLINE = {tone: 'danger', outline: XCircleIcon, solid: XCircleSolidIcon};

/** One of the two large choices: to authorize, or to decline. */
export default function DecisionChoice({
  authorized,
  label,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const {tone, outline, solid} = authorized ? AUTHORIZE : DECLINE;
  const {color, backgroundColor} = tones[tone];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.choice,
        isSelected && [
          styles.selected,
          {backgroundColor, borderColor: colors[color]},
        ],
      ]}>
      <Icon
        icon={isSelected ? solid : outline}
        color={isSelected ? color : 'textSecondary'}
        size={34}
      />
      <AppText
        variant="bodyStrong"
        color={isSelected ? color : 'text'}
        align="center"
        maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  choice: {
    flex: 1,
    minHeight: 112,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: 9,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: {padding: 8, borderWidth: 2},
}));
