import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/DocumentDuplicateIcon';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import MenuSheet from '../../components/MenuSheet';
import {useEvents} from '../../hooks/useEvents';
import useIsOnline from '../../hooks/useIsOnline';
import {formatDate} from '../../utils/dates';
import {joinParts} from '../../utils/formatting';

function describeRoster({rosterCount, date}, t) {
  const nameCount = t('roster.nameCount', {count: rosterCount});
  return joinParts([nameCount, date && formatDate(date, 'medium', t)]);
}

/**
 * Offers the organizer's other events that have a roster. `onChoose` gets the
 * event's id after the sheet has closed.
 */
export default function OtherEventPicker({eventId, onChoose}) {
  const {t} = useTranslation('responses');
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const {data: events = []} = useEvents();
  const sourceEvents = events.filter(
    event => event.id !== eventId && event.rosterCount > 0,
  );
  if (sourceEvents.length === 0) {
    return null;
  }
  return (
    <>
      <ListCard>
        <ListRow
          icon={DocumentDuplicateIcon}
          title={t('import.fromEvent')}
          disabled={!isOnline}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <MenuSheet
        isOpen={isOpen}
        title={t('import.fromEvent')}
        items={sourceEvents.map(event => ({
          label: event.title || t('untitledEvent'),
          subtitle: describeRoster(event, t),
          onPress: () => onChoose(event.id),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
