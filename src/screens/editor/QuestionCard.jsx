import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ArrowDownIcon from 'react-native-heroicons/outline/ArrowDownIcon';
import ArrowUpIcon from 'react-native-heroicons/outline/ArrowUpIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import IconButton from '../../components/IconButton';
import SwitchRow from '../../components/SwitchRow';
import TextField from '../../components/TextField';
import {createStyles} from '../../theme';
import {LIST_RULES} from './labelList';
import LabelListField from './LabelListField';

const QUESTION_TYPES = ['text', 'yesno', 'choice'];

/** Edits the question at `index`; `onMove` receives its next index. */
export default function QuestionCard({
  form,
  index,
  autoFocus,
  onMove,
  onRemove,
}) {
  const styles = useStyles();
  const {t} = useTranslation('editor');
  const {questions} = form.values;
  const {type, required} = questions[index];
  const path = `questions.${index}`;
  const number = index + 1;
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t('questions.title', {number})}
        </AppText>
        <IconButton
          icon={ArrowUpIcon}
          label={t('questions.moveUp', {number})}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDownIcon}
          label={t('questions.moveDown', {number})}
          disabled={number === questions.length}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={TrashIcon}
          color="danger"
          label={t('questions.remove', {number})}
          onPress={onRemove}
        />
      </View>
      <TextField
        isLabelHidden
        multiline
        label={t('questions.title', {number})}
        placeholder={t(`questions.placeholders.${type}`)}
        autoFocus={autoFocus}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        style={styles.labelInput}
        {...form.getTextProps(`${path}.label`)}
      />
      <ChipGroup
        label={t('questions.type')}
        options={QUESTION_TYPES.map(value => ({
          value,
          label: t(`questions.types.${value}`),
        }))}
        {...form.getProps(`${path}.type`)}
      />
      {type === 'choice' && (
        <LabelListField
          label={t('questions.options')}
          placeholder={t('questions.placeholders.options')}
          rule={LIST_RULES.options}
          {...form.getProps(`${path}.options`)}
        />
      )}
      <View style={styles.requiredRow}>
        <SwitchRow
          title={t('questions.required')}
          value={required}
          onChange={value => form.setValue(`${path}.required`, value)}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {paddingTop: spacing.sm, paddingBottom: spacing.xs},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -10,
    marginBottom: -spacing.sm,
  },
  title: {flex: 1},
  labelInput: {minHeight: 48},
  requiredRow: {marginTop: -spacing.sm},
}));
