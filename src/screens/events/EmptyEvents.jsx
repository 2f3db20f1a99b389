import {useTranslation} from 'react-i18next';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import EmptyState from '../../components/EmptyState';
import {hasDrafts} from './filterEvents';

function getEmptyReason({events, filter, isSearching}) {
  if (events.length === 0) {
    return 'account';
  }
  if (isSearching) {
    return 'search';
  }
  return filter === 'upcoming' && hasDrafts(events) ? 'unpublished' : filter;
}

/** Says why none of the account's `events` is listed, and offers the next step. */
export default function EmptyEvents({
  events,
  filter,
  isSearching,
  onCreate,
  onShowDrafts,
}) {
  const {t} = useTranslation('events');
  const reason = getEmptyReason({events, filter, isSearching});
  const createAction = {
    label: t('createEvent'),
    icon: PlusIcon,
    onPress: onCreate,
  };
  const actionByReason = {
    account: createAction,
    upcoming: createAction,
    unpublished: {label: t('showDrafts'), onPress: onShowDrafts},
  };
  return (
    <EmptyState
      icon={reason === 'search' ? MagnifyingGlassIcon : CalendarDaysIcon}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
      action={actionByReason[reason]}
    />
  );
}
