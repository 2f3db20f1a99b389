import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform} from 'react-native';
import Field from '../../components/Field';
import InputFrame from '../../components/InputFrame';
import {createStyles, useTheme} from '../../theme';

/**
 * A choice among the strings `options`, in the system's list. `value` is empty
 * until one is chosen. iOS has its own file.
 */
export default function PickerField({label, value, options, error, onChange}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation('sign');
  const [isFocused, setIsFocused] = useState(false);
  const isChosen = options.includes(value);
  return (
    <Field label={label} error={error}>
      <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={isChosen ? value : ''}
          {...Platform.select({android: {numberOfLines: 3}})}
          dropdownIconColor={colors.text}
          onValueChange={option => onChange(option)}
          onFocus={() => {
            setIsFocused(true);
            Keyboard.dismiss();
          }}
          onBlur={() => setIsFocused(false)}
          style={[styles.picker, !isChosen && styles.placeholder]}>
          <Picker.Item label={t('choose')} value="" />
          {options.map(option => (
            <Picker.Item key={option} label={option} value={option} />
          ))}
        </Picker>
      </InputFrame>
    </Field>
  );
}

const useStyles = createStyles(({colors, spacing, typography}) => ({
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    // Android's spinner pads its own text and arrow.
    marginHorizontal: Platform.select({android: -spacing.sm, default: 0}),
    borderWidth: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    backgroundColor: colors.surface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  placeholder: {color: colors.textSecondary},
}));
