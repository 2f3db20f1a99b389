import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  filterByClass,
  groupByClass,
  hasListContent,
  listResponseIds,
} from '../../documents/participants';
import useExport from '../../hooks/useExport';
import {MAX_SIGNED_FORM_COUNT} from '../../services/documentService';
import {joinParts} from '../../utils/formatting';
import {DOCUMENT_TYPES} from './documentTypes';
import useParts from './useParts';

const INITIAL_VALUES = {
  type: 'signedForms',
  classKeys: [],
  questionIds: [],
  heading: '',
};

/** Returns Notice props when the chosen document cannot be exported. */
function findBlocker({type, participants, formCount, isSplit}, t) {
  if (type === 'signedForms' && formCount > MAX_SIGNED_FORM_COUNT && !isSplit) {
    return {
      title: t('tooMany.title', {limit: MAX_SIGNED_FORM_COUNT}),
      message: t('tooMany.filter', {formCount}),
    };
  }
  if (type !== 'blankForm' && formCount === 0) {
    return {tone: 'neutral', ...t('empty.responses', {returnObjects: true})};
  }
  if (DOCUMENT_TYPES[type].isList && !hasListContent(participants)) {
    return {tone: 'neutral', ...t('empty.list', {returnObjects: true})};
  }
  return null;
}

function selectClasses(allParticipants, event, chosenKeys) {
  const classGroups = groupByClass(allParticipants, event);
  // A class leaves the filter when its last response is voided.
  const classKeys = chosenKeys.filter(key =>
    classGroups.some(group => group.key === key),
  );
  const participants = filterByClass(allParticipants, classKeys);
  return {classGroups, classKeys, participants};
}

/** The organizer's choices on the Export screen, and the export they start. */
export default function useExportForm(event, allParticipants) {
  const {t} = useTranslation('export');
  const navigation = useNavigation();
  const [values, setValues] = useState(INITIAL_VALUES);
  const {type, questionIds} = values;
  const {hasOptions} = DOCUMENT_TYPES[type];
  // Memoized because typing the heading would normalize every row's class.
  const {classGroups, classKeys, participants} = useMemo(
    () => selectClasses(allParticipants, event, values.classKeys),
    [allParticipants, event, values.classKeys],
  );
  const formCount = listResponseIds(participants).length;
  const parts = useParts(participants, event);
  const isSplit = type === 'signedForms' && parts.list.length > 0;
  const partNumber = isSplit ? parts.selectedIndex + 1 : null;

  const job = useExport(event.id, {
    onPdfReady(request) {
      if (request.responseIds) {
        parts.markExported();
      }
      navigation.navigate('PdfPreview', {eventId: event.id, type});
    },
    onError(error) {
      if (type === 'signedForms' && error.code === 'conversion_timeout') {
        parts.splitAfterTimeout();
      }
    },
  });

  /** A change cancels a running export, which would no longer match it. */
  function changeValues(changes) {
    job.cancel();
    if (changes.classKeys) {
      parts.reset();
    }
    setValues({...values, ...changes});
  }

  function selectPart(index) {
    job.cancel();
    parts.select(index);
  }

  function startExport() {
    const heading = values.heading.trim();
    if (isSplit) {
      const partCount = parts.list.length;
      parts.fix();
      job.start({
        type,
        classKeys,
        heading: joinParts([heading, t('parts.name', {partNumber, partCount})]),
        responseIds: parts.list[parts.selectedIndex].responseIds,
      });
    } else {
      job.start(hasOptions ? {type, classKeys, questionIds, heading} : {type});
    }
  }

  return {
    values: {...values, classKeys},
    classGroups,
    participants,
    formCount,
    parts,
    partNumber,
    blocker: findBlocker({type, participants, formCount, isSplit}, t),
    job,
    changeValues,
    selectPart,
    startExport,
  };
}
