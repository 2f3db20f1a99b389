import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import {createStyles} from '../../theme';
import {addPendingLabels, setPendingText} from './labelList';

/** Edits a label list as chips; `suggestions` are labels added by one tap. */
export default function LabelListField({
  label,
  placeholder,
  rule,
  suggestions = [],
  value,
  error,
  onChange,
}) {
  const styles = useStyles();
  const {t} = useTranslation('editor');
  const {labels, pendingText} = value;
  const keys = labels.map(rule.buildKey);
  const unusedSuggestions = suggestions.filter(
    item =>
      labels.length < rule.maxCount && !keys.includes(rule.buildKey(item)),
  );
  const setLabels = nextLabels => onChange({labels: nextLabels, pendingText});
  const handleAdd = () => onChange(addPendingLabels(value, rule));

  const addButton = pendingText.trim() !== '' && (
    <View style={styles.addButton}>
      <IconButton
        variant="muted"
        icon={PlusIcon}
        label={t('list.add', {label: pendingText})}
        onPress={handleAdd}
      />
    </View>
  );

  return (
    <View style={styles.container}>
      <TextField
        // A single-line input would join the rows pasted from a spreadsheet.
        multiline
        rows={1}
        label={label}
        placeholder={labels.length > 0 ? t('list.addAnother') : placeholder}
        error={error}
        value={pendingText}
        onChangeText={text => onChange(setPendingText(value, text, rule))}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={handleAdd}
        trailing={addButton}
        style={styles.input}
      />
      {labels.length + unusedSuggestions.length > 0 && (
        <View style={styles.chips}>
          {labels.map(item => (
            <Chip
              key={item}
              isSelected
              label={item}
              aria-label={t('list.remove', {label: item})}
              trailingIcon={XMarkIcon}
              onPress={() => setLabels(labels.filter(other => other !== item))}
            />
          ))}
          {unusedSuggestions.map(item => (
            <Chip
              key={item}
              label={item}
              aria-label={t('list.add', {label: item})}
              trailingIcon={PlusIcon}
              onPress={() => setLabels([...labels, item])}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  container: {gap: spacing.sm},
  input: {minHeight: 48},
  addButton: {marginRight: -11},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
}));
