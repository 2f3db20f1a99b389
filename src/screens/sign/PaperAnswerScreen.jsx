import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import uuid from 'react-native-uuid';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TopBar from '../../components/TopBar';
import {useEvent} from '../../hooks/useEvents';
import useIsOnline from '../../hooks/useIsOnline';
import {useRecordPaperAnswer} from '../../hooks/usePaperAnswer';
import {useParticipants} from '../../hooks/useParticipants';
import {showToast} from '../../utils/toast';
import DecisionFields from './DecisionFields';
import DiscardDialog from './DiscardDialog';
import IdentityFields from './IdentityFields';
import {getSubmitErrorMessage} from './messages';
import {
  buildPaperAnswer,
  createPaperValues,
  validatePaperAnswer,
} from './paperAnswer';

function PaperAnswerForm({event, initialRosterEntry}) {
  const {t} = useTranslation('sign');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const scrollRef = useRef(null);
  const record = useRecordPaperAnswer(event.id);
  // One id for every attempt, so that a retry stores no second response.
  const [id] = useState(() => uuid.v4());
  // The entry leaves the waiting list as soon as an attempt is stored.
  const [rosterEntry] = useState(initialRosterEntry);

  const form = useFormik({
    initialValues: createPaperValues(rosterEntry, event),
    validate: values => validatePaperAnswer(values, event),
    onSubmit: values =>
      record.mutate(buildPaperAnswer({id, event, values, rosterEntry}), {
        onError: error => {
          form.setErrors(error.fieldErrors);
          scrollRef.current.scrollToFirstError();
        },
      }),
  });

  // Runs after the render in which DiscardDialog stops preventing removal.
  useEffect(() => {
    if (record.isSuccess) {
      showToast(t('paper.recorded'));
      navigation.goBack();
    }
  }, [record.isSuccess, navigation, t]);

  const handleSubmit = async () => {
    Keyboard.dismiss();
    await form.submitForm();
    scrollRef.current?.scrollToFirstError();
  };

  const fieldProps = {
    event,
    values: form.values,
    fieldErrors: form.submitCount > 0 ? form.errors : {},
    onChange: form.setFieldValue,
  };
  const footer = (
    <>
      {record.isError && (
        <Notice
          tone="danger"
          message={getSubmitErrorMessage(record.error, t)}
        />
      )}
      <Button
        label={t(record.isError ? 'retry' : 'paper.submit')}
        isBusy={record.isPending}
        disabled={!isOnline}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <Screen header={<TopBar title={t('paper.title')} />} footer={footer}>
      <ScrollContent ref={scrollRef}>
        <Notice
          tone="neutral"
          icon={DocumentTextIcon}
          title={event.title}
          message={t('paper.notice')}
        />
        <IdentityFields isPaper {...fieldProps} />
        <DecisionFields
          prompt={t('paper.prompt')}
          choiceTextName="status"
          {...fieldProps}
        />
      </ScrollContent>
      <DiscardDialog hasInput={form.dirty && !record.isSuccess} />
    </Screen>
  );
}

/** Records an answer that a family handed in on paper. */
export default function PaperAnswerScreen({route}) {
  const {eventId, rosterEntryId} = route.params;
  const {t} = useTranslation('sign');
  const eventQuery = useEvent(eventId);
  const participantsQuery = useParticipants(eventId);
  const queries = [eventQuery, participantsQuery];

  if (queries.some(query => query.data === undefined)) {
    return (
      <Screen header={<TopBar title={t('paper.title')} />}>
        <QueryState queries={queries} />
      </Screen>
    );
  }
  return (
    <PaperAnswerForm
      event={eventQuery.data}
      initialRosterEntry={participantsQuery.data.unansweredRosterEntries.find(
        entry => entry.id === rosterEntryId,
      )}
    />
  );
}
