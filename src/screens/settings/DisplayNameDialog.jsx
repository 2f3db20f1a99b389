import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Dialog from '../../components/Dialog';
import TextField from '../../components/TextField';
import {useUpdateDisplayName, useUser} from '../../hooks/useAccount';
import useIsOnline from '../../hooks/useIsOnline';
import {getFieldErrorMessage} from '../../utils/errorMessages';

/** Saves the organizer's name; `onSaved` runs once the dialog has closed. */
export default function DisplayNameDialog({
  isOpen,
  title,
  actionLabel,
  onClose,
  onSaved,
}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const user = useUser();
  const updateName = useUpdateDisplayName();
  const [typedName, setTypedName] = useState(null);
  const isSaved = useRef(false);
  const name = typedName ?? user?.displayName ?? '';
  const fieldError = updateName.error?.fieldErrors.displayName;

  const handleSave = () =>
    updateName.mutate(name, {
      onSuccess: () => {
        isSaved.current = true;
        onClose();
      },
    });

  const handleClosed = () => {
    setTypedName(null);
    updateName.reset();
    if (isSaved.current) {
      isSaved.current = false;
      onSaved?.();
    }
  };

  return (
    <Dialog
      isOpen={isOpen}
      title={title}
      error={fieldError ? null : updateName.error}
      action={{
        label: actionLabel,
        isBusy: updateName.isPending,
        disabled: !isOnline,
        onPress: handleSave,
      }}
      onClose={onClose}
      onClosed={handleClosed}>
      <TextField
        label={t('displayName.label')}
        placeholder={t('displayName.placeholder')}
        hint={t('displayName.hint')}
        error={getFieldErrorMessage(fieldError, t)}
        value={name}
        onChangeText={setTypedName}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </Dialog>
  );
}
