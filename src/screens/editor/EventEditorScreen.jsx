import {useTranslation} from 'react-i18next';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import {useEvent} from '../../hooks/useEvents';
import EventForm from './EventForm';

/** Route params: `{eventId?, focusField?: 'deadline', isDuplicate?, publishNow?}`. */
export default function EventEditorScreen({route}) {
  const {eventId, ...options} = route.params ?? {};
  const {t} = useTranslation('editor');
  const eventQuery = useEvent(eventId);
  const existingTitle = options.isDuplicate ? 'titles.copy' : 'titles.edit';
  const header = <TopBar title={t(eventId ? existingTitle : 'titles.new')} />;

  if (eventId && !eventQuery.data) {
    return (
      <Screen header={header}>
        <QueryState queries={[eventQuery]}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <EventForm
      key={eventId}
      event={eventQuery.data}
      header={header}
      {...options}
    />
  );
}
