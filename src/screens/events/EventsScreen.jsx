import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import ChipGroup from '../../components/ChipGroup';
import IconButton from '../../components/IconButton';
import QueryState from '../../components/QueryState';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import TabHeader from '../../components/TabHeader';
import useBottomPadding from '../../hooks/useBottomPadding';
import {useEvents} from '../../hooks/useEvents';
import useRefreshControl from '../../hooks/useRefreshControl';
import {createStyles} from '../../theme';
import DeleteEventDialog from './DeleteEventDialog';
import EmptyEvents from './EmptyEvents';
import {EVENT_FILTERS, filterEvents, hasDrafts} from './filterEvents';
import SwipeableEventCard from './SwipeableEventCard';

/** The selected filter, which leaves Drafts when the last one is published or deleted. */
function useEventFilter(events) {
  const [filter, setFilter] = useState('upcoming');
  const hasAnyDraft = hasDrafts(events);
  useEffect(() => {
    if (!hasAnyDraft) {
      setFilter(current => (current === 'drafts' ? 'upcoming' : current));
    }
  }, [hasAnyDraft]);
  return [filter, setFilter];
}

export default function EventsScreen({navigation}) {
  const styles = useStyles();
  const {t} = useTranslation('events');
  const paddingBottom = useBottomPadding();
  const eventsQuery = useEvents();
  const refreshControl = useRefreshControl([eventsQuery]);
  const [filter, setFilter] = useEventFilter(eventsQuery.data ?? []);
  const [query, setQuery] = useState('');
  const [deletion, setDeletion] = useState(null);
  const isSearching = query.trim() !== '';

  const handleCreate = () => navigation.navigate('EventEditor', {});
  const handleOpen = useCallback(
    event => navigation.navigate('EventDetail', {eventId: event.id}),
    [navigation],
  );
  const handleDelete = useCallback(
    event => setDeletion({event, isOpen: true}),
    [],
  );

  const header = (
    <TabHeader
      title={t('tabs.Events')}
      action={
        <IconButton
          variant="accent"
          icon={PlusIcon}
          label={t('newEvent')}
          onPress={handleCreate}
        />
      }>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
    </TabHeader>
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <RefreshErrorNotice queries={[eventsQuery]} />
      {!isSearching && (
        <ChipGroup
          label={t('filter')}
          options={EVENT_FILTERS.map(value => ({
            value,
            label: t(`filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      )}
    </View>
  );

  return (
    <Screen header={header} updatedAt={eventsQuery.dataUpdatedAt}>
      <QueryState queries={[eventsQuery]}>
        {events => (
          <FlashList
            data={filterEvents(events, {filter, query})}
            keyExtractor={event => event.id}
            renderItem={({item}) => (
              // The key keeps a recycled row from inheriting another event's swipe.
              <SwipeableEventCard
                key={item.id}
                event={item}
                onOpen={handleOpen}
                onDelete={handleDelete}
              />
            )}
            ListHeaderComponent={listHeader}
            ListEmptyComponent={
              <EmptyEvents
                events={events}
                filter={filter}
                isSearching={isSearching}
                onShowDrafts={() => setFilter('drafts')}
                onCreate={handleCreate}
              />
            }
            refreshControl={refreshControl}
            maintainVisibleContentPosition={{disabled: true}}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{paddingBottom}}
          />
        )}
      </QueryState>
      {deletion && (
        <DeleteEventDialog
          {...deletion}
          onClose={() => setDeletion({...deletion, isOpen: false})}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  listHeader: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: spacing.sm,
  },
}));
