import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {createStyles, useTheme} from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';

/** The search pill inside a header; `label` is also its placeholder. */
export default function SearchField({label, value, onChangeText}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <View style={styles.field}>
      <Icon icon={MagnifyingGlassIcon} color="onHeaderSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onHeaderSecondary}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={1.4}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={XMarkIcon}
          color="onHeader"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing, radii, typography}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.onHeader,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
