import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import TextField from '../../components/TextField';
import TopBar from '../../components/TopBar';
import {useEvent} from '../../hooks/useEvents';
import useIsOnline from '../../hooks/useIsOnline';
import {useParticipants} from '../../hooks/useParticipants';
import useRefreshControl from '../../hooks/useRefreshControl';
import {MAX_SIGNED_FORM_COUNT} from '../../services/documentService';
import {selectSavedExports} from '../../store/exportsSlice';
import ConsentNotices from '../events/ConsentNotices';
import DocumentPicker from './DocumentPicker';
import {DOCUMENT_TYPES} from './documentTypes';
import ExportFooter from './ExportFooter';
import {ClassFilter, ColumnPicker} from './ExportOptions';
import PartPicker from './PartPicker';
import SavedExports from './SavedExports';
import useExportForm from './useExportForm';

const MAX_HEADING_LENGTH = 40;

function DocumentOptions({event, form}) {
  const {t} = useTranslation('export');
  const {values, classGroups, formCount, partNumber, changeValues} = form;
  return (
    <>
      {classGroups.length > 1 && (
        <ClassFilter
          classGroups={classGroups}
          classKeys={values.classKeys}
          onChange={classKeys => changeValues({classKeys})}
        />
      )}
      {partNumber !== null && formCount > MAX_SIGNED_FORM_COUNT && (
        <Notice
          title={t('tooMany.title', {limit: MAX_SIGNED_FORM_COUNT})}
          message={t('tooMany.parts', {formCount})}
        />
      )}
      {partNumber !== null && (
        <PartPicker parts={form.parts} onChange={form.selectPart} />
      )}
      <ConsentNotices event={event} participants={form.participants} />
      {DOCUMENT_TYPES[values.type].isList && event.questions.length > 0 && (
        <ColumnPicker
          questions={event.questions}
          questionIds={values.questionIds}
          onChange={questionIds => changeValues({questionIds})}
        />
      )}
      <Section title={t('heading.label')}>
        <TextField
          isLabelHidden
          label={t('heading.label')}
          placeholder={t('heading.placeholder')}
          hint={t('heading.hint')}
          maxLength={MAX_HEADING_LENGTH}
          returnKeyType="done"
          value={values.heading}
          onChangeText={heading => changeValues({heading})}
        />
      </Section>
    </>
  );
}

function ExportForm({event, participants, queries}) {
  const {t} = useTranslation('export');
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(queries);
  const form = useExportForm(event, participants);
  const {type} = form.values;

  const savedExports = (
    <SavedExports eventId={event.id} disabled={form.job.isPending} />
  );
  const footer = (
    <ExportFooter
      job={form.job}
      type={type}
      partNumber={form.partNumber}
      blocker={form.blocker}
      onStart={form.startExport}
    />
  );

  return (
    <Screen
      header={<TopBar title={t('title')} />}
      footer={footer}
      updatedAt={Math.min(...queries.map(query => query.dataUpdatedAt))}>
      <ScrollContent refreshControl={refreshControl}>
        {!form.job.error && <RefreshErrorNotice queries={queries} />}
        {!isOnline && savedExports}
        <DocumentPicker
          value={type}
          formCount={form.formCount}
          onChange={newType => form.changeValues({type: newType})}
        />
        {DOCUMENT_TYPES[type].hasOptions && participants.length > 0 && (
          <DocumentOptions event={event} form={form} />
        )}
        {isOnline && savedExports}
      </ScrollContent>
    </Screen>
  );
}

export default function ExportScreen({route}) {
  const {eventId} = route.params;
  const {t} = useTranslation('export');
  const isOnline = useIsOnline();
  const hasSavedExports = useSelector(
    state => Object.keys(selectSavedExports(state, eventId)).length > 0,
  );
  const queries = [useEvent(eventId), useParticipants(eventId)];
  const [event, participantList] = queries.map(query => query.data);
  if (!event || !participantList) {
    return (
      <Screen header={<TopBar title={t('title')} />}>
        {!isOnline && hasSavedExports ? (
          <ScrollContent>
            <SavedExports eventId={eventId} />
          </ScrollContent>
        ) : (
          <QueryState queries={queries} />
        )}
      </Screen>
    );
  }
  return (
    <ExportForm
      event={event}
      participants={participantList.participants}
      queries={queries}
    />
  );
}
