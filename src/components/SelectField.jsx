import {useTranslation} from 'react-i18next';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {View} from 'react-native';
import {createStyles} from '../theme';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import InputFrame from './InputFrame';
import Touchable from './Touchable';

/** A field that opens a picker. With `onClear`, a value can be removed. */
export default function SelectField({
  label,
  value,
  placeholder,
  hint,
  error,
  icon,
  onPress,
  onClear,
}) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame hasError={Boolean(error)}>
        <Touchable
          aria-label={value ? `${label}: ${value}` : label}
          onPress={() => onPress()}
          style={styles.button}>
          {icon && <Icon icon={icon} />}
          <AppText
            color={value ? 'text' : 'textSecondary'}
            style={styles.value}>
            {value || placeholder}
          </AppText>
        </Touchable>
        {Boolean(value) && onClear && (
          <View style={styles.clear}>
            <IconButton
              icon={XMarkIcon}
              color="textSecondary"
              label={t('clearField', {label})}
              onPress={onClear}
            />
          </View>
        )}
      </InputFrame>
    </Field>
  );
}

const useStyles = createStyles(({spacing}) => ({
  button: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
  },
  value: {flex: 1},
  clear: {marginHorizontal: -spacing.md},
}));
