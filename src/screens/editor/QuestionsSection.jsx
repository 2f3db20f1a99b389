import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import Section from '../../components/Section';
import useDialog from '../../hooks/useDialog';
import {createQuestion} from './formValues';
import QuestionCard from './QuestionCard';
import {MAX_QUESTION_COUNT} from './validation';

export default function QuestionsSection({form}) {
  const {t} = useTranslation('editor');
  const [addedQuestionId, setAddedQuestionId] = useState(null);
  const removalDialog = useDialog();
  const {questions} = form.values;
  const isFull = questions.length >= MAX_QUESTION_COUNT;
  const setQuestions = value => form.setValue('questions', value);
  const removeQuestion = ({id}) =>
    setQuestions(questions.filter(question => question.id !== id));

  function handleAdd() {
    const question = createQuestion({});
    setAddedQuestionId(question.id);
    setQuestions([...questions, question]);
  }

  function handleMove(index, nextIndex) {
    const reorderedQuestions = [...questions];
    reorderedQuestions[index] = questions[nextIndex];
    reorderedQuestions[nextIndex] = questions[index];
    setQuestions(reorderedQuestions);
  }

  function handleRemove(question) {
    if (question.label.trim() === '') {
      removeQuestion(question);
    } else {
      removalDialog.open(question);
    }
  }

  return (
    <Section title={t('fields.questions')}>
      {questions.map((question, index) => (
        <QuestionCard
          key={question.id}
          form={form}
          index={index}
          autoFocus={question.id === addedQuestionId}
          onMove={nextIndex => handleMove(index, nextIndex)}
          onRemove={() => handleRemove(question)}
        />
      ))}
      <Card>
        {(questions.length === 0 || isFull) && (
          <AppText variant="secondary" color="textSecondary">
            {t(isFull ? 'questions.limit' : 'questions.hint', {
              maxCount: MAX_QUESTION_COUNT,
            })}
          </AppText>
        )}
        <Button
          variant="secondary"
          icon={PlusIcon}
          label={t('questions.add')}
          disabled={isFull}
          onPress={handleAdd}
        />
      </Card>
      <ConfirmDialog
        isOpen={removalDialog.isOpen}
        icon={TrashIcon}
        tone="danger"
        title={t('questions.removeTitle')}
        message={removalDialog.target?.label}
        confirmLabel={t('questions.removeConfirm')}
        confirmVariant="danger"
        onClose={removalDialog.close}
        onConfirmed={() => removeQuestion(removalDialog.target)}
      />
    </Section>
  );
}
