import useIsOnline from '../../hooks/useIsOnline';
import NamePicker from './NamePicker';
import NameRow from './NameRow';
import useRosterLink from './useRosterLink';

function listUnansweredEntries(participantList) {
  return participantList.unansweredRosterEntries;
}

export default function RosterLinkScreen({navigation, route}) {
  const {eventId, participantId} = route.params;
  const isOnline = useIsOnline();
  const rosterLink = useRosterLink(eventId, () => {
    // The organizer may have gone back while the request was in progress.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  return (
    <NamePicker
      eventId={eventId}
      participantId={participantId}
      textKey="link"
      listRows={listUnansweredEntries}
      renderRow={entry => (
        <NameRow
          name={entry.participantName}
          subtitle={entry.className}
          disabled={!isOnline || rosterLink.isPending}
          onPress={() =>
            rosterLink.mutate({participantId, rosterEntryId: entry.id})
          }
        />
      )}
    />
  );
}
