import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {createStyles} from '../../theme';
import {showToast} from '../../utils/toast';
import AnswersSection from './AnswersSection';
import EditorFooter from './EditorFooter';
import EditorNotices from './EditorNotices';
import InvitationSection from './InvitationSection';
import QuestionsSection from './QuestionsSection';
import ScheduleSection from './ScheduleSection';
import TemplatePicker from './TemplatePicker';
import TermsSection from './TermsSection';
import useEventDraft from './useEventDraft';
import useFormFields from './useFormFields';
import useSaveFlow from './useSaveFlow';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Says that going back has not saved the changes, nor lost them. */
function useUnsavedChangesToast(hasChanges) {
  const {t} = useTranslation('editor');
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({data: {action}}) => {
        if (hasChanges && BACK_ACTION_TYPES.includes(action.type)) {
          showToast(t('keptOnDevice'));
        }
      }),
    [navigation, hasChanges, t],
  );
}

/** The editor of `event`, or of a new event when it is undefined. */
export default function EventForm({
  event,
  header,
  focusField,
  isDuplicate,
  publishNow,
}) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const draft = useEventDraft(event);
  const form = useFormFields(draft.formik);
  const saveFlow = useSaveFlow({
    event,
    draft,
    onInvalid: fieldErrors => {
      form.showErrors(fieldErrors);
      scrollRef.current.scrollToFirstError();
    },
  });
  const hasChanges = draft.changedFields.length > 0;
  useUnsavedChangesToast(hasChanges);

  const handleOpened = useEffectEvent(() => {
    // Restored changes were not on the screen where Publish was tapped.
    if (publishNow && !hasChanges) {
      saveFlow.submit({shouldPublish: true});
    } else if (focusField === 'deadline') {
      scrollRef.current.scrollToFirstError();
    }
  });
  useEffect(() => handleOpened(), []);

  return (
    <Screen header={header} footer={<EditorFooter saveFlow={saveFlow} />}>
      <ScrollContent
        ref={scrollRef}
        style={saveFlow.mutation.isPending && styles.locked}>
        <EditorNotices
          event={event}
          draft={draft}
          isDuplicate={isDuplicate}
          onChooseVersion={saveFlow.openVersionDialog}
        />
        {!event && <TemplatePicker formik={draft.formik} />}
        <TermsSection form={form} />
        <ScheduleSection form={form} savedDate={draft.base.values.date} />
        <InvitationSection eventId={draft.eventId} form={form} />
        <AnswersSection form={form} isReopening={focusField === 'deadline'} />
        <QuestionsSection form={form} />
      </ScrollContent>
      {saveFlow.dialogs}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  // Input typed during a save would not be part of it.
  locked: {pointerEvents: 'none'},
}));
