import {createStyles} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A pill. `role` is "radio" or "checkbox" for a choice, "button" otherwise. */
export default function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  trailingIcon,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}>
      <AppText
        variant="label"
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

const useStyles = createStyles(({colors, spacing, touchTarget}) => ({
  chip: {
    minHeight: touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: touchTarget / 2,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
