import {useTranslation} from 'react-i18next';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import ConfirmDialog from '../../components/ConfirmDialog';

/** Confirms the removal of stored guardian data; `scope` is "all" or "event". */
export default function ClearDataDialog({scope, isOpen, onConfirm, onClose}) {
  const {t} = useTranslation('sign');
  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={TrashIcon}
      tone="danger"
      title={t(`clearData.${scope}.title`)}
      message={t(`clearData.${scope}.message`)}
      confirmLabel={t(`clearData.${scope}.confirm`)}
      confirmVariant="danger"
      onConfirmed={onConfirm}
      onClose={onClose}
    />
  );
}
