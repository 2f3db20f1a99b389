import {useTranslation} from 'react-i18next';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import ConfirmDialog from '../../components/ConfirmDialog';

/** Confirms the removal of stored guardian data; `scope` is "all" or "event". */
export default function ForgetDialog({scope, isOpen, onConfirm, onClose}) {
  const {t} = useTranslation('sign');
  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={TrashIcon}
      tone="danger"
      title={t(`forget.${scope}.title`)}
      message={t(`forget.${scope}.message`)}
      confirmLabel={t(`forget.${scope}.confirm`)}
      confirmVariant="danger"
      onConfirmed={onConfirm}
      onClose={onClose}
    />
  );
}
