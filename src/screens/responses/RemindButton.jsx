import {useTranslation} from 'react-i18next';
import BellAlertIcon from 'react-native-heroicons/outline/BellAlertIcon';
import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';
import Button from '../../components/Button';
import useShareEvent from '../../hooks/useShareEvent';

const ICONS = {reminder: BellAlertIcon, change: MegaphoneIcon};

/** Shares the 'reminder' or the 'change' message, neither of which names a child. */
export default function RemindButton({event, messageKind, variant}) {
  const {t} = useTranslation('responses');
  const shareMessage = useShareEvent(messageKind);
  return (
    <Button
      variant={variant}
      icon={ICONS[messageKind]}
      label={t(`waiting.share.${messageKind}`)}
      isBusy={shareMessage.isPending}
      onPress={() => shareMessage.mutate(event)}
    />
  );
}
