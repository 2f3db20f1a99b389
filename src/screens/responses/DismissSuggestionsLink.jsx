import {useTranslation} from 'react-i18next';
import TextLink from '../../components/TextLink';
import useIsOnline from '../../hooks/useIsOnline';
import {useDismissSuggestions} from '../../hooks/useParticipants';
import {getErrorMessage} from '../../utils/errorMessages';
import {showToast} from '../../utils/toast';

/** Says that `participant` is none of its roster suggestions. */
export default function DismissSuggestionsLink({eventId, participant}) {
  const {t} = useTranslation('responses');
  const isOnline = useIsOnline();
  const dismissal = useDismissSuggestions(eventId, {
    onSuccess: () => showToast(t('link.dismissed')),
    onError: error => showToast(getErrorMessage(error, t), 'error'),
  });
  return (
    <TextLink
      align="center"
      label={t('link.dismiss', {count: participant.rosterSuggestions.length})}
      disabled={!isOnline || dismissal.isPending}
      onPress={() => dismissal.mutate(participant)}
    />
  );
}
