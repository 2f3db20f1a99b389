import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {usePublicEvent} from '../../hooks/usePublicEvent';
import {selectDraft} from '../../store/guardianSlice';
import {hasUnreviewedChanges} from '../../utils/eventChanges';

function replaceFormWithReceipt(navigation, params) {
  const {routes} = navigation.getState();
  const eventIndex = routes.map(({name}) => name).lastIndexOf('PublicEvent');
  navigation.reset({
    routes: [...routes.slice(0, eventIndex + 1), {name: 'Receipt', params}],
  });
}

/**
 * Renders a step of the form with the `draft` and `event` of the route's
 * `{code, draftId}`. It leaves for the receipt once the draft is accepted, and
 * for the event when that is closed, deleted or changed since it was read.
 */
export default function DraftGuard({component: Step}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {code, draftId} = useRoute().params;
  const {data: event, error} = usePublicEvent(code);
  const draft = useSelector(state => selectDraft(state, draftId));
  const receiptNo = useSelector(
    state =>
      state.guardian.receipts.find(receipt => receipt.draftId === draftId)
        ?.receiptNo,
  );
  const isAccepted = !draft && receiptNo !== undefined;
  const canContinue =
    draft !== undefined &&
    error?.code !== 'not_found' &&
    event?.acceptingResponses === true &&
    !hasUnreviewedChanges(draft, event);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (isAccepted) {
      replaceFormWithReceipt(navigation, {code, receiptNo});
    } else if (!canContinue) {
      navigation.popTo('PublicEvent', {code});
    }
  }, [navigation, isFocused, isAccepted, canContinue, code, receiptNo]);

  return draft && event ? <Step draft={draft} event={event} /> : null;
}
