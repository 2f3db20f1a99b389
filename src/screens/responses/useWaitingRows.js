import {useMemo} from 'react';
import {listWaitingRows} from './waitingRows';

/** `listWaitingRows`, and no rows until `event` and `participantList` load. */
export default function useWaitingRows(event, participantList) {
  const hasRoster = event?.rosterCount > 0;
  return useMemo(
    () => (participantList ? listWaitingRows(participantList, hasRoster) : []),
    [participantList, hasRoster],
  );
}
