import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import useDialog from '../../hooks/useDialog';

/** Asks before the screen is left while `hasInput`. */
export default function DiscardDialog({hasInput}) {
  const {t} = useTranslation('sign');
  const navigation = useNavigation();
  const dialog = useDialog();
  usePreventRemove(hasInput, ({data}) => dialog.open(data.action));
  return (
    <ConfirmDialog
      isOpen={dialog.isOpen}
      title={t('paper.discardTitle')}
      message={t('paper.discardMessage')}
      cancelLabel={t('paper.keepEditing')}
      confirmLabel={t('paper.discard')}
      confirmVariant="danger"
      onClose={dialog.close}
      onConfirmed={() => navigation.dispatch(dialog.target)}
    />
  );
}
