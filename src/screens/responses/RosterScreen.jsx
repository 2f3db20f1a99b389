import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListBulletIcon from 'react-native-heroicons/outline/ListBulletIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import MenuButton from '../../components/MenuButton';
import QueryState from '../../components/QueryState';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import TopBar from '../../components/TopBar';
import {groupByClass} from '../../documents/participants';
import useDialog from '../../hooks/useDialog';
import {useEvent} from '../../hooks/useEvents';
import useIsOnline from '../../hooks/useIsOnline';
import useRefreshControl from '../../hooks/useRefreshControl';
import {useRemoveFromRoster, useRoster} from '../../hooks/useRoster';
import CardList from './CardList';
import MutationDialog from './MutationDialog';
import NameRow from './NameRow';
import NoMatchState from './NoMatchState';
import useNameSearch from './useNameSearch';
import {formatGroupHeading} from './waitingRows';

const NO_ROWS = [];

/** Confirms removing the `target` entry of `dialog`, or all when it has none. */
function RemovalDialog({eventId, dialog}) {
  const {t} = useTranslation('responses');
  const removeFromRoster = useRemoveFromRoster(eventId, {
    onSuccess: dialog.close,
  });
  const {target} = dialog;
  const textKey = target ? 'roster.removeName' : 'roster.removeAll';
  return (
    <MutationDialog
      isOpen={dialog.isOpen}
      icon={TrashIcon}
      tone="danger"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, {name: target?.participantName})}
      mutation={removeFromRoster}
      variables={target}
      actionLabel={t('roster.remove')}
      onClose={dialog.close}
    />
  );
}

export default function RosterScreen({navigation, route}) {
  const {eventId} = route.params;
  const {t} = useTranslation('responses');
  const isOnline = useIsOnline();
  const eventQuery = useEvent(eventId);
  const rosterQuery = useRoster(eventId);
  const queries = [eventQuery, rosterQuery];
  const refreshControl = useRefreshControl(queries);
  const removalDialog = useDialog();
  const [query, setQuery] = useState('');
  const entries = rosterQuery.data ?? NO_ROWS;
  const classes = eventQuery.data?.classes ?? NO_ROWS;
  const hasEntries = entries.length > 0;
  const visibleEntries = useNameSearch(entries, query);
  const items = useMemo(
    () =>
      groupByClass(visibleEntries, {classes}).flatMap(group => [
        {
          id: `heading-${group.label}`,
          heading: formatGroupHeading(
            group,
            t(classes.length > 0 ? 'noClass' : 'roster.names'),
          ),
        },
        ...group.participants,
      ]),
    [visibleEntries, classes, t],
  );

  const addAction = {
    label: t(hasEntries ? 'roster.addNames' : 'roster.add'),
    icon: PlusIcon,
    onPress: () => navigation.navigate('RosterImport', {eventId}),
  };

  const removeAllItem = {
    label: t('roster.removeAll.action'),
    icon: TrashIcon,
    isDestructive: true,
    disabled: !isOnline,
    onPress: () => removalDialog.open(null),
  };

  const header = (
    <TopBar
      title={t('roster.title')}
      action={
        hasEntries && (
          <MenuButton title={t('roster.title')} items={[removeAllItem]} />
        )
      }>
      <SearchField
        label={t('searchNames')}
        value={query}
        onChangeText={setQuery}
      />
    </TopBar>
  );

  const renderRow = entry => (
    <NameRow
      name={entry.participantName}
      trailing={
        <IconButton
          icon={XMarkIcon}
          color="textSecondary"
          label={t('roster.removeName.action', {name: entry.participantName})}
          disabled={!isOnline}
          onPress={() => removalDialog.open(entry)}
        />
      }
    />
  );

  const listHeader = (
    <>
      <RefreshErrorNotice queries={queries} />
      {hasEntries && (
        <AppText variant="secondary" color="textSecondary">
          {t('roster.summary', {count: entries.length})}
        </AppText>
      )}
    </>
  );

  const emptyState = hasEntries ? (
    <NoMatchState onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon={ListBulletIcon}
      title={t('roster.emptyTitle')}
      message={t('roster.emptyMessage')}
      action={addAction}
    />
  );

  return (
    <Screen
      header={header}
      footer={hasEntries && <Button {...addAction} />}
      updatedAt={rosterQuery.dataUpdatedAt}>
      <QueryState queries={queries}>
        {() => (
          <CardList
            items={items}
            renderRow={renderRow}
            query={query}
            header={listHeader}
            emptyState={emptyState}
            refreshControl={refreshControl}
          />
        )}
      </QueryState>
      <RemovalDialog eventId={eventId} dialog={removalDialog} />
    </Screen>
  );
}
