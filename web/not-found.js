// Entry of "Event not found". A deleted event has no page from which its
// answers could be cleared, so they are removed from storage here.
import {parseEventCode} from '../src/utils/eventCode';
import {writeStorage} from './form/storage';

const eventCode = parseEventCode(window.location.pathname);
if (eventCode) {
  writeStorage(eventCode, null);
}
