import {useTranslation} from 'react-i18next';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import Dialog from '../../components/Dialog';

/** Confirms the removal of stored guardian data; `scope` is "all" or "event". */
export default function ForgetDialog({scope, isOpen, onConfirm, onClose}) {
  const {t} = useTranslation('sign');
  return (
    <Dialog
      isOpen={isOpen}
      icon={TrashIcon}
      tone="danger"
      title={t(`forget.${scope}.title`)}
      message={t(`forget.${scope}.message`)}
      action={{
        variant: 'danger',
        label: t(`forget.${scope}.confirm`),
        onPress: () => {
          onClose();
          onConfirm();
        },
      }}
      onClose={onClose}
    />
  );
}
