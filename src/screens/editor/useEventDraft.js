import {useFormik} from 'formik';
import {useEffect, useEffectEvent, useState} from 'react';
import {getTimeZone} from 'react-native-localize';
import uuid from 'react-native-uuid';
import {useDispatch, useStore} from 'react-redux';
import usePlatform from '../../hooks/usePlatform';
import {
  draftRemoved,
  draftStored,
  selectDraft,
} from '../../store/editorDraftsSlice';
import {selectUser} from '../../store/sessionSlice';
import {getEventDraftDirectory} from '../../utils/accountFiles';
import {
  buildEventInput,
  convertEventToValues,
  createBlankValues,
  findChangedFields,
  mergeValues,
} from './formValues';
import {validateEventInput} from './validation';

function createBase(event) {
  return event
    ? {revision: event.revision, values: convertEventToValues(event)}
    : {revision: null, values: createBlankValues(getTimeZone())};
}

function loadDraft(state, event) {
  const userId = selectUser(state).id;
  const storedDraft = selectDraft(state, {userId, eventId: event?.id});
  if (storedDraft) {
    return {...storedDraft, userId, isRestored: true};
  }
  const base = createBase(event);
  const eventId = event?.id ?? uuid.v4();
  return {eventId, base, values: base.values, userId, isRestored: false};
}

/**
 * The editor's values, kept on the device as they are typed, and the server
 * revision that they are based on. `event` is undefined for a new event.
 */
export default function useEventDraft(event) {
  const store = useStore();
  const dispatch = useDispatch();
  const {files} = usePlatform();
  const [initialDraft] = useState(() => loadDraft(store.getState(), event));
  const [eventId, setEventId] = useState(initialDraft.eventId);
  const [base, setBase] = useState(initialDraft.base);
  const [isRestored, setIsRestored] = useState(initialDraft.isRestored);
  const [reportedEvent, setReportedEvent] = useState(null);
  const formik = useFormik({
    initialValues: initialDraft.values,
    validateOnMount: true,
    validate: nextValues =>
      validateEventInput(buildEventInput(nextValues), {isPublished: true}),
  });
  const {userId} = initialDraft;
  const {values} = formik;
  const changedFields = findChangedFields(base.values, values);
  const hasChanges = changedFields.length > 0;

  const [newerEvent] = [event, reportedEvent]
    .filter(candidate => candidate?.revision > (base.revision ?? 0))
    .sort((first, second) => second.revision - first.revision);
  const newerValues = newerEvent && convertEventToValues(newerEvent);
  const hasConflict =
    Boolean(newerEvent) &&
    hasChanges &&
    findChangedFields(newerValues, values).length > 0;

  function resetToBase(nextBase) {
    setBase(nextBase);
    setIsRestored(false);
    formik.resetForm({values: nextBase.values});
    // The effect below does not run when a save outlasts the screen.
    dispatch(draftRemoved({userId, eventId}));
    files.removeDirectory(getEventDraftDirectory(userId, eventId));
  }

  const resetToEvent = storedEvent => resetToBase(createBase(storedEvent));

  function discardChanges() {
    resetToBase(newerEvent ? createBase(newerEvent) : base);
    // A request that timed out may have created an event with the previous id.
    if (!newerEvent && base.revision === null) {
      setEventId(uuid.v4());
    }
  }

  function mergeNewerEvent() {
    setBase(createBase(newerEvent));
    formik.setValues(
      mergeValues({baseValues: base.values, values, newerValues}),
    );
  }

  useEffect(() => {
    dispatch(
      hasChanges
        ? draftStored({userId, draft: {eventId, base, values}})
        : draftRemoved({userId, eventId}),
    );
  }, [dispatch, userId, eventId, base, values, hasChanges]);

  const adoptEvent = useEffectEvent(resetToEvent);
  useEffect(() => {
    if (newerEvent && !hasConflict) {
      adoptEvent(newerEvent);
    }
  }, [newerEvent, hasConflict]);

  return {
    formik,
    eventId,
    base,
    changedFields,
    isRestored: isRestored && hasChanges,
    /** The fields changed by a newer revision that the input lacks, or null. */
    newerFields: hasConflict
      ? findChangedFields(base.values, newerValues)
      : null,
    reportNewerEvent: setReportedEvent,
    mergeNewerEvent,
    resetToEvent,
    discardChanges,
  };
}
