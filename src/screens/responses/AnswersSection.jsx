import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import ListCard from '../../components/ListCard';
import Section from '../../components/Section';
import {createStyles} from '../../theme';
import {formatAnswer} from '../../utils/formatting';

function listAnswers(response, terms, t) {
  const transportRows = response.transport
    ? [
        {
          id: 'transport',
          label: t('filters.transport'),
          text: response.transport,
        },
      ]
    : [];
  const questionRows = terms.questions.map(question => ({
    id: question.id,
    label: question.label,
    text: formatAnswer(question, response.answers[question.id], t),
  }));
  // A guardian who declines is not asked the questions.
  return [...transportRows, ...questionRows].filter(
    row => row.text || response.authorized,
  );
}

/** The transport and the answers of `response` to the questions of `terms`. */
export default function AnswersSection({response, terms}) {
  const styles = useStyles();
  const {t} = useTranslation('responses');
  const rows = listAnswers(response, terms, t);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('detail.answers')}>
      <ListCard>
        {rows.map(({id, label, text}) => (
          <View key={id} accessible style={styles.row}>
            <AppText variant="secondary" color="textSecondary">
              {label}
            </AppText>
            {text ? (
              <AppText variant="bodyStrong">{text}</AppText>
            ) : (
              <AppText color="textSecondary">{t('detail.blank')}</AppText>
            )}
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {gap: 2, paddingVertical: spacing.md},
}));
