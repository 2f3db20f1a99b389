import {useTranslation} from 'react-i18next';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import Notice from '../../components/Notice';
import {listChangedDetails} from '../../utils/eventChanges';

/** Returns the key of the `duplicates` text that applies to `response`. */
function getDuplicateState(response, participant) {
  if (participant?.consentStatus === 'conflict') {
    return 'conflict';
  }
  if (!participant?.selectedResponseId) {
    return 'repeated';
  }
  return participant.selectedResponseId === response.id
    ? 'selected'
    : 'superseded';
}

/** Says that `response` is void, repeated, or signed under earlier terms. */
export default function ResponseNotices({
  event,
  response,
  terms,
  participant,
  onOpenParticipant,
}) {
  const {t} = useTranslation('responses');
  const changes = listChangedDetails(terms, event);
  const duplicateState = getDuplicateState(response, participant);
  return (
    <>
      {response.status === 'void' && (
        <Notice
          tone="neutral"
          icon={NoSymbolIcon}
          title={t('detail.voidTitle')}
          message={
            response.isReplaced
              ? t('detail.replaced')
              : t('detail.voidReason', {reason: response.voidReason})
          }
        />
      )}
      {response.possibleDuplicate && (
        <Notice
          tone={duplicateState === 'selected' ? 'success' : 'warning'}
          title={t(`duplicates.${duplicateState}.title`)}
          message={t(`duplicates.${duplicateState}.message`)}
          action={{label: t('duplicates.compare'), onPress: onOpenParticipant}}
        />
      )}
      {changes.length > 0 && (
        <Notice
          title={t('detail.changedTitle')}
          message={t('detail.changedMessage', {
            changes: changes.map(change => t(`changes.${change}`)).join(', '),
          })}
        />
      )}
    </>
  );
}
