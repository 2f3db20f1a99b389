import {useState} from 'react';
import {TextInput} from 'react-native';
import {createStyles, useTheme} from '../theme';
import Field from './Field';
import InputFrame from './InputFrame';

/** A labelled text input. Other props, `ref` included, go to the TextInput. */
export default function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={isLabelHidden ? null : label}
      hint={hint}
      error={error}
      isFocused={isFocused}>
      <InputFrame icon={icon} isFocused={isFocused} hasError={Boolean(error)}>
        <TextInput
          aria-label={label}
          multiline={multiline}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </InputFrame>
    </Field>
  );
}

const useStyles = createStyles(({colors, spacing, typography}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 120,
    maxHeight: 240,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
