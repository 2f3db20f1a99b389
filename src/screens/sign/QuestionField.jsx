import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import Field from '../../components/Field';
import TextField from '../../components/TextField';
import TextLink from '../../components/TextLink';
import {createStyles} from '../../theme';
import PickerField from './PickerField';

function YesNoField({label, value, error, isClearable, onChange}) {
  const styles = useStyles();
  const {t} = useTranslation('sign');
  const options = ['yes', 'no'].map(answer => ({
    value: answer,
    label: t(answer),
  }));
  return (
    <Field label={label} error={error}>
      <ChipGroup
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
      {isClearable && value !== '' && (
        <TextLink
          variant="secondary"
          color="textSecondary"
          label={t('decision.clearAnswer')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </Field>
  );
}

/** The input for one of the organizer's extra questions. */
export default function QuestionField({question, value, error, onChange}) {
  const styles = useStyles();
  const {t} = useTranslation('sign');
  const label = question.required
    ? question.label
    : t('decision.optional', {label: question.label});
  const fieldProps = {label, value, error};

  switch (question.type) {
    case 'yesno':
      return (
        <YesNoField
          {...fieldProps}
          isClearable={!question.required}
          onChange={onChange}
        />
      );
    case 'choice':
      return (
        <PickerField
          {...fieldProps}
          options={question.options}
          onChange={onChange}
        />
      );
    default:
      return (
        <TextField
          {...fieldProps}
          multiline
          onChangeText={onChange}
          style={styles.answer}
        />
      );
  }
}

const useStyles = createStyles(({spacing}) => ({
  answer: {minHeight: 48},
  clear: {alignSelf: 'flex-start', marginBottom: -spacing.md},
}));
