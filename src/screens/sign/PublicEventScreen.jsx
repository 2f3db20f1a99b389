import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TopBar from '../../components/TopBar';
import {usePublicEvent} from '../../hooks/usePublicEvent';
import useRefreshControl from '../../hooks/useRefreshControl';
import {
  eventOpened,
  eventReviewed,
  selectEditedDrafts,
  selectReceipts,
} from '../../store/guardianSlice';
import {openDraft} from '../../store/guardianThunks';
import {listChangedDetails} from '../../utils/eventChanges';
import ClearEventDataLink from './ClearEventDataLink';
import {CorrectionNotice, UnconfirmedNotice} from './DraftNotices';
import {EventDetailsCard, TermsCard} from './EventCards';
import ReceiptList from './ReceiptList';

function ClosedNotice({hasUnsentInput}) {
  const {t} = useTranslation('sign');
  return (
    <Notice
      icon={LockClosedIcon}
      title={t('errors.responses_closed')}
      message={t(hasUnsentInput ? 'event.closedUnsent' : 'event.closed')}
    />
  );
}

function ChangesNotice({changedDetails}) {
  const {t} = useTranslation('sign');
  const details = changedDetails
    .map(detail => t(`changes.details.${detail}`))
    .join(', ');
  return (
    <Notice
      title={t('changes.title')}
      message={t('changes.message', {details})}
    />
  );
}

export default function PublicEventScreen({navigation, route}) {
  const {code} = route.params;
  const {t} = useTranslation('sign');
  const dispatch = useDispatch();
  const scrollRef = useRef(null);
  const eventQuery = usePublicEvent(code);
  const refreshControl = useRefreshControl([eventQuery]);
  const drafts = useSelector(state => selectEditedDrafts(state, code));
  const receipts = useSelector(state => selectReceipts(state, code));
  const isNotFound = eventQuery.error?.code === 'not_found';
  const event = isNotFound ? null : eventQuery.data;
  const isOpen = Boolean(event?.acceptingResponses);
  const draft = drafts[drafts.length - 1];
  const changedDetails =
    isOpen && draft ? listChangedDetails(draft.reviewedEvent, event) : [];

  useEffect(() => {
    if (event) {
      dispatch(eventOpened(event));
      // The notices about a changed or closed event are at the top.
      scrollRef.current?.scrollToTop();
    }
  }, [dispatch, event]);

  const handleStart = () => {
    const draftId = draft?.id ?? dispatch(openDraft(event));
    dispatch(eventReviewed({draftId, event}));
    navigation.navigate('IdentityStep', {code, draftId});
  };
  const handleOpenReceipt = ({receiptNo}) =>
    navigation.navigate('Receipt', {code, receiptNo});

  const startLabel = t(receipts.length > 0 ? 'addChild' : 'event.fillForm');
  const backButton = (
    <Button
      variant="secondary"
      label={t('event.enterCode')}
      onPress={navigation.goBack}
    />
  );
  const startButton = (
    <Button
      label={draft ? t('event.resumeForm') : startLabel}
      onPress={handleStart}
    />
  );

  return (
    <Screen
      header={
        <TopBar title={t(event ? `kinds.${event.kind}` : 'eventLabel')} />
      }
      footer={isOpen ? startButton : isNotFound && backButton}
      updatedAt={eventQuery.dataUpdatedAt}>
      <QueryState
        queries={[eventQuery]}
        notFoundMessage={t('event.notFound', {code})}>
        {() => (
          <ScrollContent ref={scrollRef} refreshControl={refreshControl}>
            <RefreshErrorNotice queries={[eventQuery]} />
            {!isOpen && (
              <ClosedNotice
                hasUnsentInput={Boolean(draft && !draft.pendingSubmission)}
              />
            )}
            {changedDetails.length > 0 && (
              <ChangesNotice changedDetails={changedDetails} />
            )}
            {drafts
              .filter(({pendingSubmission}) => pendingSubmission)
              .map(pendingDraft => (
                <UnconfirmedNotice
                  key={pendingDraft.id}
                  draft={pendingDraft}
                  onConfirmed={handleOpenReceipt}
                />
              ))}
            {isOpen && draft && <CorrectionNotice draft={draft} />}
            <ReceiptList receipts={receipts} onOpen={handleOpenReceipt} />
            <EventDetailsCard event={event} changedDetails={changedDetails} />
            <TermsCard event={event} changedDetails={changedDetails} />
            <ClearEventDataLink
              code={code}
              isVisible={drafts.length + receipts.length > 0}
            />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
