import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import {groupByClass} from '../../documents/participants';
import {useEvent} from '../../hooks/useEvents';
import useIsOnline from '../../hooks/useIsOnline';
import {useRoster} from '../../hooks/useRoster';
import {countNewEntries, MAX_ROSTER_SIZE, resolveClass} from './rosterChanges';
import RosterPreviewList from './RosterPreviewList';

const MODES = ['add', 'replace'];
const NO_ROWS = [];

/**
 * Shows what was understood of a list and saves it. `importRoster` is the
 * mutation of `useImportRoster`.
 */
export default function RosterPreviewStep({eventId, preview, importRoster}) {
  const {t} = useTranslation('responses');
  const isOnline = useIsOnline();
  const eventQuery = useEvent(eventId);
  const rosterQuery = useRoster(eventId);
  const [mode, setMode] = useState('add');
  const [chosenClasses, setChosenClasses] = useState(() => new Map());
  const classes = eventQuery.data?.classes ?? NO_ROWS;
  const storedEntries = rosterQuery.data ?? NO_ROWS;
  const keptEntries = mode === 'add' ? storedEntries : NO_ROWS;

  const groups = useMemo(
    () =>
      groupByClass(preview.entries, {classes}).map(({label, participants}) => ({
        pastedClass: label,
        label: resolveClass(label, chosenClasses, classes),
        participants,
      })),
    [preview, classes, chosenClasses],
  );
  const entries = useMemo(
    () =>
      groups.flatMap(({label, participants}) =>
        participants.map(({participantName}) => ({
          participantName,
          className: label,
        })),
      ),
    [groups],
  );
  // An estimate from the cache. The server decides which entries are new.
  const newEntryCount = useMemo(
    () => countNewEntries(keptEntries, entries),
    [keptEntries, entries],
  );
  const isTooLong = keptEntries.length + newEntryCount > MAX_ROSTER_SIZE;
  const hasStoredEntries = storedEntries.length > 0;
  const skippedCount = preview.skippedLines.length;

  const summary = (
    <Card>
      <AppText role="heading" variant="heading">
        {t('import.understood', {count: preview.entries.length})}
      </AppText>
      {skippedCount > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('import.skippedSummary', {count: skippedCount})}
        </AppText>
      )}
      {hasStoredEntries && (
        <>
          <ChipGroup
            label={t('import.mode')}
            options={MODES.map(value => ({
              value,
              label: t(`import.modes.${value}`),
            }))}
            value={mode}
            onChange={setMode}
          />
          <AppText variant="secondary" color="textSecondary">
            {mode === 'add'
              ? t('import.addEffect', {count: newEntryCount})
              : t('import.replaceEffect', {count: storedEntries.length})}
          </AppText>
        </>
      )}
    </Card>
  );

  const footer = rosterQuery.data && (
    <>
      {isTooLong ? (
        <Notice tone="danger" message={t('import.tooMany')} />
      ) : (
        <ErrorNotice error={importRoster.error} />
      )}
      <Button
        label={t('import.save')}
        isBusy={importRoster.isPending}
        disabled={!isOnline || isTooLong}
        onPress={() => importRoster.mutate({entries, mode})}
      />
    </>
  );

  return (
    <Screen
      header={<TopBar title={t('import.previewTitle')} />}
      footer={footer}>
      <QueryState queries={[eventQuery, rosterQuery]}>
        {() => (
          <RosterPreviewList
            groups={groups}
            skippedLines={preview.skippedLines}
            eventClasses={classes}
            header={summary}
            onChooseClass={(pastedClass, className) =>
              setChosenClasses(
                new Map(chosenClasses).set(pastedClass, className),
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
