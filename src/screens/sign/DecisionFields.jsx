import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChoiceRow from '../../components/ChoiceRow';
import Field from '../../components/Field';
import ListCard from '../../components/ListCard';
import Section from '../../components/Section';
import {createStyles} from '../../theme';
import DecisionChoice from './DecisionChoice';
import {getDecisionKey, getFormErrorMessage} from './messages';
import QuestionField from './QuestionField';

function TransportField({options, value, error, onChange}) {
  const {t} = useTranslation('sign');
  return (
    <Section title={t('transport')}>
      <Field error={error}>
        <View role="radiogroup" aria-label={t('transport')}>
          <ListCard>
            {options.map(option => (
              <ChoiceRow
                key={option}
                title={option}
                isChecked={option === value}
                onPress={() => onChange(option)}
              />
            ))}
          </ListCard>
        </View>
      </Field>
    </Section>
  );
}

/**
 * The decision, then the transport and the questions for those who authorize.
 * `choiceTextName` is "choice" ("I authorize") or "status" ("Authorized").
 */
export default function DecisionFields({
  event,
  prompt,
  choiceTextName,
  values,
  fieldErrors,
  onChange,
}) {
  const styles = useStyles();
  const {t} = useTranslation('sign');
  const getError = path => getFormErrorMessage(fieldErrors, path, t);
  return (
    <>
      <Field error={getError('authorized')}>
        <AppText role="heading" variant="heading" style={styles.prompt}>
          {prompt}
        </AppText>
        <View role="radiogroup" aria-label={prompt} style={styles.choices}>
          {[true, false].map(authorized => (
            <DecisionChoice
              key={String(authorized)}
              authorized={authorized}
              label={t(getDecisionKey(event, {authorized}, choiceTextName))}
              isSelected={values.authorized === authorized}
              onPress={() => onChange('authorized', authorized)}
            />
          ))}
        </View>
      </Field>
      {values.authorized && event.transportOptions.length > 0 && (
        <TransportField
          options={event.transportOptions}
          value={values.transport}
          error={getError('transport')}
          onChange={transport => onChange('transport', transport)}
        />
      )}
      {values.authorized && event.questions.length > 0 && (
        <Section title={t('decision.questions')}>
          <Card style={styles.questions}>
            {event.questions.map(question => (
              <QuestionField
                key={question.id}
                question={question}
                value={values.answers[question.id] ?? ''}
                error={getError(`answers.${question.id}`)}
                onChange={answer => onChange(`answers.${question.id}`, answer)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  prompt: {marginHorizontal: 6, marginTop: spacing.xs, marginBottom: 6},
  choices: {flexDirection: 'row', gap: 10},
  questions: {gap: spacing.lg},
}));
