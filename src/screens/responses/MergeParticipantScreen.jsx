import useDialog from '../../hooks/useDialog';
import useIsOnline from '../../hooks/useIsOnline';
import {formatParticipant} from '../../utils/formatting';
import MergeDialog from './MergeDialog';
import NamePicker from './NamePicker';
import NameRow from './NameRow';
import {formatGuardians} from './names';

function listOtherParticipants({participants}, participantId) {
  return participants.filter(({id}) => id !== participantId);
}

export default function MergeParticipantScreen({navigation, route}) {
  const {eventId, participantId} = route.params;
  const isOnline = useIsOnline();
  const mergeDialog = useDialog();
  return (
    <NamePicker
      eventId={eventId}
      participantId={participantId}
      textKey="merge"
      listRows={listOtherParticipants}
      renderRow={other => (
        <NameRow
          name={other.participantName}
          title={formatParticipant(other)}
          subtitle={formatGuardians(other)}
          disabled={!isOnline}
          onPress={() => mergeDialog.open(other)}
        />
      )}
      renderDialog={participant => (
        <MergeDialog
          eventId={eventId}
          participant={participant}
          dialog={mergeDialog}
          onMerged={navigation.goBack}
        />
      )}
    />
  );
}
